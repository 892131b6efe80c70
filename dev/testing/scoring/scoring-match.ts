import type { Match } from '@/api';

import { buildMatch } from '../builders';
import { INDOOR_RULES } from '../../cases/event-notation';
import { FakeScoringServer } from './fake-scoring-server';
import { SimulatedDevice } from './simulated-device';

export const SCORER_ID = 'scorer';

export function createScoringServer(overrides: Partial<Match> = {}, scorerId = SCORER_ID) {
  const match = buildMatch({ discipline: 'indoor6', rules: INDOOR_RULES, ...overrides });
  return new FakeScoringServer(match, scorerId);
}

/** Advances Jest's fake timers past the longest request timeout and backoff delay. */
export async function advanceUntilIdle(): Promise<void> {
  await jest.advanceTimersByTimeAsync(60_000);
}

/** Returns a phone that has started and stored its assignment. */
export async function startDevice(server: FakeScoringServer, userId = SCORER_ID) {
  const device = new SimulatedDevice(server, userId);
  await advanceUntilIdle();
  return device;
}

/** Returns a server and its scorer's phone, on which `notation` was tapped and synced. */
export async function startMatch(notation = '') {
  const server = createScoringServer();
  const device = await startDevice(server);
  device.tap(notation);
  await advanceUntilIdle();
  return { server, device };
}
