import { useRouter } from 'expo-router';

import type { Decision, Match } from '@/api';
import { Button, Column, EmptyState, Text } from '@/components/ui';
import { formatResult, getMatchName, getStageName } from '@/components/volleyball';
import { joinDetails, translate } from '@/i18n';
import { useDisputesQuery } from '@/queries/dashboard';
import { useMatchSnapshot } from '@/queries/snapshots';

import { useDashboard } from './dashboard-context';
import { QueueCard } from './queue-card';

export function DisputeQueue() {
  const { tournament, matchesByStatus } = useDashboard();
  const { data: disputes } = useDisputesQuery(tournament.id);
  return (
    <QueueCard
      title={translate('dashboard.disputes.title')}
      tone="danger"
      matches={matchesByStatus.disputed}
      renderMatch={(match) => (
        <DisputeEntry
          match={match}
          dispute={disputes?.find(({ matchId }) => matchId === match.id)}
        />
      )}
    />
  );
}

function DisputeEntry({ match, dispute }: { match: Match; dispute: Decision | undefined }) {
  const router = useRouter();
  const snapshot = useMatchSnapshot(match);
  return (
    <Column>
      <Column gap="xs">
        <Text variant="bodyStrong">{formatResult(match, snapshot)}</Text>
        {dispute?.reason && (
          <Text variant="caption" numberOfLines={3}>
            {translate('dashboard.disputes.reason', { reason: dispute.reason })}
          </Text>
        )}
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {joinDetails(getStageName(match), dispute?.authorName)}
        </Text>
      </Column>
      <Button
        label={translate('dashboard.disputes.review')}
        aria-label={translate('dashboard.disputes.reviewMatch', { match: getMatchName(match) })}
        size="small"
        onPress={() => router.navigate(`/matches/${match.id}/review`)}
      />
    </Column>
  );
}

export function NoDisputes() {
  return (
    <EmptyState
      icon="shield-checkmark-outline"
      title={translate('dashboard.disputes.none')}
      message={translate('dashboard.disputes.noneMessage')}
    />
  );
}
