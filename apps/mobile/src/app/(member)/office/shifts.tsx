export { ShiftsScreen as default } from '@/features/reports/shifts-screen';
