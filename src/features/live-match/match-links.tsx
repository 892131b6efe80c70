import { useRouter } from 'expo-router';

import type { Match } from '@/api';
import { ListCard, ListRow } from '@/components/ui';
import { translate } from '@/i18n';

export function MatchLinks({ match, isOrganizer }: { match: Match; isOrganizer: boolean }) {
  const router = useRouter();
  const { id, tournamentId, scorer, snapshot } = match;
  return (
    <ListCard>
      {(snapshot.eventCount > 0 || snapshot.status === 'final') && (
        <ListRow
          icon="list-outline"
          title={translate('liveMatch.pointLog')}
          subtitle={scorer && translate('liveMatch.scorer', { name: scorer.displayName })}
          onPress={() => router.navigate(`/matches/${id}/points`)}
        />
      )}
      <ListRow
        icon="trophy-outline"
        title={match.tournamentName}
        subtitle={translate('liveMatch.tournamentLink')}
        onPress={() => router.dismissTo(`/tournaments/${tournamentId}`)}
      />
      {isOrganizer && (
        <ListRow
          icon="grid-outline"
          title={translate('liveMatch.dashboardLink')}
          onPress={() => router.dismissTo(`/tournaments/${tournamentId}/dashboard`)}
        />
      )}
    </ListCard>
  );
}
