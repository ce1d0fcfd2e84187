import type { Shift } from '@earthworks/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, goBack, Screen } from '@/components/ui';
import { useOpenShift } from './open-shift';

interface Props {
  title: string;
  /** For a page that itself ends the shift: it stays on that shift while it finishes and leaves. */
  endsShift?: boolean;
  children: (shift: Shift) => ReactElement;
}

/** For the pages that need an open shift. */
export function WithOpenShift({ title, endsShift, children }: Props): ReactElement {
  const { t } = useTranslation();
  const open = useOpenShift();
  const [first] = useState(open);
  const shift = endsShift && open?.id !== first?.id ? first : open;
  if (shift) return children(shift);
  return (
    <Screen title={title}>
      <EmptyState
        icon="time-outline"
        title={t('today.notCheckedIn')}
        action={<Button kind="secondary" size="small" label={t('common.back')} onPress={goBack} />}
      />
    </Screen>
  );
}
