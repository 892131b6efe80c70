export { NewTournamentScreen as default } from '@/features/wizard/new-tournament-screen';
