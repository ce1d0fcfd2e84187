import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RouteScreen } from '@/features/reports/route-screen';

export default function ShiftRouteRoute(): ReactElement {
  return <RouteScreen shiftId={useLocalSearchParams<{ id: string }>().id} />;
}
