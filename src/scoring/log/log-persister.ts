import type { KeyValueStorage } from '@/device';

import { createRetryLoop, type Task } from '../retry-loop';
import { countCommonEvents, type LocalLog } from './local-log';
import type { LogStore } from './log-store';
import {
  getLogKey,
  listRecords,
  loadDeviceId,
  loadPersistentState,
  serializeRecord,
  type StoredRecord,
} from './stored-format';

interface LogPersisterOptions {
  userId: string;
  store: LogStore;
  storage: KeyValueStorage;
  createId(): string;
  onLoaded(): void;
  onEventsStored(): void;
}

export interface LogPersister {
  /** Returns null until the store is loaded. */
  getDeviceId(): string | null;
  /** Returns how many leading events of `log` would survive a crash. */
  countStoredEvents(log: LocalLog): number;
  stop(): void;
}

/** Loads `store`, then writes each change to storage, one key at a time, retrying failures. */
export function createLogPersister(options: LogPersisterOptions): LogPersister {
  const { userId, store, storage } = options;
  let deviceId: string | null = null;
  let storedRecords = new Map<string, StoredRecord>();

  async function loadStore() {
    const loadedDeviceId = await loadDeviceId(storage, options.createId);
    const state = await loadPersistentState(storage, userId);
    deviceId = loadedDeviceId;
    storedRecords = listRecords(userId, state);
    store.setState({ ...state, isLoaded: true });
    options.onLoaded();
  }

  async function writeRecord(key: string, record: StoredRecord) {
    await storage.setItem(key, serializeRecord(record));
    const hasNewEvents =
      record.kind === 'log' && countStoredEvents(record.value) < record.value.events.length;
    storedRecords.set(key, record);
    if (hasNewEvents) options.onEventsStored();
  }

  async function removeRecord(key: string) {
    await storage.removeItem(key);
    storedRecords.delete(key);
  }

  function selectOperation(): Task | null {
    if (!store.getState().isLoaded) return loadStore;
    const records = listRecords(userId, store.getState());
    for (const [key, record] of records) {
      if (storedRecords.get(key)?.value !== record.value) return () => writeRecord(key, record);
    }
    const removedKey = [...storedRecords.keys()].find((key) => !records.has(key));
    return removedKey ? () => removeRecord(removedKey) : null;
  }

  async function runOperation(operation: Task) {
    try {
      await operation();
    } catch (error) {
      store.setState({ hasStorageError: true });
      throw error;
    }
  }

  function countStoredEvents(log: LocalLog): number {
    const record = storedRecords.get(getLogKey(userId, log.match.id));
    return record?.kind === 'log' ? countCommonEvents(record.value.events, log.events) : 0;
  }

  const loop = createRetryLoop(() => {
    const operation = selectOperation();
    if (operation) return () => runOperation(operation);
    if (store.getState().hasStorageError) store.setState({ hasStorageError: false });
    return null;
  });
  store.subscribe(loop.wake);
  loop.wake();

  return { getDeviceId: () => deviceId, countStoredEvents, stop: loop.stop };
}
