import { StyleSheet, View } from 'react-native';

import type { Court, Match } from '@/api';
import { Card, Row, Tag, Text } from '@/components/ui';
import { formatDuration, translate } from '@/i18n';
import { colors, spacing } from '@/theme';

import { computeDelayMs } from './court-state';
import { LiveMatch, NextMatchLine } from './live-match';
import { WaitingMatch } from './waiting-match';

const STATUS_STYLES = {
  live: { color: colors.live, tone: 'danger' },
  delayed: { color: colors.warning, tone: 'warning' },
  idle: { color: colors.borderStrong, tone: 'neutral' },
} as const;

interface CourtTileProps {
  court: Court;
  /** More than one when a match was started before the court's previous one ended. */
  liveMatches: Match[];
  nextMatch: Match | undefined;
  now: number;
}

export function CourtTile({ court, liveMatches, nextMatch, now }: CourtTileProps) {
  const delayMs = nextMatch ? computeDelayMs(nextMatch, now) : 0;
  const isLive = liveMatches.length > 0;
  const waitingStatus = delayMs > 0 ? 'delayed' : 'idle';
  const status = isLive ? 'live' : waitingStatus;
  const { color, tone } = STATUS_STYLES[status];

  return (
    <Card aria-label={court.label} style={styles.tile}>
      <View style={[styles.statusBar, { backgroundColor: color }]} />
      <Row justify="space-between">
        <Text role="heading" variant="heading" numberOfLines={1} style={styles.title}>
          {court.label}
        </Text>
        <Tag
          label={translate(`dashboard.court.${status}`, { delay: formatDuration(delayMs) })}
          tone={tone}
          isLive={isLive}
        />
      </Row>
      {liveMatches.map((match) => (
        <LiveMatch key={match.id} match={match} now={now} />
      ))}
      {isLive && nextMatch && <NextMatchLine match={nextMatch} now={now} />}
      {!isLive && nextMatch && <WaitingMatch key={nextMatch.id} match={nextMatch} now={now} />}
      {!isLive && !nextMatch && (
        <Text variant="caption" color="textSecondary">
          {translate('dashboard.court.noMoreMatches')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.xs },
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0, height: 4 },
  title: { flexShrink: 1 },
});
