import { StyleSheet } from 'react-native';

import type { Match, MatchSnapshot } from '@/api';
import { Button, Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { describeMatch, getMatchName, getStageName, getStatusName } from '@/components/volleyball';
import { formatVenueDay, formatVenueTime, joinDetails, translate } from '@/i18n';
import { useMatchSnapshot } from '@/queries/snapshots';
import { spacing, useLayout } from '@/theme';

import { useDashboard } from '../dashboard-context';
import { formatBooking, formatResult, formatSetScores } from './format-result';

/** The scorer before the start; afterwards the points, and any status that is not the usual one. */
function describeProgress(match: Match, snapshot: MatchSnapshot): string | undefined {
  const { status, resultType = 'played' } = snapshot;
  if (status === 'scheduled') return match.scorer?.displayName;
  const isUsualResult = status === 'final' && resultType === 'played';
  return joinDetails(!isUsualResult && getStatusName(snapshot), formatSetScores(snapshot));
}

export function MatchRow({ match }: { match: Match }) {
  const { courts, hasOtherScorers, openDialog } = useDashboard();
  const { isWide } = useLayout();
  const snapshot = useMatchSnapshot(match);
  const hasResult = snapshot.status !== 'scheduled' && snapshot.status !== 'live';
  const needsScorer = snapshot.status === 'scheduled' && !match.scorer && hasOtherScorers;
  const courtLabel = courts.find(({ id }) => id === match.court.id)?.label;
  const day = formatVenueDay(match.scheduledAt);

  return (
    <Row gap="none">
      <Touchable
        aria-label={`${describeMatch(match, snapshot)}, ${formatBooking(match)}`}
        accessibilityHint={translate('dashboard.matches.opensActions')}
        onPress={() => openDialog({ type: 'matchMenu', matchId: match.id })}
        style={styles.row}
      >
        <Text variant="score" color={snapshot.status === 'live' ? 'live' : 'text'}>
          {formatVenueTime(match.scheduledAt)}
        </Text>
        <Column fill gap="none">
          <Text numberOfLines={2}>
            {hasResult ? formatResult(match, snapshot) : getMatchName(match)}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {joinDetails(
              day !== translate('common.today') && day,
              courtLabel,
              getStageName(match),
              describeProgress(match, snapshot),
            )}
          </Text>
        </Column>
        {!(needsScorer && isWide) && <Icon name="ellipsis-horizontal" color="textSecondary" />}
      </Touchable>
      {needsScorer && isWide && (
        <Button
          label={translate('dashboard.actions.assignScorer')}
          variant="text"
          style={styles.assignButton}
          onPress={() => openDialog({ type: 'scorer', matchId: match.id })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  assignButton: { marginRight: spacing.xs },
});
