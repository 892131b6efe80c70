import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { MatchCard } from '@/components/volleyball';
import { formatVenueDay, formatVenueTime } from '@/i18n';
import { spacing } from '@/theme';

import { GridRow } from '../grid-row';
import type { MatchRow } from './match-rows';

type MatchListItemProps = { row: MatchRow; ownTeamIds: readonly string[] };

export function MatchListItem({ row, ownTeamIds }: MatchListItemProps) {
  if (row.type === 'time') {
    return (
      <Row accessible role="heading" align="baseline" style={styles.heading}>
        <Text variant="scoreMedium">{formatVenueTime(row.scheduledAt)}</Text>
        <Text variant="caption" color="textSecondary">
          {formatVenueDay(row.scheduledAt)}
        </Text>
      </Row>
    );
  }
  // Index keys let the list recycle a card for another match.
  const cards = row.matches.map((match, index) => (
    <MatchCard key={index} match={match} ownTeamIds={ownTeamIds} />
  ));
  return (
    <View style={styles.cards}>
      <GridRow cells={cards} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  cards: { paddingBottom: spacing.sm },
});
