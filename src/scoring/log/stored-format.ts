import type { KeyValueStorage } from '@/device';

import type { LocalLog, RejectedLog } from './local-log';
import type { PersistentState } from './log-store';

/** Increase this, and convert older records in `parseRecord`, when a stored type changes. */
const FORMAT_VERSION = 1;

const DEVICE_ID_KEY = 'scoring:device-id';

export type StoredRecord =
  | { kind: 'rejected-log'; value: RejectedLog }
  | { kind: 'log'; value: LocalLog }
  | { kind: 'open-match'; value: string };

function getKeyPrefix(userId: string): string {
  return `scoring:user:${userId}:`;
}

export function getLogKey(userId: string, matchId: string): string {
  return `${getKeyPrefix(userId)}log:${matchId}`;
}

/**
 * Returns the records of `state` by key, in write order. Rejected logs come first, so that a crash
 * between two writes cannot clear a log whose events are stored nowhere else.
 */
export function listRecords(userId: string, state: PersistentState): Map<string, StoredRecord> {
  const prefix = getKeyPrefix(userId);
  const records = new Map<string, StoredRecord>();
  for (const value of Object.values(state.rejectedLogs)) {
    records.set(`${prefix}rejected-log:${value.id}`, { kind: 'rejected-log', value });
  }
  for (const value of Object.values(state.logs)) {
    records.set(getLogKey(userId, value.match.id), { kind: 'log', value });
  }
  if (state.openMatchId) {
    records.set(`${prefix}open-match`, { kind: 'open-match', value: state.openMatchId });
  }
  return records;
}

export function serializeRecord(record: StoredRecord): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...record });
}

function parseRecord(text: string): StoredRecord | null {
  try {
    const { version, ...record } = JSON.parse(text);
    return version === FORMAT_VERSION ? record : null;
  } catch {
    return null;
  }
}

export async function loadPersistentState(
  storage: KeyValueStorage,
  userId: string,
): Promise<PersistentState> {
  const state: PersistentState = { logs: {}, rejectedLogs: {}, openMatchId: null };
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(userId)));
  for (const record of await Promise.all(keys.map((key) => loadRecord(storage, key)))) {
    if (record?.kind === 'log') state.logs[record.value.match.id] = record.value;
    if (record?.kind === 'rejected-log') state.rejectedLogs[record.value.id] = record.value;
    if (record?.kind === 'open-match') state.openMatchId = record.value;
  }
  return state;
}

/** Copies an unreadable record aside, because a download would otherwise overwrite it. */
async function loadRecord(storage: KeyValueStorage, key: string): Promise<StoredRecord | null> {
  const text = await storage.getItem(key);
  if (text === null) return null;
  const record = parseRecord(text);
  if (!record) await storage.setItem(`unreadable:${key}`, text);
  return record;
}

/** The id is stored beside the logs, not in the keychain, so a reinstall is a new device. */
export async function loadDeviceId(
  storage: KeyValueStorage,
  createId: () => string,
): Promise<string> {
  const storedId = await storage.getItem(DEVICE_ID_KEY);
  if (storedId) return storedId;
  const deviceId = createId();
  await storage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
