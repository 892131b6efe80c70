import { StyleSheet, View } from 'react-native';

import type { Match, Side } from '@/api';
import { Icon, Row, Touchable } from '@/components/ui';
import { getSideName } from '@/components/volleyball';
import { translate } from '@/i18n';
import { getOpponent } from '@/scoring/rules/sets';
import type { MatchState } from '@/scoring/rules/types';
import { colors, spacing } from '@/theme';

import type { ConsoleLayout } from './console-layout';
import { ConsoleText } from './console-text';
import { describeEvent } from './match-descriptions';
import type { RecordEvent } from './use-record-event';

interface ControlsProps {
  match: Match;
  state: MatchState;
  leftSide: Side;
  isMatchWon: boolean;
  layout: ConsoleLayout;
  recordEvent: RecordEvent;
}

/** Undo and each team's Timeout. End set takes the right-hand Timeout's place once the set is won. */
export function Controls(props: ControlsProps) {
  const { state, leftSide, layout } = props;
  const { gap, controlHeight: height } = layout;
  const undo = <UndoButton {...props} />;

  return (
    <>
      {layout.hasCenterPanel && <View style={[styles.row, { height }]}>{undo}</View>}
      <View style={[styles.row, { height, gap }]}>
        <TimeoutButton {...props} side={leftSide} />
        {!layout.hasCenterPanel && undo}
        {state.phase === 'set_won' ? (
          <EndSetButton {...props} />
        ) : (
          <TimeoutButton {...props} side={getOpponent(leftSide)} />
        )}
      </View>
    </>
  );
}

function TimeoutButton({
  match,
  state,
  side,
  layout,
  recordEvent,
}: ControlsProps & { side: Side }) {
  const count = state.remainingTimeouts[side];
  const isSetOver = state.phase !== 'in_play';
  const isDisabled = isSetOver || count === 0;
  const color = isDisabled ? 'textSecondary' : side;
  const label = translate('console.timeout.label', { team: getSideName(match, side) });
  const detail = isSetOver
    ? translate('console.timeout.setOver')
    : translate('console.timeout.remaining', { count });

  return (
    <Touchable
      aria-label={`${label}, ${detail}`}
      disabled={isDisabled}
      onPress={() => recordEvent(`timeout_${side}`)}
      style={[styles.control, !isDisabled && { borderColor: colors[side] }]}
    >
      <ConsoleText
        variant="button"
        size={20 * layout.typeScale}
        color={isDisabled ? color : 'white'}
      >
        {translate('console.timeout.title')}
      </ConsoleText>
      <ConsoleText variant="control" size={14 * layout.typeScale} color={color}>
        {detail}
      </ConsoleText>
    </Touchable>
  );
}

function UndoButton({ match, state, layout, recordEvent }: ControlsProps) {
  const event = state.origin?.event;
  const target = event ? describeEvent(match, event) : translate('console.undo.nothing');
  const color = event ? 'onAccent' : 'textSecondary';

  return (
    <Touchable
      aria-label={translate('console.undo.label', { target })}
      disabled={!event}
      onPress={() => recordEvent('undo')}
      style={[styles.control, styles.undo, event && styles.enabledUndo]}
    >
      <Row>
        <Icon name="arrow-undo" size={26 * layout.typeScale} color={color} />
        <ConsoleText variant="button" size={28 * layout.typeScale} color={color}>
          {translate('console.undo.title')}
        </ConsoleText>
      </Row>
      <ConsoleText
        variant="control"
        size={13 * layout.typeScale}
        color={color}
        numberOfLines={1}
        style={styles.undoTarget}
      >
        {target}
      </ConsoleText>
    </Touchable>
  );
}

function EndSetButton({ isMatchWon, layout, recordEvent }: ControlsProps) {
  const label = translate(isMatchWon ? 'console.sendResult' : 'console.endSet');

  return (
    <Touchable
      aria-label={label}
      onPress={() => recordEvent('set_end')}
      style={[styles.control, styles.endSet]}
    >
      <ConsoleText
        variant="button"
        size={25 * layout.typeScale}
        color="onAccent"
        style={{ width: 76 * layout.typeScale }}
      >
        {label}
      </ConsoleText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  control: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    borderWidth: 2,
    borderColor: colors.border,
  },
  undo: { flex: 1.6 },
  enabledUndo: { borderColor: colors.white, backgroundColor: colors.white },
  undoTarget: { maxWidth: '100%', paddingHorizontal: spacing.xs },
  endSet: { borderColor: colors.success, backgroundColor: colors.success },
});
