import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback } from 'react';

import type { MyGames } from '@/api';
import {
  ConnectionBanner,
  EmptyState,
  QueryPlaceholder,
  ListSkeleton,
  Screen,
  Skeleton,
  SplitView,
} from '@/components/ui';
import { CourtIllustration, MatchCardSkeleton } from '@/components/volleyball';
import { translate } from '@/i18n';
import { listTournamentsToApprove, useMyGamesQuery } from '@/queries/my-games';
import { useLiveMatches } from '@/queries/snapshots';
import { useStoredMatches } from '@/scoring';
import { useLayout } from '@/theme';

import { InviteButton } from './invite-button';
import { RunningTournamentRooms } from './running-tournament-rooms';
import { listScoringAssignments, needsAttention } from './scoring-assignments';
import { hasTasks, TaskSection, type Tasks } from './task-section';
import { TournamentSection } from './tournament-section';
import { UpcomingSection } from './upcoming-section';

const NO_GAMES: MyGames = {
  matchesToScore: [],
  resultsToConfirm: [],
  disputesToResolve: [],
  upcomingMatches: [],
  tournaments: [],
};

function MyGamesSkeleton() {
  const { isTablet } = useLayout();
  return (
    <SplitView isSplit={isTablet}>
      <>
        <Skeleton width={60} height={14} />
        <ListSkeleton rowCount={1} />
        <MatchCardSkeleton />
      </>
      <Skeleton width={130} height={14} />
      <MatchCardSkeleton />
      <ListSkeleton rowCount={2} />
    </SplitView>
  );
}

function NoGames() {
  return (
    <EmptyState
      artwork={<CourtIllustration surface="indoor" />}
      title={translate('myGames.empty.title')}
      message={translate('myGames.empty.message')}
      action={{ label: translate('myGames.empty.action'), onPress: () => router.navigate('/') }}
    />
  );
}

function useTasks(myGames: MyGames): Tasks {
  const storedMatches = useStoredMatches();
  return {
    storedLogs: storedMatches.filter(needsAttention),
    disputes: myGames.disputesToResolve,
    confirmations: myGames.resultsToConfirm,
    approvals: listTournamentsToApprove(myGames),
    assignments: listScoringAssignments(useLiveMatches(myGames.matchesToScore), storedMatches),
  };
}

export function MyGamesScreen() {
  const query = useMyGamesQuery();
  const { data: myGames = NO_GAMES, refetch } = query;
  const tasks = useTasks(myGames);
  const upcomingMatches = useLiveMatches(myGames.upcomingMatches);
  const { isTablet } = useLayout();
  const isFocused = useIsFocused();
  // A tab stays mounted, so it would otherwise show what it held when the user last left it.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const isEmpty = !hasTasks(tasks) && myGames.tournaments.length === 0;

  return (
    <Screen
      isTab
      isWide
      title={translate('myGames.title')}
      onRefresh={refetch}
      headerRight={<InviteButton />}
    >
      {isFocused && <RunningTournamentRooms tournaments={myGames.tournaments} />}
      {isEmpty && !query.data ? (
        <QueryPlaceholder query={query} skeleton={<MyGamesSkeleton />} />
      ) : (
        <>
          <ConnectionBanner error={query.error} />
          {isEmpty ? (
            <NoGames />
          ) : (
            <SplitView isSplit={isTablet}>
              {hasTasks(tasks) && <TaskSection tasks={tasks} />}
              {upcomingMatches.length > 0 && <UpcomingSection matches={upcomingMatches} />}
              <TournamentSection tournaments={myGames.tournaments} />
            </SplitView>
          )}
        </>
      )}
    </Screen>
  );
}
