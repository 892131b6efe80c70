import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Side } from '@/api';
import { Icon, Row, Touchable } from '@/components/ui';
import { Mark, SetPips } from '@/components/volleyball';
import { translate } from '@/i18n';
import { colors, radii, spacing } from '@/theme';

import { clamp, fitFontSize, type ConsoleLayout } from './console-layout';
import { ConsoleText } from './console-text';
import type { RecordEvent } from './use-record-event';

const BORDER_WIDTH = 4;
const MIN_NAME_SIZE = 15;
/** Tabular figures are wider than the average letter. */
const DIGIT_WIDTH_IN_GLYPHS = 1.08;

interface TeamHalfProps {
  side: Side;
  name: string;
  points: number;
  /** Of the higher score, so that both halves use one size. */
  digitCount: number;
  setsWon: number;
  requiredSetCount: number;
  isServing: boolean;
  /** Fills the half with its colour, at set point and when the set is won. */
  isHighlighted: boolean;
  isLocked: boolean;
  layout: ConsoleLayout;
  recordEvent: RecordEvent;
}

function describeHalf({ name, points, setsWon, isServing }: TeamHalfProps): string {
  return [
    translate('console.point', { team: name }),
    translate('console.pointCount', { count: points }),
    translate('labels.setsWon', { count: setsWon }),
    ...(isServing ? [translate('labels.serving')] : []),
  ].join(', ');
}

/** One team's tap area, with its name, sets, score and serve. */
export const TeamHalf = memo(function TeamHalf(props: TeamHalfProps) {
  const { side, isHighlighted, isLocked, layout } = props;
  const { halfWidth, halfHeight, typeScale } = layout;
  const textColor = isHighlighted ? 'onAccent' : 'white';
  const markColor = isHighlighted ? 'onAccent' : side;
  const backgroundColor = isHighlighted ? colors[side] : colors.consoleBackground;
  const textWidth = halfWidth - 2 * (BORDER_WIDTH + spacing.sm);
  const scoreGlyphCount = Math.max(2, props.digitCount) * DIGIT_WIDTH_IN_GLYPHS;
  const scoreSize = fitFontSize(scoreGlyphCount, textWidth, halfHeight * 0.42);

  return (
    <Touchable
      aria-label={describeHalf(props)}
      disabled={isLocked}
      onPress={() => props.recordEvent(`point_${side}`)}
      testID={`half-${side}`}
      style={[styles.half, { backgroundColor: colors[side] }]}
    >
      <TeamName name={props.name} width={textWidth} layout={layout} />
      <View style={[styles.body, { backgroundColor, paddingVertical: halfHeight * 0.03 }]}>
        <SetPips
          wonCount={props.setsWon}
          requiredCount={props.requiredSetCount}
          color={colors[markColor]}
        />
        <View style={styles.center}>
          <ConsoleText variant="score" size={scoreSize} color={textColor} testID={`score-${side}`}>
            {props.points}
          </ConsoleText>
          <Row style={{ height: 28 * typeScale }}>
            {props.isServing && (
              <>
                <Mark size={28 * typeScale} color={colors[markColor]} seamColor={backgroundColor} />
                <ConsoleText variant="button" size={21 * typeScale} color={textColor}>
                  {translate('labels.serving')}
                </ConsoleText>
              </>
            )}
          </Row>
        </View>
        <View style={isLocked && styles.invisible}>
          <Icon name="add" size={clamp(halfHeight * 0.085, 24, 64)} color={markColor} />
        </View>
      </View>
    </Touchable>
  );
});

/** Uses one line while the name stays large, then two, then three at the minimum size. */
const TeamName = memo(function TeamName({
  name,
  width,
  layout,
}: {
  name: string;
  width: number;
  layout: ConsoleLayout;
}) {
  const height = clamp(layout.halfHeight * 0.14, 56, 110);
  const maximumSize = 27 * layout.typeScale;
  const longestWordLength = Math.max(...name.split(' ').map((word) => word.length));
  const oneLineSize = fitFontSize(name.length, width, maximumSize);
  const twoLineSize = fitFontSize(
    Math.max(longestWordLength, name.length * 0.6),
    width,
    height / 2.5,
  );
  const size = clamp(Math.max(oneLineSize, twoLineSize), MIN_NAME_SIZE, maximumSize);

  return (
    <View style={[styles.name, { height }]}>
      <ConsoleText variant="button" size={size} color="onAccent" numberOfLines={3}>
        {name}
      </ConsoleText>
    </View>
  );
});

const styles = StyleSheet.create({
  half: { flex: 1, padding: BORDER_WIDTH, borderRadius: radii.sheet, overflow: 'hidden' },
  name: { justifyContent: 'center', paddingHorizontal: spacing.xs, overflow: 'hidden' },
  body: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    borderBottomLeftRadius: radii.sheet - BORDER_WIDTH,
    borderBottomRightRadius: radii.sheet - BORDER_WIDTH,
  },
  center: { alignItems: 'center' },
  invisible: { opacity: 0 },
});
