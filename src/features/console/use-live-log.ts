import { useEffect } from 'react';

import { useMatchQuery } from '@/queries/matches';
import { useMatchRoom } from '@/queries/rooms';
import { useMatchSnapshot } from '@/queries/snapshots';
import { useUserScoring } from '@/scoring';
import type { LocalLog } from '@/scoring/log/local-log';

/**
 * Downloads the log again whenever the match changes on the server, and returns the user's role.
 * The scoreboard does not use it: taking a new epoch unasked would undo a hand-over.
 */
export function useLiveLog({ match }: LocalLog) {
  const { refreshMatch } = useUserScoring();
  const { matchVersion, status } = useMatchSnapshot(match);
  const isOutdated = matchVersion > match.snapshot.matchVersion;
  useMatchRoom(match.id, { isSettled: status === 'final' });

  useEffect(() => {
    if (isOutdated) refreshMatch(match.id);
  }, [isOutdated, matchVersion, match.id, refreshMatch]);

  return { isOrganizer: useMatchQuery(match.id).data?.isOrganizer ?? false };
}

/** Downloads the log when the match closes, so that a scoreboard shows it before the next tap. */
export function useClosedMatchRefresh({ match }: LocalLog) {
  const { refreshMatch } = useUserScoring();
  const { status } = useMatchSnapshot(match);
  const isClosed = status === 'final' || status === 'disputed';
  useMatchRoom(match.id, { isSettled: true });

  useEffect(() => {
    if (isClosed) refreshMatch(match.id);
  }, [isClosed, match.id, refreshMatch]);
}
