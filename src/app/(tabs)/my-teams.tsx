export { MyTeamsScreen as default } from '@/features/teams/my-teams-screen';
