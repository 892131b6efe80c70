import type { ErrorCode, Match, PointEvent } from '@/api';

import { replayEvents } from '../rules/replay';
import type { SideSwitch } from '../rules/side-switch';
import type { MatchState } from '../rules/types';

/** The server's refusal code, or `log_diverged` when a download contradicts the local log. */
export type RejectionCode = ErrorCode | 'log_diverged';

/** Everything that the device needs to score one match without a connection. */
export interface LocalLog {
  /** As last received. Its snapshot does not include unacknowledged events. */
  match: Match;
  isBoundElsewhere: boolean;
  isTournamentCancelled: boolean;
  /** The server answered `match_not_found`. */
  isDiscarded: boolean;
  /** Replaced only by a download that holds every local event, so old events keep the old epoch. */
  scoringEpoch: number;
  events: PointEvent[];
  acknowledgedCount: number;
  /** True from a rejection until the next download: `events` is empty, the server's log is not. */
  isAwaitingDownload: boolean;
  /** Set from a rejection until the scorer has seen it. */
  rejection: { code: RejectionCode; logId: string } | null;
  areHalvesSwapped: boolean;
  answeredSideSwitch: SideSwitch | null;
}

export interface RejectedLog {
  id: string;
  matchId: string;
  events: PointEvent[];
}

export type Refusal =
  | 'match_discarded'
  | 'tournament_cancelled'
  | 'match_closed'
  | 'another_scorer_active'
  | 'not_scorer'
  | 'teams_unknown'
  | 'epoch_stale'
  | 'log_rejected';

/** Returns why `userId` cannot score this match on this device, or null when they can. */
export function findRefusal(log: LocalLog, userId: string): Refusal | null {
  const { snapshot, scorer, homeTeam, awayTeam } = log.match;
  if (log.isDiscarded) return 'match_discarded';
  if (log.isTournamentCancelled) return 'tournament_cancelled';
  if (snapshot.status === 'disputed' || snapshot.status === 'final') return 'match_closed';
  if (log.isBoundElsewhere || (scorer && scorer.id !== userId)) return 'another_scorer_active';
  if (!scorer) return 'not_scorer';
  if (!homeTeam || !awayTeam) return 'teams_unknown';
  if (log.isAwaitingDownload) return getRejectionRefusal(log.rejection?.code);
  if (!log.rejection) return null;
  return log.rejection.code === 'another_scorer_active' ? 'epoch_stale' : 'log_rejected';
}

function getRejectionRefusal(code: RejectionCode | undefined): Refusal {
  return code === 'another_scorer_active' || code === 'match_closed' ? code : 'log_rejected';
}

export function getMatchState(log: LocalLog): MatchState {
  return replayEvents(log.match.rules, log.events).state;
}

export function isScorable(log: LocalLog, userId: string): boolean {
  return findRefusal(log, userId) === null && getMatchState(log).phase !== 'match_over';
}

export function getPendingCount(log: LocalLog): number {
  return log.isDiscarded ? 0 : log.events.length - log.acknowledgedCount;
}

export function isResultUnsent(log: LocalLog): boolean {
  return getPendingCount(log) > 0 && getMatchState(log).phase === 'match_over';
}

export function countCommonEvents(
  first: readonly PointEvent[],
  second: readonly PointEvent[],
): number {
  const differingIndex = first.findIndex((event, index) => event.id !== second[index]?.id);
  return differingIndex === -1 ? first.length : differingIndex;
}
