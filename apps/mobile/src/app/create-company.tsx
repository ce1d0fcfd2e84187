export { CreateCompanyScreen as default } from '@/features/account/create-company-screen';
