import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { getServices } from '../../services';
import { reportStorageError } from '../ownerStores';
import type { LoadStatus } from '../refresh';

interface StoredRecord<Value> {
  version: number;
  value: Value;
}

/** Writes change the state at once, and resolve to whether the change was also persisted. */
interface RecordStore<Value> {
  useRecord(id: string): Value | undefined;
  useRecords(): Value[];
  getRecord(id: string): Value | undefined;
  getRecords(): Value[];
  saveRecord(id: string, value: Value): Promise<boolean>;
  deleteRecord(id: string): Promise<boolean>;
}

/** Bounds a draft, in UTF-16 units, so that a huge paste cannot make its record unreadable. */
export const MAX_STORED_TEXT_LENGTH = 100_000;

const loadCallbacks: (() => Promise<void>)[] = [];

export const useRecordStoresStatus = create<LoadStatus>(() => 'loading');

/** Reads every record store from the device. Never rejects: see `useRecordStoresStatus`. */
export async function loadRecordStores(): Promise<void> {
  useRecordStoresStatus.setState('loading');
  try {
    await Promise.all(loadCallbacks.map((loadRecords) => loadRecords()));
    useRecordStoresStatus.setState('ready');
  } catch (error) {
    getServices().crashReporter.recordError(error);
    useRecordStoresStatus.setState('error');
  }
}

/**
 * Creates a store that belongs to the phone, not to an account. Each record has its own storage
 * key, so the number of records is not bounded by Android's 2 MB limit on a value.
 */
export function createRecordStore<Value>(name: string, version: number): RecordStore<Value> {
  const keyPrefix = `unsaid.submitter.${name}.`;
  const useStore = create<ReadonlyMap<string, Value>>(() => new Map());
  loadCallbacks.push(async () => useStore.setState(await readRecords<Value>(keyPrefix), true));

  function updateRecords(mutate: (records: Map<string, Value>) => void): void {
    if (useRecordStoresStatus.getState() !== 'ready') {
      throw new Error(`Record store "${name}" was written before loadRecordStores() succeeded.`);
    }
    const records = new Map(useStore.getState());
    mutate(records);
    useStore.setState(records, true);
  }

  return {
    useRecord: (id) => useStore((records) => records.get(id)),
    useRecords: () => [...useStore().values()],
    getRecord: (id) => useStore.getState().get(id),
    getRecords: () => [...useStore.getState().values()],
    saveRecord(id, value) {
      updateRecords((records) => records.set(id, value));
      const record: StoredRecord<Value> = { version, value };
      return settleWrite(AsyncStorage.setItem(keyPrefix + id, JSON.stringify(record)));
    },
    deleteRecord(id) {
      updateRecords((records) => records.delete(id));
      return settleWrite(AsyncStorage.removeItem(keyPrefix + id));
    },
  };
}

async function readRecords<Value>(keyPrefix: string): Promise<Map<string, Value>> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const records = new Map<string, Value>();
  for (const [key, json] of Object.entries(await AsyncStorage.getMany(keys))) {
    try {
      const record: StoredRecord<Value> = JSON.parse(json ?? '');
      records.set(key.slice(keyPrefix.length), record.value);
    } catch (error) {
      // One corrupt record must not make the others unavailable.
      getServices().crashReporter.recordError(error);
    }
  }
  return records;
}

async function settleWrite(write: Promise<void>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    reportStorageError(error);
    return false;
  }
}
