import type { Load } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, ErrorBanner } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { useWording } from '@/features/wording/use-wording';
import { dotted, useFormat } from '@/i18n/format';
import { findRecord, useRecords } from '@/store/records';
import { useMember } from '@/store/session';
import { undoLoad, useLastLogged } from './log-load';
import { useUnlikeShift } from './use-unlike-shift';

function Line({ load }: { load: Load }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const { timeZone } = useMember().company;
  const action = useAction();
  const unlikeShift = useUnlikeShift(load, load.shiftId);
  const undo = !load.deleted && (
    <Button
      wary
      kind="plain"
      size="small"
      label={t('load.undo')}
      onPress={() => action.run(() => undoLoad(load))}
    />
  );
  return (
    <>
      <Banner
        compact
        testID="saved-line"
        tone={load.deleted ? 'secondary' : 'accent'}
        icon={load.deleted ? 'arrow-undo' : undefined}
        text={t(load.deleted ? 'load.undone' : 'load.saved', {
          // The time tells one save from the next just like it, for the eye and for a screen reader.
          load: dotted(
            `${format.quantity(load.quantity, load.unit)} ${wording.name('material', load.materialId)}`,
            unlikeShift,
            format.time(load.at, timeZone),
          ),
        })}
        action={undo}
      />
      <ErrorBanner error={action.error} />
    </>
  );
}

/** Confirms the latest save from this shift's screens, and offers to take it back. */
export function SavedLine({ shiftId }: { shiftId: string }): ReactElement {
  const logged = useLastLogged(({ load, shownOn }) => (shownOn === shiftId ? load : null));
  // It may have been corrected or deleted since.
  const load = useRecords(() => logged && findRecord('load', logged.id));
  return <View aria-live="polite">{load && <Line load={load} />}</View>;
}
