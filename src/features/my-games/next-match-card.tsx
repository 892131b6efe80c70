import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { Match } from '@/api';
import { Card, Column, Row, Text, useNow } from '@/components/ui';
import { getMatchName, getStageName, TeamScoreRows } from '@/components/volleyball';
import {
  formatDuration,
  formatVenueDay,
  formatVenueTime,
  isVenueToday,
  joinDetails,
  translate,
} from '@/i18n';
import { colors, spacing } from '@/theme';

const MINUTE_MS = 60_000;

function describeWait(match: Match, now: number): string {
  if (match.snapshot.status === 'live') return translate('myGames.nextMatch.live');
  if (!isVenueToday(match.scheduledAt, now)) return formatVenueDay(match.scheduledAt, now);
  const waitMs = Date.parse(match.scheduledAt) - now;
  if (waitMs < MINUTE_MS) return translate('myGames.nextMatch.due');
  return translate('myGames.nextMatch.startsIn', { duration: formatDuration(waitMs) });
}

export function NextMatchCard({ match }: { match: Match }) {
  const time = formatVenueTime(match.scheduledAt);
  const wait = describeWait(match, useNow(MINUTE_MS / 2));

  return (
    <Card
      isFlush
      aria-label={[getMatchName(match), time, match.court.label, wait].join(', ')}
      onPress={() => router.navigate(`/matches/${match.id}`)}
    >
      <Row gap="lg" style={styles.header}>
        <Text variant="scoreLarge" color="onAccent">
          {time}
        </Text>
        <Column fill gap="none">
          <Text variant="heading" color="onAccent" align="right" numberOfLines={1}>
            {match.court.label}
          </Text>
          <Text variant="captionStrong" color="onAccent" align="right">
            {wait}
          </Text>
        </Column>
      </Row>
      <Column gap="sm" style={styles.body}>
        <TeamScoreRows match={match} />
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {joinDetails(match.tournamentName, getStageName(match))}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.accent,
  },
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
