import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { deferred } from '@/features/shell/deferred';

const RouteScreen = deferred('RouteScreen');

export default function ShiftRouteRoute(): ReactElement {
  return <RouteScreen shiftId={useLocalSearchParams<{ id: string }>().id} />;
}
