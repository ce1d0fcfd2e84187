export { BillingScreen as default } from '@/features/reports/billing-screen';
