import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SetScore, Side } from '@/api';
import { IconButton, Row } from '@/components/ui';
import { formatScore, translate } from '@/i18n';
import { sizes, spacing } from '@/theme';

import type { ConsoleLayout } from './console-layout';
import { ConsoleText } from './console-text';
import { SyncIndicator } from './sync-indicator';

/** The width that the buttons, the indicator and "Set 1" take, and that each score adds. */
const FIXED_WIDTH = 310;
const SCORE_WIDTH = 50;

interface ConsoleHeaderProps {
  previousSets: readonly SetScore[];
  leftSide: Side;
  pendingCount: number;
  layout: ConsoleLayout;
  onLeave(): void;
  onSwapHalves(): void;
}

export function ConsoleHeader(props: ConsoleHeaderProps) {
  const { hasCenterPanel } = props.layout;
  const indicator = <SyncIndicator pendingCount={props.pendingCount} />;

  return (
    <View>
      <Row style={styles.header}>
        <IconButton icon="close" label={translate('console.leave')} onPress={props.onLeave} />
        <SetTitle scoreList={formatPreviousSets(props)} layout={props.layout} />
        {!hasCenterPanel && indicator}
        <IconButton
          icon="swap-horizontal"
          label={translate('console.swapHalves')}
          onPress={props.onSwapHalves}
        />
      </Row>
      {hasCenterPanel && <View style={styles.indicatorRow}>{indicator}</View>}
    </View>
  );
}

/** "25–23 18–25", each set with the left team first. */
function formatPreviousSets({ previousSets, leftSide }: ConsoleHeaderProps): string {
  return previousSets
    .map((score) =>
      formatScore(leftSide === 'home' ? score : { home: score.away, away: score.home }),
    )
    .join(' ');
}

/** Shows the set number and as many earlier sets as fit. */
const SetTitle = memo(function SetTitle({
  scoreList,
  layout,
}: {
  scoreList: string;
  layout: ConsoleLayout;
}) {
  const scores = scoreList.split(' ').filter(Boolean);
  const isInline = layout.panelWidth >= FIXED_WIDTH + scores.length * SCORE_WIDTH;
  const isStacked = !isInline && scores.length > 0;

  return (
    <View style={[styles.title, isInline && styles.inline, layout.hasCenterPanel && styles.center]}>
      <ConsoleText role="heading" variant="score" size={isStacked ? 22 : 28} style={styles.set}>
        {translate('labels.setNumber', { number: scores.length + 1 })}
      </ConsoleText>
      <View style={[styles.scores, isStacked && styles.stackedScores]}>
        {scores.map((score, index) => (
          <ConsoleText key={index} variant="tag" size={isInline ? 19 : 14} color="textSecondary">
            {score}
          </ConsoleText>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { height: sizes.touchTarget },
  indicatorRow: { alignItems: 'center' },
  title: { flex: 1, alignItems: 'flex-start' },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  center: { alignItems: 'center' },
  set: { textTransform: 'uppercase' },
  scores: { flexDirection: 'row', columnGap: 6 },
  stackedScores: { height: 17, flexWrap: 'wrap', overflow: 'hidden' },
});
