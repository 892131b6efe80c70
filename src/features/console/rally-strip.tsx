import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Side } from '@/api';
import { colors, spacing } from '@/theme';

const MARK_WIDTH = 10;
const MARK_GAP = 3;

/** The latest rallies, home above and away below, so that a tap on the wrong half stands out. */
export function RallyStrip({ winners, width }: { winners: Side[]; width: number }) {
  const markCount = Math.floor((width - 2 * spacing.lg) / (MARK_WIDTH + MARK_GAP));
  const firstIndex = Math.max(0, winners.length - markCount);

  return (
    <View aria-hidden style={styles.strip}>
      {winners.slice(firstIndex).map((side, index) => (
        <RallyMark key={firstIndex + index} side={side} />
      ))}
    </View>
  );
}

const RallyMark = memo(function RallyMark({ side }: { side: Side }) {
  return <View style={styles[side]} />;
});

const mark = { width: MARK_WIDTH, height: 20, borderRadius: 3 };

const styles = StyleSheet.create({
  strip: {
    flex: 1,
    height: 42,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
    gap: MARK_GAP,
  },
  home: { ...mark, alignSelf: 'flex-start', backgroundColor: colors.home },
  away: { ...mark, alignSelf: 'flex-end', backgroundColor: colors.away },
});
