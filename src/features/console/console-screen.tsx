import { Stack, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useLogState, useUserScoring } from '@/scoring';
import { findRefusal, getMatchState, type LocalLog } from '@/scoring/log/local-log';

import { DiscardedMatchScreen } from './discarded-match-screen';
import { MissingLogScreen } from './missing-log-screen';
import { RefusalScreen } from './refusal-screen';
import { ResultSummary } from './result-summary';
import { Scoreboard } from './scoreboard';
import { useClosedMatchRefresh } from './use-live-log';

const SCREEN_OPTIONS = { gestureEnabled: false };

export function ConsoleScreen() {
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  useOpenMatch(matchId);

  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <ConsoleContent matchId={matchId} />
    </>
  );
}

/** Checks the match with the server, and records it as the one to resume after a kill. */
function useOpenMatch(matchId: string) {
  const scoring = useUserScoring();
  const isLoaded = useLogState((state) => state.isLoaded);

  useEffect(() => {
    if (!isLoaded) return;
    scoring.setOpenMatchId(matchId);
    scoring.refreshMatch(matchId);
    return () => {
      scoring.setOpenMatchId(null);
      scoring.dismissRejection(matchId);
    };
  }, [scoring, matchId, isLoaded]);
}

function ConsoleContent({ matchId }: { matchId: string }) {
  const { userId } = useUserScoring();
  const log = useLogState((state) => state.logs[matchId]);
  if (!log || (log.isDiscarded && log.events.length === 0)) {
    return <MissingLogScreen matchId={matchId} />;
  }

  const state = getMatchState(log);
  const refusal = findRefusal(log, userId);
  if (refusal === 'match_discarded') return <DiscardedMatchScreen log={log} state={state} />;

  const isSummaryAllowed = refusal === null || (refusal === 'match_closed' && !log.rejection);
  if (state.phase === 'match_over' && isSummaryAllowed) {
    return <ResultSummary log={log} state={state} />;
  }
  if (refusal) return <RefusalScreen log={log} refusal={refusal} />;
  return (
    <>
      <Scoreboard log={log} state={state} />
      <ClosedMatchObserver log={log} />
    </>
  );
}

/** A component of its own, so that socket messages do not render the scoreboard again. */
function ClosedMatchObserver({ log }: { log: LocalLog }) {
  useClosedMatchRefresh(log);
  return null;
}
