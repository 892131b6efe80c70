import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { Match } from '@/api';
import { Card, Row, Text } from '@/components/ui';
import { joinDetails } from '@/i18n';
import { useMatchSnapshot } from '@/queries/snapshots';
import { spacing } from '@/theme';

import { describeMatch, getStageName } from './match-labels';
import { MatchStatusTag } from './status-tags';
import { TeamScoreRows } from './team-score-rows';

type MatchCardProps = {
  match: Match;
  /** Defaults to the stage and the court. */
  caption?: string;
  ownTeamIds?: readonly string[];
  /** Defaults to opening the live view. */
  onPress?: () => void;
};

/** A match's status, teams and score. It follows the match's live snapshot. */
export function MatchCard({
  match,
  caption = joinDetails(getStageName(match), match.court.label),
  ownTeamIds,
  onPress,
}: MatchCardProps) {
  const router = useRouter();
  const snapshot = useMatchSnapshot(match);
  return (
    <Card
      aria-label={`${describeMatch(match, snapshot)}, ${caption}`}
      borderColor={snapshot.status === 'live' ? 'live' : 'border'}
      onPress={onPress ?? (() => router.navigate(`/matches/${match.id}`))}
      style={styles.card}
    >
      <Row>
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.caption}>
          {caption}
        </Text>
        <MatchStatusTag snapshot={snapshot} />
      </Row>
      <TeamScoreRows match={match} ownTeamIds={ownTeamIds} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  caption: { flex: 1 },
});
