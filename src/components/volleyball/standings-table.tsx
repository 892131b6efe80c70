import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { Match, Pool, Schedule } from '@/api';
import { Dot, ListCard, Row, Text } from '@/components/ui';
import { formatScore, joinDetails, translate } from '@/i18n';
import { useLiveMatches } from '@/queries/snapshots';
import { getOpponent, SIDES } from '@/scoring/rules/sets';
import { spacing } from '@/theme';

import { getCurrentSetName, getPoolName, getSideTeam } from './match-labels';
import { columnStyles, StandingsEntry } from './standings-entry';
import { getCurrentScore } from './team-score-rows';

type StandingsTableProps = { pool: Pool; schedule: Schedule; ownTeamIds?: readonly string[] };

/** One pool's table. Teams in play show their provisional score; a row expands to its totals. */
export function StandingsTable({ pool, schedule, ownTeamIds }: StandingsTableProps) {
  const poolMatches = useMemo(
    () => schedule.matches.filter((match) => match.poolId === pool.id),
    [schedule.matches, pool.id],
  );
  const liveScores = getLiveScoresByTeamId(useLiveMatches(poolMatches));
  const advanceCount = schedule.settings?.advancePerPool ?? 0;
  const poolName = getPoolName(pool.name);

  return (
    <ListCard aria-label={poolName}>
      <Row style={styles.header}>
        <Text role="heading" variant="subheading" style={styles.title}>
          {poolName}
        </Text>
        <Row aria-hidden gap="none">
          {(['record', 'sets', 'rankPoints'] as const).map((column) => (
            <Text
              key={column}
              variant="label"
              color="textSecondary"
              style={[columnStyles[column], styles.columnName]}
            >
              {translate(`labels.standings.columns.${column}`)}
            </Text>
          ))}
        </Row>
      </Row>
      {pool.standings.map((standing, index) => (
        <StandingsEntry
          key={standing.team.id}
          standing={standing}
          nextTeamName={pool.standings[index + 1]?.team.name}
          isAdvancing={standing.rank <= advanceCount && !standing.isWithdrawn}
          isOwnTeam={ownTeamIds?.includes(standing.team.id) ?? false}
          liveScore={liveScores.get(standing.team.id)}
        />
      ))}
    </ListCard>
  );
}

/** Maps each team in play to "14–12 · Set 2", its own points first. */
function getLiveScoresByTeamId(matches: Match[]): Map<string, string> {
  const liveScores = new Map<string, string>();
  for (const match of matches) {
    const score = getCurrentScore(match.snapshot);
    for (const side of SIDES) {
      const team = getSideTeam(match, side);
      if (!score || !team) continue;
      const ownScore = formatScore({ home: score[side], away: score[getOpponent(side)] });
      liveScores.set(team.id, joinDetails(ownScore, getCurrentSetName(match.snapshot)));
    }
  }
  return liveScores;
}

export function StandingsLegend() {
  return (
    <Row wrap gap="lg">
      <Row>
        <Dot color="success" />
        <Text variant="caption" color="textSecondary">
          {translate('labels.standings.goesThrough')}
        </Text>
      </Row>
      <Row>
        <Dot color="live" />
        <Text variant="caption" color="textSecondary">
          {translate('labels.standings.playingNow')}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 46, paddingHorizontal: spacing.lg },
  title: { flex: 1 },
  columnName: { letterSpacing: 0 },
});
