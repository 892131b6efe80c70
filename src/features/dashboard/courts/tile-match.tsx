import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Match } from '@/api';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { describeMatch, TeamScoreRows } from '@/components/volleyball';
import { translate } from '@/i18n';
import { useMatchSnapshot } from '@/queries/snapshots';
import { spacing } from '@/theme';

import { useDashboard } from '../dashboard-context';

/** The caption changes with every tick of the clock; the rows follow the snapshot by themselves. */
const MemoizedScoreRows = memo(TeamScoreRows);

/** A caption above the two teams. Tapping it opens the match's actions. */
export function TileMatch({ match, caption }: { match: Match; caption: ReactNode }) {
  const { openDialog } = useDashboard();
  const snapshot = useMatchSnapshot(match);
  return (
    <Touchable
      aria-label={describeMatch(match, snapshot)}
      accessibilityHint={translate('dashboard.matches.opensActions')}
      onPress={() => openDialog({ type: 'matchMenu', matchId: match.id })}
      style={styles.match}
    >
      <Row>
        <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.caption}>
          {caption}
        </Text>
        <Icon name="ellipsis-horizontal" color="textSecondary" />
      </Row>
      <MemoizedScoreRows match={match} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  match: { flexGrow: 1, gap: spacing.sm },
  caption: { flex: 1 },
});
