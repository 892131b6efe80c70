export { ShareTournamentScreen as default } from '@/features/invites/share-screens';
