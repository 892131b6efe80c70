import { useLocalSearchParams } from 'expo-router';

import { getVisibleData, ListSkeleton, QueryPlaceholder, Screen, Skeleton } from '@/components/ui';
import { translate } from '@/i18n';
import { useEnrolmentsQuery } from '@/queries/enrolments';
import { useTournamentRoom } from '@/queries/rooms';
import { useScheduleQuery } from '@/queries/schedule';
import { useTournamentQuery } from '@/queries/tournaments';
import { radii } from '@/theme';

import { TournamentDetail } from './tournament-detail';

export function TournamentScreen() {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  const tournamentQuery = useTournamentQuery(tournamentId);
  const enrolmentsQuery = useEnrolmentsQuery(tournamentId);
  const scheduleQuery = useScheduleQuery(tournamentId);
  const tournament = getVisibleData(tournamentQuery);
  const isRunning = tournament?.status === 'running';
  const { isStale } = useTournamentRoom(tournamentId, { isSettled: !isRunning });

  if (!tournament) {
    return (
      <Screen title={translate('tournament.title')}>
        <QueryPlaceholder
          query={{ ...tournamentQuery, refetch: refetchAll }}
          skeleton={
            <>
              <Skeleton height={120} radius={radii.card} />
              <Skeleton width="45%" height={24} />
              <Skeleton width="80%" height={34} />
              <Skeleton width="55%" />
              <Skeleton height={48} radius={radii.control} />
              <ListSkeleton />
            </>
          }
        />
      </Screen>
    );
  }

  function refetchAll() {
    return Promise.all([
      tournamentQuery.refetch(),
      enrolmentsQuery.refetch(),
      scheduleQuery.refetch(),
    ]);
  }

  return (
    <TournamentDetail
      key={tournament.id}
      tournament={tournament}
      enrolmentsQuery={enrolmentsQuery}
      scheduleQuery={scheduleQuery}
      refreshError={tournamentQuery.error}
      areScoresStale={isRunning && isStale}
      onRefresh={refetchAll}
    />
  );
}
