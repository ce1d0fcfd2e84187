export { InviteScreen as default } from '@/features/team/invite-screen';
