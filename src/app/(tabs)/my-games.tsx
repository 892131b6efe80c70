export { MyGamesScreen as default } from '@/features/my-games/my-games-screen';
