import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect } from 'react';

import { EmptyState, getVisibleData, QueryPlaceholder, Screen } from '@/components/ui';
import { MIN_POOL_SIZE } from '@/components/volleyball/pool-format';
import { translate } from '@/i18n';
import { useTournamentRoom } from '@/queries/rooms';
import { useTournamentQuery } from '@/queries/tournaments';

import { ScheduleForm } from './schedule-form';

export function GenerateScheduleScreen() {
  const router = useRouter();
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  const query = useTournamentQuery(tournamentId);
  const tournament = getVisibleData(query);
  const dashboardPath = `/tournaments/${tournamentId}/dashboard` as const;
  const isClosed =
    tournament !== undefined &&
    (!tournament.isOrganizer || (tournament.status !== 'draft' && tournament.status !== 'open'));
  useTournamentRoom(tournamentId, { isSettled: true });

  // Following the status also covers a generation whose response was lost.
  useEffect(() => {
    if (isClosed) router.dismissTo(dashboardPath);
  }, [isClosed, router, dashboardPath]);

  if (tournament && tournament.status !== 'draft' && tournament.confirmedCount >= MIN_POOL_SIZE) {
    return <ScheduleForm tournament={tournament} />;
  }
  return (
    <Screen title={translate('dashboard.schedule.title')} fallbackHref={dashboardPath}>
      {tournament ? (
        <EmptyState
          icon="people-outline"
          title={translate('dashboard.schedule.notReadyTitle')}
          message={translate('dashboard.schedule.notReady')}
          action={{
            label: translate('dashboard.schedule.backToDashboard'),
            onPress: () => router.dismissTo(dashboardPath),
          }}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
