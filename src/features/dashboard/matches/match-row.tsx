import { StyleSheet } from 'react-native';

import type { Match, MatchSnapshot } from '@/api';
import { Button, Column, Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import {
  describeMatch,
  formatBooking,
  formatResult,
  getMatchName,
  getStageName,
  getStatusName,
} from '@/components/volleyball';
import {
  formatSetScores,
  formatVenueDay,
  formatVenueTime,
  isVenueToday,
  joinDetails,
  translate,
} from '@/i18n';
import { useMatchSnapshot } from '@/queries/snapshots';
import { spacing, useLayout } from '@/theme';

import { useDashboard } from '../dashboard-context';

/** The points, after any status other than that of a played, final result. */
function describeScore(snapshot: MatchSnapshot): string {
  const { status, resultType = 'played', setScores } = snapshot;
  const isUsualResult = status === 'final' && resultType === 'played';
  return joinDetails(!isUsualResult && getStatusName(snapshot), formatSetScores(setScores));
}

export function MatchRow({ match }: { match: Match }) {
  const { courts, hasOtherScorers, openDialog } = useDashboard();
  const { isWide } = useLayout();
  const snapshot = useMatchSnapshot(match);
  const isScheduled = snapshot.status === 'scheduled';
  const hasResult = !isScheduled && snapshot.status !== 'live';
  const hasAssignButton = isWide && isScheduled && !match.scorer && hasOtherScorers;
  const courtLabel = courts.find(({ id }) => id === match.court.id)?.label;
  const openMenu = () => openDialog({ type: 'matchMenu', matchId: match.id });
  const day = !isVenueToday(match.scheduledAt) && formatVenueDay(match.scheduledAt);

  return (
    <Row gap="none">
      <Touchable
        aria-label={`${describeMatch(match, snapshot)}, ${formatBooking(match)}`}
        accessibilityHint={translate('dashboard.matches.opensActions')}
        onPress={openMenu}
        style={styles.row}
      >
        <Text variant="score" color={snapshot.status === 'live' ? 'live' : 'text'}>
          {formatVenueTime(match.scheduledAt)}
        </Text>
        <Column fill gap="none">
          <Text>{hasResult ? formatResult(match, snapshot) : getMatchName(match)}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {joinDetails(
              day,
              courtLabel,
              getStageName(match),
              !hasResult && match.scorer?.displayName,
            )}
          </Text>
          {!isScheduled && <Text variant="captionStrong">{describeScore(snapshot)}</Text>}
        </Column>
        {!hasAssignButton && <Icon name="ellipsis-horizontal" color="textSecondary" />}
      </Touchable>
      {hasAssignButton && (
        <Row gap="none" style={styles.buttons}>
          <Button
            label={translate('dashboard.actions.assignScorer')}
            variant="text"

            onPress={() => openDialog({ type: 'scorer', matchId: match.id })}
          />
          <IconButton
            icon="ellipsis-horizontal"
            variant="plain"
            color="textSecondary"
            label={translate('dashboard.matches.actionsFor', { match: getMatchName(match) })}
            onPress={openMenu}
          />
        </Row>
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
  buttons: { marginRight: spacing.xs },
});
