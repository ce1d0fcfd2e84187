export { RegistersScreen as default } from '@/features/registers/registers-screen';
