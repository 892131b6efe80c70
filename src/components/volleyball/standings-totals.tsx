import { StyleSheet } from 'react-native';

import type { Standing } from '@/api';
import { Column, DetailLine, Row, Text } from '@/components/ui';
import { translate } from '@/i18n';
import { colors, radii, spacing } from '@/theme';

function formatRatio(won: number, lost: number): string {
  if (lost > 0) return (won / lost).toFixed(3);
  return won > 0 ? translate('labels.standings.unbeatenRatio') : '–';
}

type StandingsTotalsProps = { standing: Standing; nextTeamName: string | undefined };

/** A team's full totals, and the criterion that ranks it above the next team in a tie. */
export function StandingsTotals({ standing, nextTeamName }: StandingsTotalsProps) {
  const { played, won, lost, setsFor, setsAgainst, pointsFor, pointsAgainst, tieBreak } = standing;
  const totals = [
    { name: 'played', value: played },
    { name: 'sets', value: `${setsFor}:${setsAgainst}` },
    { name: 'points', value: `${pointsFor}:${pointsAgainst}` },
    { name: 'record', value: `${won}–${lost}` },
    { name: 'setRatio', value: formatRatio(setsFor, setsAgainst) },
    { name: 'pointRatio', value: formatRatio(pointsFor, pointsAgainst) },
  ] as const;

  return (
    <Column gap="sm" style={styles.panel}>
      <Row wrap gap="none" align="flex-start">
        {totals.map(({ name, value }) => (
          <Column key={name} accessible gap="none" style={styles.total}>
            <Text variant="score">{value}</Text>
            <Text variant="caption" color="textSecondary">
              {translate(`labels.standings.totals.${name}`)}
            </Text>
          </Column>
        ))}
      </Row>
      {tieBreak && nextTeamName && (
        <DetailLine
          icon="git-compare-outline"
          text={translate(`labels.standings.tieBreak.${tieBreak}`, { team: nextTeamName })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.inner,
    backgroundColor: colors.background,
  },
  total: { width: '33.3%', paddingVertical: spacing.xs },
});
