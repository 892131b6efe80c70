import type { ErrorCode, EventBatch, Match, MatchLog, MatchSnapshot, PointEvent } from '@/api';
import { getSetScores } from '@/scoring/rules/match-state';
import { replayEvents } from '@/scoring/rules/replay';
import { countSetsWon } from '@/scoring/rules/sets';

/** The database rows of one match. Treated as immutable, so keeping a reference is a backup. */
export interface MatchRecord {
  scorerId: string;
  boundDeviceId: string | null;
  scoringEpoch: number;
  matchVersion: number;
  events: PointEvent[];
  rejectedLogs: Record<string, PointEvent[]>;
  finalisedAt: string | null;
  isTournamentCancelled: boolean;
  isDiscarded: boolean;
}

const ERROR_STATUSES: Partial<Record<ErrorCode, number>> = {
  unauthorized: 401,
  match_not_found: 404,
  body_too_large: 413,
  invalid_event: 422,
  rejected_log_limit_reached: 422,
  rate_limited: 429,
  internal_error: 500,
};

export function createErrorResponse(code: ErrorCode): Response {
  return Response.json({ code, message: code }, { status: ERROR_STATUSES[code] ?? 409 });
}

/** The scoring endpoints for one match, in memory, following docs/sync-protocol.md. */
export class FakeScoringServer {
  record: MatchRecord;

  constructor(
    readonly match: Match,
    scorerId: string,
  ) {
    this.record = {
      scorerId,
      boundDeviceId: null,
      scoringEpoch: 1,
      matchVersion: 1,
      events: [],
      rejectedLogs: {},
      finalisedAt: null,
      isTournamentCancelled: false,
      isDiscarded: false,
    };
  }

  update(fields: Partial<MatchRecord>): void {
    this.record = { ...this.record, ...fields, matchVersion: this.record.matchVersion + 1 };
  }

  handOver(): void {
    this.update({ boundDeviceId: null, scoringEpoch: this.record.scoringEpoch + 1 });
  }

  assignScorer(scorerId: string): void {
    if (this.record.boundDeviceId && scorerId !== this.record.scorerId) this.handOver();
    this.update({ scorerId });
  }

  reset(): void {
    const { events, rejectedLogs, matchVersion } = this.record;
    this.update({
      events: [],
      rejectedLogs: { ...rejectedLogs, [`reset-${matchVersion}`]: events },
    });
    this.handOver();
  }

  finalise(): void {
    this.update({ finalisedAt: new Date().toISOString() });
  }

  async handleRequest(request: Request, userId: string | null): Promise<Response> {
    const body = request.method === 'GET' ? null : await request.clone().json();
    const { pathname, searchParams } = new URL(request.url);
    if (!userId) return createErrorResponse('unauthorized');

    if (pathname.endsWith('/me/scoring-assignments')) {
      const isAssigned = this.record.scorerId === userId && !this.record.isDiscarded;
      const log = this.getLog(searchParams.get('deviceId'));
      return Response.json(isAssigned && !this.isClosed() ? [log] : []);
    }
    if (this.record.isDiscarded || !pathname.includes(this.match.id)) {
      return createErrorResponse('match_not_found');
    }
    if (request.method === 'GET') return Response.json(this.getLog(searchParams.get('deviceId')));
    if (request.method === 'PUT') {
      const logId = pathname.slice(pathname.lastIndexOf('/') + 1);
      this.update({ rejectedLogs: { [logId]: body.events, ...this.record.rejectedLogs } });
      return Response.json({ logId });
    }
    const errorCode = this.appendEvents(userId, body);
    return errorCode ? createErrorResponse(errorCode) : Response.json(this.getSnapshot());
  }

  getSnapshot(): MatchSnapshot {
    const { events, scoringEpoch, matchVersion, finalisedAt } = this.record;
    const { state } = replayEvents(this.match.rules, events);
    const startedStatus = state.phase === 'match_over' ? 'awaiting_confirmation' : 'live';
    const openStatus = events.length > 0 ? startedStatus : 'scheduled';
    return {
      matchId: this.match.id,
      tournamentId: this.match.tournamentId,
      matchVersion,
      scoringEpoch,
      eventCount: events.length,
      status: finalisedAt ? 'final' : openStatus,
      setScores: getSetScores(state),
      setsWon: countSetsWon(this.match.rules, getSetScores(state)),
      finalisedAt: finalisedAt ?? undefined,
    };
  }

  private isClosed(): boolean {
    return this.record.finalisedAt !== null || this.record.isTournamentCancelled;
  }

  private getLog(deviceId: string | null): MatchLog {
    const { events, scorerId, boundDeviceId, isTournamentCancelled } = this.record;
    const scorer = { id: scorerId, displayName: 'Sam Scorer' };
    return {
      match: { ...this.match, scorer, snapshot: this.getSnapshot() },
      events,
      isBoundElsewhere: boundDeviceId !== null && boundDeviceId !== deviceId,
      isTournamentCancelled,
    };
  }

  private appendEvents(userId: string, batch: EventBatch): ErrorCode | null {
    const { events, scorerId, boundDeviceId, scoringEpoch } = this.record;
    if (batch.events.length > 500) return 'body_too_large';
    const knownIds = new Set(events.map((event) => event.id));
    const newEvents = batch.events.filter((event) => !knownIds.has(event.id));
    const firstSeq = newEvents[0]?.seq;
    if (firstSeq === undefined) return null;

    if (this.isClosed()) return 'match_closed';
    const isBoundElsewhere = boundDeviceId !== null && boundDeviceId !== batch.deviceId;
    if (userId !== scorerId || isBoundElsewhere || batch.scoringEpoch < scoringEpoch) {
      return 'another_scorer_active';
    }
    if (firstSeq > events.length + 1) return 'seq_gap';
    if (firstSeq <= events.length) return 'seq_conflict';

    const allEvents = [...events, ...newEvents];
    if (replayEvents(this.match.rules, allEvents).invalidSeq !== null) return 'invalid_event';
    this.update({ events: allEvents, boundDeviceId: batch.deviceId });
    return null;
  }
}
