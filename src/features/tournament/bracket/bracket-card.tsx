import { useRouter } from 'expo-router';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { MatchSnapshot } from '@/api';
import { Card, Text } from '@/components/ui';
import {
  describeMatch,
  getCurrentSetName,
  getShortStageName,
  getStageName,
  getStatusName,
  TeamScoreRows,
} from '@/components/volleyball';
import { formatVenueStart, joinDetails } from '@/i18n';
import { useMatchSnapshot } from '@/queries/snapshots';
import { spacing } from '@/theme';

import type { BracketMatch } from './bracket-layout';

type BracketCardProps = {
  match: BracketMatch;
  ownTeamIds: readonly string[];
  style: StyleProp<ViewStyle>;
};

export function BracketCard({ match, ownTeamIds, style }: BracketCardProps) {
  const router = useRouter();
  const snapshot = useMatchSnapshot(match);
  const isLive = snapshot.status === 'live';
  const progress = describeProgress(match, snapshot);

  return (
    <Card
      aria-label={[getStageName(match), describeMatch(match, snapshot), progress].join(', ')}
      borderColor={isLive ? 'live' : 'border'}
      onPress={() => router.navigate(`/matches/${match.id}`)}
      style={[styles.card, style]}
    >
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        <Text variant="captionStrong" color={isLive ? 'live' : 'textSecondary'}>
          {isLive ? getStatusName(snapshot) : getShortStageName(match.bracket)}
        </Text>
        {` · ${progress}`}
      </Text>
      <TeamScoreRows match={match} ownTeamIds={ownTeamIds} isCompact />
    </Card>
  );
}

function describeProgress({ scheduledAt, court }: BracketMatch, snapshot: MatchSnapshot): string {
  if (snapshot.status === 'scheduled')
    return joinDetails(formatVenueStart(scheduledAt), court.label);
  if (snapshot.status === 'live') return joinDetails(getCurrentSetName(snapshot), court.label);
  return getStatusName(snapshot);
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: 0,
    paddingHorizontal: spacing.md,
  },
});
