export { KeysScreen as default } from '@/features/settings/keys-screen';
