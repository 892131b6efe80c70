import type { EventType, PointEvent } from '@/api';

import { applyEvent } from '../rules/replay';
import type { SideSwitch } from '../rules/side-switch';
import type { MatchState } from '../rules/types';
import { findRefusal, getMatchState, isScorable } from './local-log';
import { deleteLogs, updateLog, type LogStore } from './log-store';

/** What screens do with a user's logs. Every action is synchronous and touches only `store`. */
export function createLogActions(store: LogStore, userId: string, createId: () => string) {
  const getLog = (matchId: string) => store.getState().logs[matchId];

  return {
    /** Returns the new state, or null when the event is not allowed and nothing was appended. */
    appendEvent(matchId: string, type: EventType): MatchState | null {
      const log = getLog(matchId);
      if (!log || findRefusal(log, userId)) return null;

      const state = getMatchState(log);
      const event: PointEvent = {
        id: createId(),
        seq: log.events.length + 1,
        type,
        deviceTime: new Date().toISOString(),
        ...(type === 'undo' && { targetSeq: state.origin?.event.seq }),
      };
      const nextState = applyEvent(log.match.rules, state, event);
      if (nextState) updateLog(store, matchId, { events: [...log.events, event] });
      return nextState;
    },

    swapHalves(matchId: string): void {
      updateLog(store, matchId, { areHalvesSwapped: !getLog(matchId)?.areHalvesSwapped });
    },

    answerSideSwitch(matchId: string, sideSwitch: SideSwitch): void {
      updateLog(store, matchId, { answeredSideSwitch: sideSwitch });
    },

    dismissRejection(matchId: string): void {
      if (!getLog(matchId)?.isAwaitingDownload) updateLog(store, matchId, { rejection: null });
    },

    dismissDiscardedMatch(matchId: string): void {
      if (getLog(matchId)?.isDiscarded) deleteLogs(store, matchId);
    },

    /** Returns the unfinished match whose console was on screen when the app was last killed. */
    findInterruptedMatchId(): string | null {
      const { openMatchId } = store.getState();
      const log = openMatchId && getLog(openMatchId);
      return log && isScorable(log, userId) ? openMatchId : null;
    },

    setOpenMatchId(openMatchId: string | null): void {
      store.setState({ openMatchId });
    },
  };
}
