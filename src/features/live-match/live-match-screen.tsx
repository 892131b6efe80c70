import { useLocalSearchParams } from 'expo-router';

import type { MatchDetail } from '@/api';
import {
  Card,
  ConnectionBanner,
  getVisibleData,
  ListSkeleton,
  QueryPlaceholder,
  Screen,
  SplitView,
} from '@/components/ui';
import {
  getStageName,
  MatchCardSkeleton,
  ScoreboardSkeleton,
  TeamScoreRows,
} from '@/components/volleyball';
import { joinDetails, translate } from '@/i18n';
import { useMatchQuery } from '@/queries/matches';
import { useMatchRoom } from '@/queries/rooms';
import { useMatchSnapshot } from '@/queries/snapshots';
import { useLayout } from '@/theme';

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
  const { isWide } = useLayout();

  if (!detail) {
    return (
      <Screen title={translate('liveMatch.title')} isWide={isWide}>
        <QueryPlaceholder
          query={query}
          skeleton={
            <SplitView isSplit={isWide}>
              <ScoreboardSkeleton />
              <MatchCardSkeleton />
              <ListSkeleton rowCount={2} />
            </SplitView>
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
  const { isWide } = useLayout();

  return (
    <Screen
      title={joinDetails(getStageName(match), match.court.label)}
      fallbackHref={`/tournaments/${match.tournamentId}`}
      isWide={isWide}
      onRefresh={onRefresh}
      footer={action && <MatchActionButton action={action} />}
    >
      <ConnectionBanner
        error={error}
        message={isScoreStale ? translate('liveMatch.staleScore') : undefined}
      />
      <SplitView isSplit={isWide}>
        <Scoreboard match={match} />
        <ResultNotice match={match} />
        {match.rules.bestOf > 1 && setScores.length > 0 && (
          <Card testID="set-scores">
            <TeamScoreRows match={match} hasSideColors />
          </Card>
        )}
        {play && <LeadChart match={match} rallyWinners={play.rallyWinners} />}
        <MatchLinks match={match} isOrganizer={detail.isOrganizer} />
      </SplitView>
    </Screen>
  );
}
