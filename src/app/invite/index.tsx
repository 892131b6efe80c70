export { EnterInviteScreen as default } from '@/features/invites/enter-invite-screen';
