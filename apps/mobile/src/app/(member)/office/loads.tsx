export { LoadsScreen as default } from '@/features/reports/loads-screen';
