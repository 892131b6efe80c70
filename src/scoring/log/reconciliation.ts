import moment from 'moment';

import type { MatchLog } from '@/api';

import { findLatestSideSwitch } from '../rules/side-switch';
import {
  countCommonEvents,
  findRefusal,
  getMatchState,
  type LocalLog,
  type RejectedLog,
  type RejectionCode,
} from './local-log';

const RETENTION_DAYS = 7;

export interface LogChange {
  log: LocalLog;
  rejectedLog?: RejectedLog;
}

/** Merges a download into the local log by comparing event ids. */
export function reconcileLog(local: LocalLog | undefined, download: MatchLog): LogChange {
  if (!local) return { log: adoptDownload(undefined, download) };

  const commonCount = countCommonEvents(local.events, download.events);
  if (commonCount === local.events.length) return { log: adoptDownload(local, download) };
  if (commonCount === download.events.length) {
    // The stored epoch stays: after a reset it is stale, which keeps these events out of the new log.
    return { log: { ...local, ...getServerFields(download), acknowledgedCount: commonCount } };
  }
  const { log, rejectedLog } = rejectLog(local, 'log_diverged');
  return { log: adoptDownload(log, download), rejectedLog };
}

/** Moves the events to a rejected log, whose id is the last event's so that a repeat is harmless. */
export function rejectLog(local: LocalLog, code: RejectionCode): LogChange {
  const logId = local.events.at(-1)?.id;
  if (!logId) return { log: local };
  return {
    log: {
      ...local,
      events: [],
      acknowledgedCount: 0,
      isAwaitingDownload: true,
      // An unseen rejection blocks taps, so it is the one that holds this device's own events.
      rejection: local.rejection ?? { code, logId },
    },
    rejectedLog: { id: logId, matchId: local.match.id, events: local.events },
  };
}

/** True when the match has been final for the retention period and no event is unacknowledged. */
export function isLogExpired(log: LocalLog): boolean {
  const { status, finalisedAt } = log.match.snapshot;
  return (
    status === 'final' &&
    moment().diff(finalisedAt, 'days') >= RETENTION_DAYS &&
    log.acknowledgedCount === log.events.length &&
    !log.isDiscarded
  );
}

/** True for a match that was stored ahead of time, has no event, and is not the user's to score. */
export function isLogUnused(log: LocalLog, userId: string): boolean {
  const refusal = findRefusal(log, userId);
  return log.events.length === 0 && refusal !== null && refusal !== 'teams_unknown';
}

function getServerFields({ match, isBoundElsewhere, isTournamentCancelled }: MatchLog) {
  return { match, isBoundElsewhere, isTournamentCancelled, isDiscarded: false };
}

function adoptDownload(local: LocalLog | undefined, download: MatchLog): LocalLog {
  const log: LocalLog = {
    rejection: null,
    areHalvesSwapped: false,
    answeredSideSwitch: null,
    ...local,
    ...getServerFields(download),
    scoringEpoch: download.match.snapshot.scoringEpoch,
    events: download.events,
    acknowledgedCount: download.events.length,
    isAwaitingDownload: false,
  };
  if (local?.events.length === download.events.length && !local.isAwaitingDownload) return log;

  // The changes of ends in events recorded elsewhere were answered there.
  const { rules, discipline } = download.match;
  const answeredSideSwitch = findLatestSideSwitch(rules, discipline, getMatchState(log));
  return { ...log, answeredSideSwitch };
}
