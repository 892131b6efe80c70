import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Match, SetScore } from '@/api';
import { createRequiredContext } from '@/device';
import { useAccount } from '@/session';

import type { Scoring, UserScoring } from './create-scoring';
import {
  getMatchState,
  getPendingCount,
  isResultUnsent,
  isScorable,
  type LocalLog,
} from './log/local-log';
import type { LogState } from './log/log-store';
import { getSetScores } from './rules/match-state';

export const [ScoringContext, useScoring] = createRequiredContext<Scoring>('ScoringContext');

/** A protected screen renders once more after sign-out, and then reads this user's empty store. */
const SIGNED_OUT_USER_ID = 'signed-out';

/** A match whose log is on this device, and so opens in the console without a connection. */
export interface StoredMatch {
  match: Match;
  /** The score on this device, unsent events included. Empty before the first event. */
  setScores: SetScore[];
  pendingCount: number;
  /** The user may score it on this device, and has not ended it. */
  isScorable: boolean;
  isResultUnsent: boolean;
  /** Its schedule was discarded. Its score stays until `dismissDiscardedMatch`. */
  isDiscarded: boolean;
  /** The server refused its events, and the console has yet to tell the user. */
  hasUnseenRejection: boolean;
}

export function useUserScoring(): UserScoring {
  return useScoring().getUserScoring(useAccount()?.id ?? SIGNED_OUT_USER_ID);
}

export function useLogState<Value>(selector: (state: LogState) => Value): Value {
  return useStore(useUserScoring().store, selector);
}

const subscribeToNothing = () => () => undefined;

/** Follows the logs only while the screen is focused, so a tap does not render screens beneath. */
function useFocusedLogs(): Record<string, LocalLog> {
  const { store } = useUserScoring();
  const subscribe = useIsFocused() ? store.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => store.getState().logs);
}

/** Returns the number of unacknowledged events across the user's matches. */
export function usePendingEventCount(): number {
  return Object.values(useFocusedLogs()).reduce((count, log) => count + getPendingCount(log), 0);
}

/** Returns the stored matches, soonest first. */
export function useStoredMatches(): StoredMatch[] {
  const { userId } = useUserScoring();
  const logs = useFocusedLogs();
  return useMemo(
    () =>
      Object.values(logs)
        .map((log) => toStoredMatch(log, userId))
        .sort((a, b) => Date.parse(a.match.scheduledAt) - Date.parse(b.match.scheduledAt)),
    [logs, userId],
  );
}

/** Downloads the user's assignments for offline use whenever the list of them changes. */
export function useAssignmentDownloads(matchesToScore: Match[] | undefined): void {
  const { refreshAssignments } = useUserScoring();
  useEffect(() => {
    if (matchesToScore) refreshAssignments();
  }, [matchesToScore, refreshAssignments]);
}

function toStoredMatch(log: LocalLog, userId: string): StoredMatch {
  const hasEvents = log.events.length > 0;
  return {
    match: log.match,
    setScores: hasEvents ? getSetScores(getMatchState(log)) : [],
    pendingCount: getPendingCount(log),
    isScorable: isScorable(log, userId),
    isResultUnsent: isResultUnsent(log),
    isDiscarded: log.isDiscarded && hasEvents,
    hasUnseenRejection: log.rejection !== null,
  };
}
