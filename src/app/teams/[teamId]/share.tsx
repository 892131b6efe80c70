export { ShareTeamScreen as default } from '@/features/invites/share-screens';
