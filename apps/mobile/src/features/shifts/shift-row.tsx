import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '@/components/ui';
import { PendingBadge } from '@/features/sync/pending-badge';
import { useWording } from '@/features/wording/use-wording';
import { dotted, duration } from '@/i18n/format';
import { useRecords } from '@/store/records';
import type { CountedShift } from './counted-shifts';

interface Props {
  shift: CountedShift;
  detail?: string;
  /** In place of the site's bare name. */
  siteLabel?: string;
  /** Beside the row's own marks, for an open shift and a refused one. Unless given, that for an overlap. */
  marks?: ReactNode;
}

export function ShiftRow({ shift, detail, siteLabel, marks: given }: Props): ReactElement {
  const { t } = useTranslation();
  const wording = useWording();
  const isRefused = useRecords(({ pending }) => Boolean(pending.get(shift.id)?.refusal));
  const { hours, minutes } = shift;
  const isOpen = shift.endAt === null;
  const breakText = shift.breakMinutes > 0 && t('shift.breakOf', { minutes: shift.breakMinutes });
  const exact = minutes !== null && t('shift.worked', { time: duration(minutes) });
  const marks = given ?? (shift.overlapping && <Badge tone="warning" text={t('shift.overlapping')} />);
  return (
    <Row
      testID="shift-row"
      icon="time-outline"
      title={wording.span(shift)}
      detail={dotted(detail, siteLabel ?? wording.name('site', shift.siteId), breakText, exact)}
      value={hours === null ? undefined : wording.hours(hours)}
      marks={
        (isOpen || isRefused || Boolean(marks)) && (
          <>
            {isOpen && <Badge tone="accent" icon="ellipse" text={t('shift.open')} />}
            {isRefused && <PendingBadge recordId={shift.id} />}
            {marks}
          </>
        )
      }
      onPress={() => router.push(`/shift/${shift.id}`)}
    />
  );
}
