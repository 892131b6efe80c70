import type { ApiClient, MatchSnapshot } from '@/api';
import type { KeyValueStorage } from '@/device';

import { createLogActions } from './log/log-actions';
import { createLogPersister } from './log/log-persister';
import { createLogStore } from './log/log-store';
import { createSyncEngine } from './sync/sync-engine';

export interface ScoringOptions {
  api: ApiClient;
  storage: KeyValueStorage;
  createId(): string;
  /** Returns the user whose token `api` carries. */
  getUserId(): string | null;
  onSnapshot(snapshot: MatchSnapshot): void;
}

export type UserScoring = ReturnType<typeof createUserScoring>;
export type Scoring = ReturnType<typeof createScoring>;

function createUserScoring(options: ScoringOptions, userId: string) {
  const { api, storage, createId, getUserId } = options;
  const store = createLogStore();
  const isSignedIn = () => getUserId() === userId;
  const persister = createLogPersister({
    userId,
    store,
    storage,
    createId,
    onLoaded: () => engine.reconcileAllLogs(),
    onEventsStored: () => engine.sendStoredEvents(),
  });
  const engine = createSyncEngine({
    userId,
    store,
    persister,
    api,
    isSignedIn,
    onSnapshot: (snapshot) => {
      if (isSignedIn()) options.onSnapshot(snapshot);
    },
  });
  const { reconcileAllLogs, refreshAssignments, refreshMatch } = engine;
  return {
    userId,
    store,
    reconcileAllLogs,
    refreshAssignments,
    refreshMatch,
    ...createLogActions(store, userId, createId),
    stop() {
      persister.stop();
      engine.stop();
    },
  };
}

/** Owns the logs and the sync engine of every user who signs in while the app runs. */
export function createScoring(options: ScoringOptions) {
  // Kept after sign-out, so that a write in progress ends before the same logs are used again.
  const scoringByUserId = new Map<string, UserScoring>();

  function getUserScoring(userId: string): UserScoring {
    const userScoring = scoringByUserId.get(userId) ?? createUserScoring(options, userId);
    scoringByUserId.set(userId, userScoring);
    return userScoring;
  }

  function getSignedInScoring(): UserScoring | null {
    const userId = options.getUserId();
    return userId ? getUserScoring(userId) : null;
  }

  return {
    getUserScoring,

    /** Resolves when the signed-in user's logs are loaded, or the first attempt has failed. */
    waitUntilLoaded(): Promise<void> {
      const store = getSignedInScoring()?.store;
      return new Promise((resolve) => {
        if (!store || store.getState().isLoaded) return resolve();
        const unsubscribe = store.subscribe(({ isLoaded, hasStorageError }) => {
          if (!isLoaded && !hasStorageError) return;
          unsubscribe();
          resolve();
        });
      });
    },

    stop(): void {
      scoringByUserId.forEach((userScoring) => userScoring.stop());
    },

    /** Call on sign-in and when the app returns to the foreground. */
    reconcileLogs(): void {
      getSignedInScoring()?.reconcileAllLogs();
    },

    /** `isOnline` is only a hint, so a request is made either way and its outcome overrides it. */
    handleConnectivityChange(isOnline: boolean): void {
      const userScoring = getSignedInScoring();
      if (!isOnline) userScoring?.store.setState({ isServerReachable: false });
      userScoring?.reconcileAllLogs();
    },
  };
}
