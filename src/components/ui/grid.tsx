import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

/** Wraps its children into `columnCount` equal columns. It is not virtualised. */
export function Grid({ columnCount, children }: { columnCount: number; children: ReactNode }) {
  const cells = Children.toArray(children).filter(isValidElement);
  // Rounded down, because thirds that sum to over 100% would wrap the last cell.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {cells.map((cell) => (
        <View key={cell.key} style={[styles.cell, { width }]}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
