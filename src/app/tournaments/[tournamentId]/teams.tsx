export { TeamListScreen as default } from '@/features/enrolment/team-list-screen';
