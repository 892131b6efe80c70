export { TournamentScreen as default } from '@/features/tournament/tournament-screen';
