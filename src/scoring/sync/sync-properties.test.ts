import fc from 'fast-check';

import { createErrorResponse } from '@dev/testing/scoring/fake-scoring-server';
import {
  advanceUntilIdle,
  createScoringServer,
  startDevice,
} from '@dev/testing/scoring/scoring-match';
import {
  offlineNetwork,
  responseLosingNetwork,
  sleep,
  workingNetwork,
  type Network,
  type SimulatedDevice,
} from '@dev/testing/scoring/simulated-device';

const SEED = 20270612;
const RUN_COUNT = 200;
const USER_IDS = ['ana', 'ben'] as const;

const NETWORKS = {
  working: workingNetwork,
  requestLost: offlineNetwork,
  responseLost: responseLosingNetwork,
  duplicated: (deliver) => {
    void sleep(3_000).then(deliver);
    return deliver();
  },
  deliveredAfterTimeout: (deliver) => sleep(20_000).then(deliver),
  responseDelayed: (deliver) => deliver().then((response) => sleep(2_000).then(() => response)),
  captivePortal: async () => Response.json({ captive: true }),
  serverError: async () => createErrorResponse('internal_error'),
} satisfies Record<string, Network>;

const WRITES = {
  immediate: async () => undefined,
  delayed: () => sleep(800),
  failing: () => Promise.reject(new Error('Disk is full')),
};

/** A short best of 3, so that random taps reach set ends and the end of the match. */
async function createSimulation() {
  const rules = {
    bestOf: 3,
    setPoints: 5,
    decidingSetPoints: 5,
    timeoutsPerSet: 1,
    timeoutSeconds: 30,
  } as const;
  const server = createScoringServer({ rules }, 'ana');
  const devices = [await startDevice(server, 'ana'), await startDevice(server, 'ana')] as const;
  return { server, devices, backup: server.record, idsBeforeReset: new Set<string>() };
}

type Simulation = Awaited<ReturnType<typeof createSimulation>>;

interface Step {
  run(simulation: Simulation): unknown;
  toString(): string;
}

function createStep(name: string, run: Step['run']): Step {
  return { run, toString: () => name };
}

function createDeviceSteps(deviceIndex: 0 | 1): Step[] {
  const createDeviceStep = (name: string, run: (device: SimulatedDevice) => void) =>
    createStep(`device ${deviceIndex}: ${name}`, ({ devices }) => run(devices[deviceIndex]));
  return [
    ...['H', 'A', 'HA', 'HHH', 'AAA', 'U', 'EH', 'EA', 'h', 's'].map((notation) =>
      createDeviceStep(`tap ${notation}`, (device) => tapIfAllowed(device, notation)),
    ),
    ...Object.entries(NETWORKS).map(([name, network]) =>
      createDeviceStep(`network ${name}`, (device) => (device.network = network)),
    ),
    ...Object.entries(WRITES).map(([name, write]) =>
      createDeviceStep(`writes ${name}`, (device) => (device.beforeWrite = write)),
    ),
    ...[null, 'ana', ...USER_IDS].map((userId) =>
      createDeviceStep(`user ${userId}`, (device) => device.setUser(userId)),
    ),
    createDeviceStep('restart', (device) => device.restart()),
    createDeviceStep('foreground', (device) => device.scoring.reconcileLogs()),
  ];
}

function tapIfAllowed(device: SimulatedDevice, notation: string) {
  if (!device.isSignedIn()) return;
  Object.keys(device.getState().logs).forEach(device.getUserScoring().dismissRejection);
  device.tap(notation);
}

const WAIT_STEPS = [0, 100, 1_000, 5_000].map((durationMs) =>
  createStep(`wait ${durationMs} ms`, () => jest.advanceTimersByTimeAsync(durationMs)),
);

const ORGANIZER_STEPS = [
  createStep('hand over', ({ server }) => server.handOver()),
  createStep('close', ({ server }) => server.finalise()),
  createStep('reset', ({ server, devices, idsBeforeReset }) => {
    server.reset();
    getStoredEventIds(devices).forEach((id) => idsBeforeReset.add(id));
  }),
  ...USER_IDS.map((id) => createStep(`assign ${id}`, ({ server }) => server.assignScorer(id))),
];

const BACKUP_STEPS = [
  createStep('back up', (simulation) => (simulation.backup = simulation.server.record)),
  createStep('restore', ({ server, backup }) => (server.record = backup)),
];

const FIRST_DEVICE_STEPS = createDeviceSteps(0);
const ALL_DEVICE_STEPS = [...FIRST_DEVICE_STEPS, ...createDeviceSteps(1)];

function getStoredEventIds(devices: readonly SimulatedDevice[]): string[] {
  return devices.flatMap((device) => [...device.storedEventIds]);
}

/** Ends every fault and lets each user's logs sync on each device. Returns the pending counts. */
async function recoverDevices({ devices }: Simulation): Promise<number[]> {
  const pendingCounts = [];
  for (const device of devices) {
    device.network = workingNetwork;
    device.beforeWrite = WRITES.immediate;
    await advanceUntilIdle();
    for (const userId of USER_IDS) {
      device.setUser(userId);
      await advanceUntilIdle();
      pendingCounts.push(device.getPendingCount());
    }
  }
  return pendingCounts;
}

async function assertAfterRandomSteps(
  deviceSteps: Step[],
  serverSteps: Step[],
  assertOutcome: (simulation: Simulation) => void,
) {
  const step = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...deviceSteps) },
    { weight: 3, arbitrary: fc.constantFrom(...WAIT_STEPS) },
    { weight: 1, arbitrary: fc.constantFrom(...serverSteps) },
  );
  const steps = fc.array(step, { maxLength: 100, size: 'max' });
  const property = fc.asyncProperty(steps, async (generatedSteps) => {
    jest.clearAllTimers();
    const simulation = await createSimulation();
    for (const { run } of generatedSteps) await run(simulation);
    expect(await recoverDevices(simulation)).toEqual([0, 0, 0, 0]);
    assertOutcome(simulation);
  });
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('every stored event ends accepted once or in a rejected log on the server', async () => {
  const serverSteps = [...ORGANIZER_STEPS, ...BACKUP_STEPS];
  await assertAfterRandomSteps(ALL_DEVICE_STEPS, serverSteps, ({ server, devices }) => {
    const { events, rejectedLogs } = server.record;
    const heldIds = new Set([events, ...Object.values(rejectedLogs)].flat().map(({ id }) => id));

    expect(getStoredEventIds(devices).filter((id) => !heldIds.has(id))).toEqual([]);
    expect(new Set(events.map(({ id }) => id)).size).toBe(events.length);
  });
});

test('with one device and no organizer action, every stored event is accepted in order', async () => {
  await assertAfterRandomSteps(FIRST_DEVICE_STEPS, BACKUP_STEPS, ({ server, devices }) => {
    expect(server.record.events.map(({ id }) => id)).toEqual([...devices[0].storedEventIds]);
    expect(server.record.rejectedLogs).toEqual({});
  });
});

test('no event from before a reset is accepted after it', async () => {
  await assertAfterRandomSteps(ALL_DEVICE_STEPS, ORGANIZER_STEPS, ({ server, idsBeforeReset }) => {
    expect(server.record.events.filter(({ id }) => idsBeforeReset.has(id))).toEqual([]);
  });
});
