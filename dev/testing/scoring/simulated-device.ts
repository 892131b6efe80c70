import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/api';
import type { KeyValueStorage } from '@/device';
import { createScoring, type Scoring } from '@/scoring/create-scoring';
import { getMatchState, getPendingCount } from '@/scoring/log/local-log';

import { parseEventType } from '../../cases/event-notation';
import { createMemoryStorage } from '../memory-storage';
import type { FakeScoringServer } from './fake-scoring-server';

/** Decides what becomes of a request. `deliver` runs it on the server, once per call. */
export type Network = (deliver: () => Promise<Response>, request: Request) => Promise<Response>;

export const workingNetwork: Network = (deliver) => deliver();

export const offlineNetwork: Network = () => Promise.reject(new TypeError('Network is down'));

export const responseLosingNetwork: Network = async (deliver) => {
  await deliver();
  throw new TypeError('Connection reset');
};

export function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Stops the calling code of a killed app, which neither continues nor retries. */
function suspendForever(): Promise<never> {
  return new Promise(() => undefined);
}

/** A phone that runs the real log store, sync engine and API client, and can be killed. */
export class SimulatedDevice {
  network: Network = workingNetwork;
  /** Runs before each write, to delay it or to fail it. */
  beforeWrite: (key: string) => Promise<void> = async () => undefined;
  readonly storedItems = new Map<string, string>();
  /** Every event that a finished write has ever held. */
  readonly storedEventIds = new Set<string>();
  scoring: Scoring;
  private processId = 0;

  constructor(
    private readonly server: FakeScoringServer,
    private userId: string | null,
  ) {
    this.scoring = this.startApp();
  }

  restart(): void {
    this.scoring = this.startApp();
  }

  setUser(userId: string | null): void {
    this.userId = userId;
    this.scoring.reconcileLogs();
  }

  getUserScoring() {
    if (!this.userId) throw new Error('No user is signed in');
    return this.scoring.getUserScoring(this.userId);
  }

  isSignedIn(): boolean {
    return this.userId !== null;
  }

  getState() {
    return this.getUserScoring().store.getState();
  }

  getLog() {
    const log = this.getState().logs[this.server.match.id];
    if (!log) throw new Error(`No log is stored for match ${this.server.match.id}`);
    return log;
  }

  getScore() {
    return getMatchState(this.getLog()).currentSet;
  }

  getPendingCount(): number {
    return Object.values(this.getState().logs).reduce((sum, log) => sum + getPendingCount(log), 0);
  }

  tap(notation: string): void {
    for (const letter of notation) {
      this.getUserScoring().appendEvent(this.server.match.id, parseEventType(letter));
    }
  }

  private startApp(): Scoring {
    const processId = ++this.processId;
    const isKilled = () => processId !== this.processId;
    const getUserId = () => (isKilled() ? null : this.userId);
    const api = createApiClient({
      baseUrl: 'https://api.example',
      fetch: (request, { signal }) => this.sendRequest(request, signal),
      getToken: getUserId,
      handleUnauthorized: () => this.setUser(null),
    });
    const storage = this.createStorage(isKilled);
    const onSnapshot = () => undefined;
    const scoring = createScoring({ api, storage, createId: randomUUID, getUserId, onSnapshot });
    scoring.reconcileLogs();
    return scoring;
  }

  private sendRequest(request: Request, signal: AbortSignal): Promise<Response> {
    const userId = request.headers.get('Authorization')?.replace('Bearer ', '') ?? null;
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('Request aborted')));
      this.network(() => this.server.handleRequest(request, userId), request).then(resolve, reject);
    });
  }

  private createStorage(isKilled: () => boolean): KeyValueStorage {
    const storage = createMemoryStorage(this.storedItems);
    return {
      ...storage,
      setItem: async (key, text) => {
        if (!isKilled()) await this.beforeWrite(key);
        if (isKilled()) return suspendForever();
        for (const [, eventId = ''] of text.matchAll(/"id":"([^"]+)","seq"/g)) {
          this.storedEventIds.add(eventId);
        }
        return storage.setItem(key, text);
      },
      removeItem: (key) => (isKilled() ? suspendForever() : storage.removeItem(key)),
    };
  }
}
