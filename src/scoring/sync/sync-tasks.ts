import type { ApiError, MatchLog, MatchSnapshot, PointEvent } from '@/api';

import type { LocalLog, RejectedLog } from '../log/local-log';
import { applyLogChange, deleteLogs, updateLog, type LogStore } from '../log/log-store';
import { isLogExpired, isLogUnused, reconcileLog, rejectLog } from '../log/reconciliation';
import { isPermanentError, type ScoringRequests } from './scoring-requests';

/** Work that cannot be derived from the logs. A start-up queues all of it, so it is not stored. */
export interface SyncQueue {
  /** Downloads that a console or a refused batch is waiting for. */
  urgentMatchIds: Set<string>;
  /** Downloads that only reconcile a stored log. */
  staleMatchIds: Set<string>;
  areAssignmentsStale: boolean;
  rejectedLogUploads: Map<string, 'uploaded' | 'refused'>;
}

/** Each task makes one request and applies its answer, or rejects when it must be retried. */
export interface TaskContext {
  userId: string;
  store: LogStore;
  queue: SyncQueue;
  requests: ScoringRequests;
  onSnapshot(snapshot: MatchSnapshot): void;
}

export async function sendEvents(context: TaskContext, log: LocalLog, batch: PointEvent[]) {
  try {
    const snapshot = await context.requests.postEvents(log.match.id, log.scoringEpoch, batch);
    updateLog(context.store, log.match.id, {
      match: { ...log.match, snapshot },
      acknowledgedCount: log.acknowledgedCount + batch.length,
    });
    context.onSnapshot(snapshot);
  } catch (error) {
    if (!isPermanentError(error)) throw error;
    handleRefusedBatch(context, log.match.id, error);
  }
}

function handleRefusedBatch({ store, queue }: TaskContext, matchId: string, { code }: ApiError) {
  if (code === 'match_not_found') {
    updateLog(store, matchId, { isDiscarded: true });
    return;
  }
  // Read again, because taps made during the request are rejected with the rest.
  const log = store.getState().logs[matchId];
  if (log && code !== 'seq_gap') applyLogChange(store, rejectLog(log, code));
  queue.urgentMatchIds.add(matchId);
}

export async function downloadLog(context: TaskContext, matchId: string) {
  const { store, queue } = context;
  // Dequeued first, so that a download requested during this one is not lost.
  const wasUrgent = queue.urgentMatchIds.delete(matchId);
  queue.staleMatchIds.delete(matchId);
  try {
    applyDownload(context, await context.requests.getLog(matchId));
  } catch (error) {
    if (!isPermanentError(error)) {
      (wasUrgent ? queue.urgentMatchIds : queue.staleMatchIds).add(matchId);
      throw error;
    }
    setMatchUnavailable(store, matchId, true);
    if (error.code === 'match_not_found') updateLog(store, matchId, { isDiscarded: true });
  }
  deleteLogsIfObsolete(context, matchId);
}

export async function downloadAssignments(context: TaskContext) {
  context.queue.areAssignmentsStale = false;
  try {
    for (const download of await context.requests.listAssignments()) {
      applyDownload(context, download);
      context.queue.staleMatchIds.delete(download.match.id);
    }
  } catch (error) {
    if (isPermanentError(error)) return;
    context.queue.areAssignmentsStale = true;
    throw error;
  }
}

export async function uploadRejectedLog({ requests, queue }: TaskContext, log: RejectedLog) {
  try {
    await requests.putRejectedLog(log);
    queue.rejectedLogUploads.set(log.id, 'uploaded');
  } catch (error) {
    if (!isPermanentError(error)) throw error;
    queue.rejectedLogUploads.set(log.id, 'refused');
  }
}

function applyDownload({ store, onSnapshot }: TaskContext, download: MatchLog) {
  const matchId = download.match.id;
  applyLogChange(store, reconcileLog(store.getState().logs[matchId], download));
  setMatchUnavailable(store, matchId, false);
  onSnapshot(download.match.snapshot);
}

function setMatchUnavailable(store: LogStore, matchId: string, isUnavailable: boolean) {
  const otherIds = store.getState().unavailableMatchIds.filter((id) => id !== matchId);
  store.setState({ unavailableMatchIds: isUnavailable ? [...otherIds, matchId] : otherIds });
}

function deleteLogsIfObsolete({ store, queue, userId }: TaskContext, matchId: string) {
  const { logs, rejectedLogs, openMatchId } = store.getState();
  const log = logs[matchId];
  if (!log || matchId === openMatchId) return;

  const matchRejectedLogs = Object.values(rejectedLogs).filter((it) => it.matchId === matchId);
  const isUnused = isLogUnused(log, userId) && matchRejectedLogs.length === 0;
  const isExpired =
    isLogExpired(log) &&
    matchRejectedLogs.every(({ id }) => queue.rejectedLogUploads.get(id) === 'uploaded');
  if (isUnused || isExpired) deleteLogs(store, matchId);
}
