import { shiftsQuerySchema } from '@earthworks/shared';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ShiftsScreen } from '@/features/reports/shifts-screen';

export default function ShiftsRoute(): ReactElement {
  const { from, to } = shiftsQuerySchema.safeParse(useLocalSearchParams()).data ?? {};
  return <ShiftsScreen initialRange={from && to ? { from, to } : undefined} />;
}
