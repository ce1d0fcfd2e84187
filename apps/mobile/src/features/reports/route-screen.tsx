import { dayOf, steadyRoute, type Shift, type ShiftRoute } from '@earthworks/shared';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState, Screen, Stat, Text } from '@/components/ui';
import { QueryStatus } from '@/features/queries/query-status';
import { useWording } from '@/features/wording/use-wording';
import { useTeam } from '@/features/team/use-team';
import { NoTrackingBanner } from '@/features/tracking/no-tracking-mark';
import { dotted, duration, useFormat } from '@/i18n/format';
import { backend, useMember } from '@/store/session';
import { Figures } from './figures';
import { RouteDrawing } from './route-drawing';
import { outlineRoute } from './route-outline';

function ShiftHeading({ shift }: { shift: Shift }): ReactElement {
  const format = useFormat();
  const wording = useWording();
  const { timeZone } = useMember().company;
  const person = useTeam().data?.find(({ id }) => id === shift.userId);
  return (
    <Column gap="xs">
      <Text variant="heading">{wording.name('site', shift.siteId)}</Text>
      <Text tone="secondary">
        {dotted(format.day(dayOf(shift.startAt, timeZone)), wording.span(shift), person?.displayName)}
      </Text>
    </Column>
  );
}

function RouteDetails({ route: { points, distanceM, minutesOnSite } }: { route: ShiftRoute }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const outline = outlineRoute(steadyRoute(points));
  if (!outline) {
    return (
      <EmptyState
        icon="location-outline"
        title={t('shiftRoute.empty')}
        message={t('shiftRoute.emptyMessage')}
      />
    );
  }
  const distance =
    distanceM < 1000
      ? { value: format.number(distanceM), unit: 'm' }
      : { value: format.number(Math.round(distanceM / 100) / 10), unit: 'km' };

  return (
    <>
      <Figures>
        <Stat testID="route-distance" label={t('shiftRoute.distance')} {...distance} />
        <Stat testID="route-time" label={t('shiftRoute.timeOnSite')} value={duration(minutesOnSite)} />
        <Stat testID="route-points" label={t('shiftRoute.points')} value={format.number(points.length)} />
      </Figures>
      <RouteDrawing outline={outline} />
    </>
  );
}

export function RouteScreen({ shiftId }: { shiftId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['route', shiftId],
    queryFn: () => Promise.all([backend().getShift(shiftId), backend().getRoute(shiftId)]),
  });
  return (
    <Screen title={t('shiftRoute.title')}>
      <QueryStatus query={query} />
      {query.isSuccess && (
        <>
          <ShiftHeading shift={query.data[0]} />
          {query.data[0].noTracking && <NoTrackingBanner />}
          <RouteDetails route={query.data[1]} />
        </>
      )}
    </Screen>
  );
}
