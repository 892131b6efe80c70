import type { ApiClient, MatchSnapshot } from '@/api';

import { getPendingCount, type LocalLog } from '../log/local-log';
import type { LogPersister } from '../log/log-persister';
import type { LogStore } from '../log/log-store';
import { createRetryLoop, type Task } from '../retry-loop';
import { createScoringRequests } from './scoring-requests';
import {
  downloadAssignments,
  downloadLog,
  sendEvents,
  uploadRejectedLog,
  type SyncQueue,
  type TaskContext,
} from './sync-tasks';

const MAX_BATCH_SIZE = 500;

interface SyncEngineOptions {
  userId: string;
  store: LogStore;
  persister: LogPersister;
  api: ApiClient;
  /** False while `api` carries no token, or another user's. */
  isSignedIn(): boolean;
  onSnapshot(snapshot: MatchSnapshot): void;
}

interface SyncTask {
  key: string;
  run: Task;
}

/**
 * Syncs one user's logs. It has one request in flight at a time, across all matches, so no
 * download can be older than an answer that was already applied.
 */
export function createSyncEngine(options: SyncEngineOptions) {
  const { userId, store, persister, api, onSnapshot } = options;
  const queue: SyncQueue = {
    urgentMatchIds: new Set(),
    staleMatchIds: new Set(),
    areAssignmentsStale: false,
    rejectedLogUploads: new Map(),
  };
  // A task that failed waits for the others, so that one broken match cannot block them.
  const failedTaskKeys = new Set<string>();

  function selectTask(): Task | null {
    const deviceId = persister.getDeviceId();
    if (!deviceId || !options.isSignedIn()) return null;
    const requests = createScoringRequests(api, deviceId);
    const tasks = listTasks({ userId, store, queue, requests, onSnapshot }, persister);
    if (tasks.every(({ key }) => failedTaskKeys.has(key))) failedTaskKeys.clear();
    const task = tasks.find(({ key }) => !failedTaskKeys.has(key));
    return task ? () => runTask(task) : null;
  }

  async function runTask({ key, run }: SyncTask) {
    try {
      await run();
      failedTaskKeys.clear();
      store.setState({ isServerReachable: true });
    } catch (error) {
      failedTaskKeys.add(key);
      store.setState({ isServerReachable: false });
      throw error;
    }
  }

  const loop = createRetryLoop(selectTask);

  function reconcileLogs(logs: LocalLog[]) {
    queue.areAssignmentsStale = true;
    logs.forEach((log) => queue.staleMatchIds.add(log.match.id));
    failedTaskKeys.clear();
    loop.restart();
  }

  return {
    sendStoredEvents: loop.wake,
    stop: loop.stop,

    /** Also repeats the uploads of rejected logs, which a restored backup may have lost. */
    reconcileAllLogs(): void {
      queue.rejectedLogUploads.clear();
      reconcileLogs(Object.values(store.getState().logs));
    },

    refreshAssignments(): void {
      const logs = Object.values(store.getState().logs);
      reconcileLogs(logs.filter((log) => log.match.snapshot.status !== 'final'));
    },

    refreshMatch(matchId: string): void {
      queue.urgentMatchIds.add(matchId);
      failedTaskKeys.clear();
      loop.restart();
    },
  };
}

/** Returns every request that is due, most urgent first. */
function listTasks(context: TaskContext, persister: LogPersister): SyncTask[] {
  const { queue } = context;
  const { logs, rejectedLogs } = context.store.getState();

  const createDownloadTask = (matchId: string) => ({
    key: `download:${matchId}`,
    run: () => downloadLog(context, matchId),
  });
  const sendTasks = Object.values(logs)
    .filter((log) => getPendingCount(log) > 0)
    .map((log) => ({ log, batch: getNextBatch(log, persister.countStoredEvents(log)) }))
    .filter(({ batch }) => batch.length > 0)
    .map(({ log, batch }) => ({
      key: `send:${log.match.id}`,
      run: () => sendEvents(context, log, batch),
    }));
  const uploadTasks = Object.values(rejectedLogs)
    .filter((log) => !queue.rejectedLogUploads.has(log.id))
    .map((log) => ({ key: `upload:${log.id}`, run: () => uploadRejectedLog(context, log) }));
  const assignmentsTask = { key: 'assignments', run: () => downloadAssignments(context) };

  return [
    ...[...queue.urgentMatchIds].map(createDownloadTask),
    ...sendTasks,
    ...uploadTasks,
    ...(queue.areAssignmentsStale ? [assignmentsTask] : []),
    ...[...queue.staleMatchIds].map(createDownloadTask),
  ];
}

/** Leaves out events whose write has not finished: after a crash their seq would be reused. */
function getNextBatch(log: LocalLog, storedCount: number) {
  const endIndex = Math.min(storedCount, log.acknowledgedCount + MAX_BATCH_SIZE);
  return log.events.slice(log.acknowledgedCount, endIndex);
}
