import { useLocalSearchParams } from 'expo-router';

import type { MatchDetail } from '@/api';
import {
  Card,
  ConnectionBanner,
  getVisibleData,
  QueryPlaceholder,
  Screen,
  Skeleton,
} from '@/components/ui';
import { getStageName, TeamScoreRows } from '@/components/volleyball';
import { joinDetails, translate } from '@/i18n';
import { useMatchQuery } from '@/queries/matches';
import { useMatchRoom } from '@/queries/rooms';
import { useMatchSnapshot } from '@/queries/snapshots';
import { radii } from '@/theme';

import { LeadChart } from './lead-chart';
import { getMatchAction, MatchActionButton } from './match-action';
import { MatchLinks } from './match-links';
import { ResultNotice } from './result-notice';
import { Scoreboard } from './scoreboard';

export function LiveMatchScreen() {
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  const query = useMatchQuery(matchId);
  const detail = getVisibleData(query);
  const isSettled = detail?.match.snapshot.status === 'final';
  const { isStale } = useMatchRoom(matchId, { isSettled });

  if (!detail) {
    return (
      <Screen title={translate('liveMatch.title')}>
        <QueryPlaceholder
          query={query}
          skeleton={
            <>
              <Skeleton height={330} radius={radii.card} />
              <Skeleton height={90} radius={radii.card} />
              <Skeleton height={170} radius={radii.card} />
            </>
          }
        />
      </Screen>
    );
  }
  return (
    <LiveMatch detail={detail} isStale={isStale} error={query.error} onRefresh={query.refetch} />
  );
}

type LiveMatchProps = {
  detail: MatchDetail;
  isStale: boolean;
  error: unknown;
  onRefresh: () => unknown;
};

function LiveMatch({ detail, isStale, error, onRefresh }: LiveMatchProps) {
  const match = { ...detail.match, snapshot: useMatchSnapshot(detail.match) };
  const { status, setScores, play } = match.snapshot;
  const action = getMatchAction({ ...detail, match });
  const isScoreStale = isStale && status !== 'final';

  return (
    <Screen
      title={joinDetails(getStageName(match), match.court.label)}
      fallbackHref={`/tournaments/${match.tournamentId}`}
      onRefresh={onRefresh}
      footer={action && <MatchActionButton action={action} />}
    >
      <ConnectionBanner
        error={error}
        message={isScoreStale ? translate('liveMatch.staleScore') : undefined}
      />
      <Scoreboard match={match} />
      <ResultNotice match={match} />
      {match.rules.bestOf > 1 && setScores.length > 0 && (
        <Card testID="set-scores">
          <TeamScoreRows match={match} hasSideColors />
        </Card>
      )}
      {play && <LeadChart match={match} rallyWinners={play.rallyWinners} />}
      <MatchLinks match={match} isOrganizer={detail.isOrganizer} />
    </Screen>
  );
}
