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

/** Confirms the latest save in this shift, and offers to take it back. */
export function SavedLine({ shiftId }: { shiftId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const { timeZone } = useMember().company;
  const action = useAction();
  const logged = useLastLogged((state) => (state.load?.shiftId === shiftId ? state.load : null));
  // It may have been corrected or deleted since.
  const load = useRecords(() => logged && findRecord('load', logged.id));
  const undo = load && !load.deleted && (
    <Button
      kind="plain"
      size="small"
      label={t('load.undo')}
      onPress={() => action.run(() => undoLoad(load))}
    />
  );
  return (
    <View aria-live="polite">
      {load && (
        <Banner
          testID="saved-line"
          tone={load.deleted ? 'secondary' : 'accent'}
          icon={load.deleted ? 'arrow-undo' : undefined}
          text={t(load.deleted ? 'load.undone' : 'load.saved', {
            // The time tells one save from the next just like it, for the eye and for a screen reader.
            load: dotted(
              `${format.quantity(load.quantity, load.unit)} ${wording.name('material', load.materialId)}`,
              format.time(load.at, timeZone),
            ),
          })}
          action={undo}
        />
      )}
      <ErrorBanner error={action.error} />
    </View>
  );
}
