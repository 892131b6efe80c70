export { TeamInviteScreen as default } from '@/features/invites/team-invite-screen';
