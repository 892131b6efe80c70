import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Standing } from '@/api';
import { Column, Dot, Row, Text, Touchable } from '@/components/ui';
import { translate } from '@/i18n';
import { colors, spacing, useLayout } from '@/theme';

import { StandingsTotals } from './standings-totals';
import { TeamCrest } from './team-crest';

type StandingsEntryProps = {
  standing: Standing;
  nextTeamName: string | undefined;
  isAdvancing: boolean;
  isOwnTeam: boolean;
  liveScore: string | undefined;
};

export function StandingsEntry(props: StandingsEntryProps) {
  const { standing, nextTeamName, isAdvancing, isOwnTeam, liveScore } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  const { isCompact } = useLayout();

  return (
    <View>
      <Touchable
        aria-label={describeEntry(props)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Text variant="score" color="textSecondary" align="center" style={styles.rank}>
          {standing.rank}
        </Text>
        {!isCompact && <TeamCrest team={standing.team} size={24} />}
        <Column fill gap="none">
          <Text
            variant="control"
            color={isOwnTeam ? 'accent' : 'text'}
            numberOfLines={isExpanded ? undefined : 1}
          >
            {standing.team.name}
          </Text>
          {liveScore && (
            <Row gap="xs">
              <Dot color="live" />
              <Text variant="caption" color="live" numberOfLines={1} style={styles.liveScore}>
                {liveScore}
              </Text>
            </Row>
          )}
          {standing.isWithdrawn && (
            <Text variant="caption" color="textSecondary">
              {translate('labels.enrolmentStatus.withdrawn')}
            </Text>
          )}
        </Column>
        <Row gap="none">
          <Text variant="caption" color="textSecondary" style={columnStyles.record}>
            {standing.won}–{standing.lost}
          </Text>
          <Text variant="caption" color="textSecondary" style={columnStyles.sets}>
            {standing.setsFor}:{standing.setsAgainst}
          </Text>
          <Text variant="score" style={columnStyles.rankPoints}>
            {standing.rankPoints}
          </Text>
        </Row>
      </Touchable>
      {isExpanded && <StandingsTotals standing={standing} nextTeamName={nextTeamName} />}
      {isAdvancing && <View style={styles.advancingBar} />}
    </View>
  );
}

function describeEntry({ standing, isAdvancing, liveScore }: StandingsEntryProps): string {
  const { team, rank, won, lost, rankPoints } = standing;
  return [
    translate('labels.standings.entry', { rank, team: team.name, won, lost, count: rankPoints }),
    isAdvancing && translate('labels.standings.goesThrough'),
    standing.isWithdrawn && translate('labels.enrolmentStatus.withdrawn'),
    liveScore && `${translate('labels.standings.playingNow')} ${liveScore}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export const columnStyles = StyleSheet.create({
  record: { minWidth: 30, textAlign: 'right' },
  sets: { minWidth: 48, textAlign: 'right' },
  rankPoints: { minWidth: 38, textAlign: 'right' },
});

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 10,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
  },
  rank: { minWidth: 20, fontSize: 19 },
  liveScore: { flexShrink: 1 },
  advancingBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.success,
  },
});
