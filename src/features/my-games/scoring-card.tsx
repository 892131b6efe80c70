import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button, Card, Row, Tag, Text, useNow } from '@/components/ui';
import { hasBothTeams } from '@/components/volleyball';
import { joinDetails, translate } from '@/i18n';
import type { StoredMatch } from '@/scoring';

import { formatMatchStart } from './match-start';
import { isInProgress, type ScoringAssignment } from './scoring-assignments';
import { TeamLines } from './team-lines';

function StorageTag({ stored: { pendingCount } }: { stored: StoredMatch }) {
  if (pendingCount > 0) {
    const label = translate('myGames.scoring.pending', { count: pendingCount });
    return <Tag tone="warning" icon="cloud-upload-outline" label={label} />;
  }
  const label = translate('myGames.scoring.readyOffline');
  return <Tag tone="success" icon="cloud-done-outline" label={label} />;
}

export function ScoringCard({ assignment }: { assignment: ScoringAssignment }) {
  const { match, stored } = assignment;
  const start = formatMatchStart(match, useNow(60_000));
  const action = isInProgress(assignment) ? 'resume' : 'start';

  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {joinDetails(translate('myGames.scoring.youScore'), match.court.label, start)}
        </Text>
        {stored && <StorageTag stored={stored} />}
      </Row>
      <TeamLines match={match} setScores={stored?.setScores ?? match.snapshot.setScores} />
      <Button
        size="small"
        label={translate(`myGames.scoring.${action}`)}
        disabled={!hasBothTeams(match)}
        disabledReason={translate('myGames.scoring.teamsUnknown')}
        onPress={() => router.navigate(`/matches/${match.id}/console`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ caption: { flexShrink: 1 } });
