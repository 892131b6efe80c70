import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import type { Tournament } from '@/api';
import {
  ConnectionBanner,
  EmptyState,
  getVisibleData,
  QueryPlaceholder,
  Screen,
} from '@/components/ui';
import { isBeforeSchedule } from '@/components/volleyball';
import { translate } from '@/i18n';
import { useTournamentRoom } from '@/queries/rooms';
import { useScheduleQuery } from '@/queries/schedule';
import { useRefreshTournament, useTournamentQuery } from '@/queries/tournaments';

import { DashboardLayout } from './dashboard-layout';
import { DashboardProvider } from './dashboard-provider';
import { DashboardSkeleton } from './dashboard-skeleton';
import { SetupView } from './setup-view';

export function DashboardScreen() {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  const tournamentQuery = useTournamentQuery(tournamentId);
  const scheduleQuery = useScheduleQuery(tournamentId);
  const tournament = getVisibleData(tournamentQuery);
  const schedule = getVisibleData(scheduleQuery);
  const isRunning = tournament?.status === 'running';
  const { isStale } = useTournamentRoom(tournamentId, { isSettled: !isRunning });
  const error = tournamentQuery.error ?? scheduleQuery.error;
  const isFetching = tournamentQuery.isFetching || scheduleQuery.isFetching;
  const refetch = useRefreshTournament(tournamentId);

  const renderFrame = (children: ReactNode) => (
    <Screen
      isWide
      title={translate('dashboard.title')}
      fallbackHref={`/tournaments/${tournamentId}`}
    >
      {children}
    </Screen>
  );

  if (tournament && (!tournament.isOrganizer || tournament.status === 'cancelled')) {
    return renderFrame(<UnavailableState tournament={tournament} />);
  }
  if (tournament && isBeforeSchedule(tournament)) {
    return <SetupView tournament={tournament} refreshError={error} onRefresh={refetch} />;
  }
  // An empty schedule predates generation, and its refetch is on the way.
  if (!tournament || !schedule?.matches.length) {
    const query = { data: undefined, error, isFetching, refetch };
    return renderFrame(<QueryPlaceholder query={query} skeleton={<DashboardSkeleton />} />);
  }

  const staleMessage = isRunning && isStale ? translate('dashboard.staleScores') : undefined;
  return (
    <DashboardProvider tournament={tournament} schedule={schedule}>
      <DashboardLayout
        banner={<ConnectionBanner error={error} message={staleMessage} />}
        onRefresh={refetch}
      />
    </DashboardProvider>
  );
}

function UnavailableState({ tournament }: { tournament: Tournament }) {
  const router = useRouter();
  const reason = tournament.isOrganizer ? 'cancelled' : 'notOrganizer';
  return (
    <EmptyState
      icon={tournament.isOrganizer ? 'close-circle-outline' : 'lock-closed-outline'}
      title={translate(`dashboard.unavailable.${reason}Title`)}
      message={translate(`dashboard.unavailable.${reason}`)}
      action={{
        label: translate('dashboard.unavailable.viewTournament'),
        onPress: () => router.dismissTo(`/tournaments/${tournament.id}`),
      }}
    />
  );
}
