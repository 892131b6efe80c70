import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Side } from '@/api';
import { useGoBack } from '@/components/ui';
import { getSideName } from '@/components/volleyball';
import { useDevice } from '@/device';
import { getPendingCount, type LocalLog } from '@/scoring/log/local-log';
import { getSetScores } from '@/scoring/rules/match-state';
import { countSetsWon, getOpponent, getRequiredSetCount } from '@/scoring/rules/sets';
import type { MatchState } from '@/scoring/rules/types';
import { colors } from '@/theme';

import { ConsoleHeader } from './console-header';
import { useConsoleLayout } from './console-layout';
import { Controls } from './controls';
import { LeaveConfirmation } from './leave-confirmation';
import { findBanner } from './match-descriptions';
import { StatusRow } from './status-row';
import { StorageErrorBanner } from './storage-error-banner';
import { TeamHalf } from './team-half';
import { useRecordEvent } from './use-record-event';
import { useSideSwitch } from './use-side-switch';

function useKeepAwake() {
  const { keepAwake } = useDevice();
  // The console stays mounted under a screen that a link opens.
  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [keepAwake]),
  );
}

/** The console while a match is being scored. */
export function Scoreboard({ log, state }: { log: LocalLog; state: MatchState }) {
  useKeepAwake();
  const { match, events } = log;
  const layout = useConsoleLayout();
  const goBack = useGoBack('/my-games');
  const recordEvent = useRecordEvent(match.id);
  const sideSwitch = useSideSwitch(log, state);

  const banner = findBanner(match.rules, state);
  const isMatchWon = banner?.kind === 'matchWon';
  const leftSide: Side = log.areHalvesSwapped ? 'away' : 'home';
  const setsWon = countSetsWon(match.rules, getSetScores(state));
  const gap = { gap: layout.gap };

  const [leftHalf, rightHalf] = [leftSide, getOpponent(leftSide)].map((side) => (
    <TeamHalf
      key={side}
      side={side}
      name={getSideName(match, side)}
      points={state.currentSet[side]}
      digitCount={String(Math.max(state.currentSet.home, state.currentSet.away)).length}
      setsWon={setsWon[side]}
      requiredSetCount={getRequiredSetCount(match.rules)}
      isServing={state.phase === 'in_play' && state.servingSide === side}
      isHighlighted={banner?.side === side}
      isLocked={state.phase !== 'in_play'}
      layout={layout}
      recordEvent={recordEvent}
    />
  ));
  const header = (
    <ConsoleHeader
      previousSets={state.previousSets}
      leftSide={leftSide}
      pendingCount={getPendingCount(log)}
      layout={layout}
      onLeave={goBack}
      onSwapHalves={sideSwitch.swapHalves}
    />
  );
  const statusRow = (
    <StatusRow
      {...{ match, events, state, banner, layout, recordEvent }}
      hasSideSwitch={sideSwitch.isPrompted}
      onSwitchSides={sideSwitch.swapHalves}
      onKeepSides={sideSwitch.keepHalves}
    />
  );
  const controls = <Controls {...{ match, state, leftSide, isMatchWon, layout, recordEvent }} />;

  return (
    <View style={[styles.screen, layout.padding, gap]}>
      <StorageErrorBanner />
      {layout.hasCenterPanel ? (
        <View style={[styles.halves, gap]}>
          {leftHalf}
          <View style={[styles.panel, { width: layout.panelWidth }]}>
            {header}
            {statusRow}
            <View style={gap}>{controls}</View>
          </View>
          {rightHalf}
        </View>
      ) : (
        <>
          {header}
          {statusRow}
          <View style={[styles.halves, gap]}>
            {leftHalf}
            {rightHalf}
          </View>
          {controls}
        </>
      )}
      <LeaveConfirmation
        hasStarted={events.length > 0}
        isMatchWon={isMatchWon}
        onSendResult={() => recordEvent('set_end')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.consoleBackground },
  halves: { flex: 1, flexDirection: 'row' },
  panel: { justifyContent: 'space-between' },
});
