export { LiveMatchScreen as default } from '@/features/live-match/live-match-screen';
