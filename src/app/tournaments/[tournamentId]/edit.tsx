export { EditTournamentScreen as default } from '@/features/wizard/edit-tournament-screen';
