import { overlapsOf, type Shift, type Timesheet } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { useSettleOverlap } from './use-settle-overlap';
import { useShiftWording } from './use-shift-wording';

interface Props {
  sheet: Timesheet;
  /** The shifts on the screen. */
  shifts: readonly Shift[];
  onSettled?: () => void;
}

function Notice({
  sheet,
  shift,
  twin,
  onSettled,
}: Omit<Props, 'shifts'> & { shift: Shift; twin: Shift }): ReactElement {
  const { t } = useTranslation();
  const wording = useShiftWording();
  const action = useAction();
  const settle = useSettleOverlap(sheet);
  return (
    <>
      <Banner
        testID="overlap-notice"
        tone="warning"
        text={t('shift.overlapNotice', { first: wording.shift(shift), second: wording.shift(twin) })}
        onPress={() => action.run(async () => (await settle(shift)) && onSettled?.())}
      />
      <ErrorBanner error={action.error} />
    </>
  );
}

/** Names the first overlap that these shifts have, and offers the ways out of it. */
export function OverlapNotice({ sheet, shifts, onSettled }: Props): ReactElement | null {
  for (const shift of shifts) {
    const [twin] = overlapsOf(sheet.shifts, shift, sheet.now);
    if (twin) return <Notice sheet={sheet} shift={shift} twin={twin} onSettled={onSettled} />;
  }
  return null;
}
