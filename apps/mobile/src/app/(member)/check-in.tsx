export { CheckInScreen as default } from '@/features/shifts/check-in-screen';
