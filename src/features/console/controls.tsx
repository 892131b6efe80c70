import { memo } from 'react';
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
export function Controls({
  match,
  state,
  leftSide,
  isMatchWon,
  layout,
  recordEvent,
}: ControlsProps) {
  const { gap, controlHeight: height, typeScale } = layout;
  const buttonProps = { typeScale, recordEvent };
  const isSetOver = state.phase !== 'in_play';
  const undoTarget = state.origin && describeEvent(match, state.origin.event);
  const undo = <UndoButton {...buttonProps} target={undoTarget} />;
  const [leftTimeout, rightTimeout] = [leftSide, getOpponent(leftSide)].map((side) => (
    <TimeoutButton
      key={side}
      {...buttonProps}
      side={side}
      team={getSideName(match, side)}
      count={state.remainingTimeouts[side]}
      isSetOver={isSetOver}
    />
  ));

  return (
    <>
      {layout.hasCenterPanel && <View style={[styles.row, { height }]}>{undo}</View>}
      <View style={[styles.row, { height, gap }]}>
        {leftTimeout}
        {!layout.hasCenterPanel && undo}
        {isSetOver ? <EndSetButton {...buttonProps} isMatchWon={isMatchWon} /> : rightTimeout}
      </View>
    </>
  );
}

interface ButtonProps {
  typeScale: number;
  recordEvent: RecordEvent;
}

interface TimeoutButtonProps extends ButtonProps {
  side: Side;
  team: string;
  count: number;
  isSetOver: boolean;
}

const TimeoutButton = memo(function TimeoutButton(props: TimeoutButtonProps) {
  const { side, team, count, isSetOver, typeScale, recordEvent } = props;
  const isDisabled = isSetOver || count === 0;
  const color = isDisabled ? 'textSecondary' : side;
  const label = translate('console.timeout.label', { team });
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
      <ConsoleText variant="button" size={20 * typeScale} color={isDisabled ? color : 'white'}>
        {translate('console.timeout.title')}
      </ConsoleText>
      <ConsoleText variant="control" size={14 * typeScale} color={color}>
        {detail}
      </ConsoleText>
    </Touchable>
  );
});

const UndoButton = memo(function UndoButton(props: ButtonProps & { target: string | null }) {
  const { typeScale, recordEvent } = props;
  const isEnabled = props.target !== null;
  const target = props.target ?? translate('console.undo.nothing');
  const color = isEnabled ? 'onAccent' : 'textSecondary';

  return (
    <Touchable
      aria-label={translate('console.undo.label', { target })}
      disabled={!isEnabled}
      onPress={() => recordEvent('undo')}
      style={[styles.control, styles.undo, isEnabled && styles.enabledUndo]}
    >
      <Row>
        <Icon name="arrow-undo" size={26 * typeScale} color={color} />
        <ConsoleText variant="button" size={28 * typeScale} color={color}>
          {translate('console.undo.title')}
        </ConsoleText>
      </Row>
      <ConsoleText
        variant="control"
        size={13 * typeScale}
        color={color}
        numberOfLines={1}
        style={styles.undoTarget}
      >
        {target}
      </ConsoleText>
    </Touchable>
  );
});

function EndSetButton({
  isMatchWon,
  typeScale,
  recordEvent,
}: ButtonProps & { isMatchWon: boolean }) {
  const label = translate(isMatchWon ? 'console.sendResult' : 'console.endSet');

  return (
    <Touchable
      aria-label={label}
      onPress={() => recordEvent('set_end')}
      style={[styles.control, styles.endSet]}
    >
      <ConsoleText
        variant="button"
        size={25 * typeScale}
        color="onAccent"
        style={{ width: 76 * typeScale }}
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
