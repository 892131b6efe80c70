import {
  ApiError,
  NetworkError,
  unwrap,
  type ApiClient,
  type MatchLog,
  type MatchSnapshot,
  type PointEvent,
} from '@/api';

import type { RejectedLog } from '../log/local-log';

const RETRYABLE_STATUSES = [401, 429];

/** True when our server refused the request and would refuse it again. */
export function isPermanentError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && error.status < 500 && !RETRYABLE_STATUSES.includes(error.status)
  );
}

/** A captive portal can answer 200 with JSON of its own, which must not count as a success. */
function assertFromServer(isExpectedBody: boolean): void {
  if (!isExpectedBody) throw new NetworkError('Response body did not come from the API');
}

export type ScoringRequests = ReturnType<typeof createScoringRequests>;

export function createScoringRequests(api: ApiClient, deviceId: string) {
  return {
    async postEvents(
      matchId: string,
      scoringEpoch: number,
      events: PointEvent[],
    ): Promise<MatchSnapshot> {
      const snapshot = await unwrap(
        api.POST('/matches/{matchId}/events', {
          params: { path: { matchId } },
          body: { deviceId, scoringEpoch, events },
        }),
      );
      assertFromServer(snapshot.matchId === matchId);
      return snapshot;
    },

    async getLog(matchId: string): Promise<MatchLog> {
      const params = { path: { matchId }, query: { deviceId } };
      const download = await unwrap(api.GET('/matches/{matchId}/events', { params }));
      assertFromServer(Array.isArray(download.events));
      return download;
    },

    async listAssignments(): Promise<MatchLog[]> {
      const params = { query: { deviceId } };
      const downloads = await unwrap(api.GET('/me/scoring-assignments', { params }));
      assertFromServer(Array.isArray(downloads));
      return downloads;
    },

    async putRejectedLog({ id: logId, matchId, events }: RejectedLog): Promise<void> {
      const receipt = await unwrap(
        api.PUT('/matches/{matchId}/rejected-logs/{logId}', {
          params: { path: { matchId, logId } },
          body: { events },
        }),
      );
      assertFromServer(receipt.logId === logId);
    },
  };
}
