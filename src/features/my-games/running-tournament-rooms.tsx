import type { MyTournament } from '@/api';
import { useTournamentRoom } from '@/queries/rooms';

/** Each room delivers every point of its tournament, so their number is bounded. */
const MAX_ROOM_COUNT = 5;

function TournamentRoom({ tournamentId }: { tournamentId: string }) {
  useTournamentRoom(tournamentId);
  return null;
}

/** While mounted, new tasks and scores of the user's running tournaments arrive by socket. */
export function RunningTournamentRooms({ tournaments }: { tournaments: MyTournament[] }) {
  return tournaments
    .filter(({ summary }) => summary.status === 'running')
    .slice(0, MAX_ROOM_COUNT)
    .map(({ summary }) => <TournamentRoom key={summary.id} tournamentId={summary.id} />);
}
