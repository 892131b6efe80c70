import { StyleSheet, View } from 'react-native';

import { Button, IconButton, Row, Statistic, Text, useNow } from '@/components/ui';
import { getRoundName } from '@/components/volleyball';
import { formatDuration, formatVenueTime, joinDetails, toVenueTimestamp, translate } from '@/i18n';
import { colors, spacing, useLayout } from '@/theme';

import { computeDelayMs, CLOCK_INTERVAL_MS } from './courts/court-state';
import { useDashboard } from './dashboard-context';

/** "Pool stage · 11:12", in venue time. */
export function StageSubtitle() {
  const { schedule, matchesByStatus } = useDashboard();
  const now = useNow(CLOCK_INTERVAL_MS);
  const finalMatches = new Set(matchesByStatus.final);
  const currentMatch = schedule.matches.find((match) => !finalMatches.has(match));
  const bracket = currentMatch?.bracket;
  const stageName = bracket
    ? getRoundName(bracket.round, bracket.roundCount)
    : translate('dashboard.stage.pools');

  return (
    <Text variant="caption" color="textSecondary" numberOfLines={1}>
      {currentMatch
        ? joinDetails(stageName, formatVenueTime(toVenueTimestamp(now, currentMatch.scheduledAt)))
        : translate('dashboard.stage.finished')}
    </Text>
  );
}

export function HeaderActions() {
  const { matchesByStatus, openDialog } = useDashboard();
  const { isTablet, isWide } = useLayout();
  return (
    <Row gap="md">
      {isWide && <Statistics isInHeader />}
      {isTablet && matchesByStatus.scheduled.length > 0 && (
        <Button
          label={translate('dashboard.actions.reschedule')}
          icon="time-outline"
          variant="secondary"
          size="small"
          onPress={() => openDialog({ type: 'shift' })}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={translate('common.moreActions')}
        onPress={() => openDialog({ type: 'menu' })}
      />
    </Row>
  );
}

export function Statistics({ isInHeader = false }: { isInHeader?: boolean }) {
  const { tournament, schedule, matchesByStatus } = useDashboard();
  const { scheduled, live } = matchesByStatus;
  const { isTablet } = useLayout();
  const now = useNow(CLOCK_INTERVAL_MS);
  const delayMs = scheduled[0] ? computeDelayMs(scheduled[0], now) : 0;
  const playedCount = schedule.matches.length - scheduled.length - live.length;
  if (tournament.status !== 'running') return null;

  return (
    <Row gap="none" align="stretch">
      <View style={[styles.cell, !isInHeader && styles.firstCell]}>
        <Statistic
          value={`${playedCount}/${schedule.matches.length}`}
          label={translate(`dashboard.statistics.${isTablet ? 'played' : 'playedShort'}`)}
        />
      </View>
      <View style={styles.cell}>
        <Statistic
          value={live.length}
          color={live.length > 0 ? 'live' : 'text'}
          label={translate('dashboard.statistics.live')}
        />
      </View>
      <View style={[styles.cell, !isInHeader && styles.lastCell]}>
        <Statistic
          value={
            delayMs > 0 ? `+${formatDuration(delayMs)}` : translate('dashboard.statistics.onTime')
          }
          color={delayMs > 0 ? 'warning' : 'success'}
          label={translate(`dashboard.statistics.${delayMs > 0 ? 'delay' : 'noDelay'}`)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  firstCell: { paddingLeft: 0, borderLeftWidth: 0 },
  lastCell: { flexShrink: 0, paddingRight: 0 },
});
