import { createStore } from 'zustand';

import type { LocalLog, RejectedLog } from './local-log';
import type { LogChange } from './reconciliation';

/** The part of the state that is written to storage. */
export interface PersistentState {
  logs: Record<string, LocalLog>;
  rejectedLogs: Record<string, RejectedLog>;
  /** The match whose console is on screen. It stays set only when the app is killed there. */
  openMatchId: string | null;
}

export interface LogState extends PersistentState {
  isLoaded: boolean;
  hasStorageError: boolean;
  isServerReachable: boolean;
  /** Matches whose latest download the server refused. */
  unavailableMatchIds: string[];
}

export type LogStore = ReturnType<typeof createLogStore>;

export function createLogStore() {
  return createStore<LogState>()(() => ({
    logs: {},
    rejectedLogs: {},
    openMatchId: null,
    isLoaded: false,
    hasStorageError: false,
    isServerReachable: true,
    unavailableMatchIds: [],
  }));
}

export function applyLogChange(store: LogStore, { log, rejectedLog }: LogChange): void {
  store.setState(({ logs, rejectedLogs }) => ({
    logs: { ...logs, [log.match.id]: log },
    rejectedLogs: rejectedLog ? { ...rejectedLogs, [rejectedLog.id]: rejectedLog } : rejectedLogs,
  }));
}

export function updateLog(store: LogStore, matchId: string, fields: Partial<LocalLog>): void {
  const log = store.getState().logs[matchId];
  if (log) applyLogChange(store, { log: { ...log, ...fields } });
}

/** Deletes a match's log together with its rejected logs. */
export function deleteLogs(store: LogStore, matchId: string): void {
  store.setState(({ logs, rejectedLogs }) => ({
    logs: Object.fromEntries(Object.entries(logs).filter(([id]) => id !== matchId)),
    rejectedLogs: Object.fromEntries(
      Object.entries(rejectedLogs).filter(([, rejectedLog]) => rejectedLog.matchId !== matchId),
    ),
  }));
}
