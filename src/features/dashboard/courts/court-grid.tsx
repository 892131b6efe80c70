import { StyleSheet, View } from 'react-native';

import { useNow } from '@/components/ui';
import { spacing, useLayout } from '@/theme';

import { useDashboard } from '../dashboard-context';
import { CLOCK_INTERVAL_MS } from './court-state';
import { CourtTile } from './court-tile';

export function CourtGrid() {
  const { courts, matchesByStatus } = useDashboard();
  const { isWide } = useLayout();
  const now = useNow(CLOCK_INTERVAL_MS);
  const hasTwoColumns = isWide && courts.length > 1;

  return (
    <View style={styles.grid}>
      {courts.map((court) => (
        <View key={court.id} style={[styles.cell, hasTwoColumns && styles.halfCell]}>
          <CourtTile
            court={court}
            now={now}
            liveMatches={matchesByStatus.live.filter((match) => match.court.id === court.id)}
            nextMatch={matchesByStatus.scheduled.find((match) => match.court.id === court.id)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { width: '100%', padding: spacing.md / 2 },
  halfCell: { width: '50%' },
});
