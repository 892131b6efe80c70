export { TournamentInviteScreen as default } from '@/features/invites/tournament-invite-screen';
