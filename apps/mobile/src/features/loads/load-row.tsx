import type { Load } from '@earthworks/shared';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui';
import { useWording } from '@/features/wording/use-wording';
import { PendingBadge } from '@/features/sync/pending-badge';
import { dotted, useFormat } from '@/i18n/format';
import { useRecords, type Local } from '@/store/records';
import { useMember } from '@/store/session';
import { useUnlikeShift } from './use-unlike-shift';

interface Props {
  load: Local<Load>;
  /** Stands in for the vehicle and site, which are otherwise named where they are not the shift's. */
  detail?: string;
}

export const LoadRow = memo(function LoadRow({ load, detail }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const { timeZone } = useMember().company;
  const isRefused = useRecords(({ pending }) => Boolean(pending.get(load.id)?.refusal));
  const unlikeShift = useUnlikeShift(load, load.shiftId);
  const enteredBy = load.enteredBy && t('entry.enteredBy', { name: load.enteredBy.displayName });
  return (
    <Row
      testID="load-row"
      lead={format.time(load.at, timeZone)}
      title={wording.name('material', load.materialId)}
      detail={dotted(wording.movement(load), detail ?? unlikeShift, load.ticket, load.note, enteredBy)}
      value={format.quantity(load.quantity, load.unit)}
      marks={isRefused && <PendingBadge recordId={load.id} />}
      onPress={() => router.push(`/load/${load.id}`)}
    />
  );
});
