import { workedOn, type Shift } from '@earthworks/shared';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '@/components/ui';
import { useWording } from '@/features/wording/use-wording';
import { PendingBadge } from '@/features/sync/pending-badge';
import { dotted } from '@/i18n/format';
import { useRecords } from '@/store/records';

interface Props {
  shift: Shift;
  detail?: string;
  /** Beside the row's own marks, for an open shift and a refused one. */
  marks?: ReactNode;
}

export function ShiftRow({ shift, detail, marks }: Props): ReactElement {
  const { t } = useTranslation();
  const wording = useWording();
  const isRefused = useRecords(({ pending }) => Boolean(pending.get(shift.id)?.refusal));
  const worked = workedOn(shift);
  const breakText = shift.breakMinutes > 0 && t('shift.breakOf', { minutes: shift.breakMinutes });
  return (
    <Row
      testID="shift-row"
      icon="time-outline"
      title={wording.span(shift)}
      detail={dotted(detail, wording.name('site', shift.siteId), breakText)}
      value={worked ? wording.hours(worked.hours) : undefined}
      marks={
        (!worked || isRefused || Boolean(marks)) && (
          <>
            {!worked && <Badge tone="accent" icon="ellipse" text={t('shift.open')} />}
            {isRefused && <PendingBadge recordId={shift.id} />}
            {marks}
          </>
        )
      }
      onPress={() => router.push(`/shift/${shift.id}`)}
    />
  );
}
