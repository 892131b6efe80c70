import { StyleSheet } from 'react-native';

import type { Match } from '@/api';
import { Button, Row, Text, Touchable } from '@/components/ui';
import { formatResult, getMatchName, getStageName } from '@/components/volleyball';
import { formatSetScores, joinDetails, translate } from '@/i18n';
import { useMatchSnapshot } from '@/queries/snapshots';
import { sizes } from '@/theme';

import { useFinaliseCommand } from './actions/use-match-commands';
import { useDashboard } from './dashboard-context';
import { FinaliseAllButton } from './finalise-all-button';
import { QueueCard } from './queue-card';

export function ConfirmationQueue() {
  const { matchesByStatus } = useDashboard();
  return (
    <QueueCard
      title={translate('dashboard.confirmations.title')}
      tone="accent"
      matches={matchesByStatus.awaiting_confirmation}
      renderMatch={(match) => <ConfirmationEntry match={match} />}
      footer={<FinaliseAllButton />}
    />
  );
}

function ConfirmationEntry({ match }: { match: Match }) {
  const { openDialog } = useDashboard();
  const snapshot = useMatchSnapshot(match);
  const { finaliseResult, isFinalising } = useFinaliseCommand(match);

  return (
    <Row wrap gap="sm" justify="flex-end">
      <Touchable
        onPress={() => openDialog({ type: 'matchMenu', matchId: match.id })}
        style={styles.result}
      >
        <Text variant="bodyStrong">{formatResult(match, snapshot)}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(getStageName(match), formatSetScores(snapshot.setScores))}
        </Text>
      </Touchable>
      <Button
        label={translate('dashboard.actions.finalise')}
        aria-label={translate('dashboard.confirmations.finaliseMatch', {
          match: getMatchName(match),
        })}
        variant="secondary"
        size="small"
        isLoading={isFinalising}
        onPress={finaliseResult}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  result: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
