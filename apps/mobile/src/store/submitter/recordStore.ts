import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getServices } from '../../services';
import { reportStorageError } from '../ownerStores';
import type { LoadStatus } from '../refresh';

interface StoredRecord {
  version: number;
  value: unknown;
}

/** The values of every record store, by storage key. */
type Records = ReadonlyMap<string, unknown>;

/** Writes change the state at once, and resolve to whether the change was also persisted. */
interface RecordStore<Value> {
  useRecord(id: string): Value | undefined;
  useRecords(): readonly Value[];
  getRecord(id: string): Value | undefined;
  getRecords(): Value[];
  saveRecord(id: string, value: Value): Promise<boolean>;
  deleteRecord(id: string): Promise<boolean>;
}

/** Bounds a draft, in UTF-16 units, so that an oversized paste cannot make its record unreadable. */
export const MAX_STORED_TEXT_LENGTH = 100_000;

const KEY_PREFIX = 'unsaid.submitter.';

const useRecordMap = create<Records>(() => new Map());
export const useRecordStoresStatus = create<LoadStatus>(() => 'loading');

/** Reads every record store from the device. Never rejects: see `useRecordStoresStatus`. */
export async function loadRecordStores(): Promise<void> {
  useRecordStoresStatus.setState('loading');
  try {
    useRecordMap.setState(await readRecords(), true);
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
  const keyPrefix = `${KEY_PREFIX}${name}.`;

  function selectValue(records: Records, id: string): Value | undefined {
    return records.get(keyPrefix + id) as Value | undefined;
  }

  function selectValues(records: Records): Value[] {
    return [...records]
      .filter(([key]) => key.startsWith(keyPrefix))
      .map(([, value]) => value as Value);
  }

  return {
    useRecord: (id) => useRecordMap((records) => selectValue(records, id)),
    useRecords: () => useRecordMap(useShallow(selectValues)),
    getRecord: (id) => selectValue(useRecordMap.getState(), id),
    getRecords: () => selectValues(useRecordMap.getState()),
    saveRecord(id, value) {
      updateRecords((records) => records.set(keyPrefix + id, value));
      const record: StoredRecord = { version, value };
      return settleWrite(AsyncStorage.setItem(keyPrefix + id, JSON.stringify(record)));
    },
    deleteRecord(id) {
      updateRecords((records) => records.delete(keyPrefix + id));
      return settleWrite(AsyncStorage.removeItem(keyPrefix + id));
    },
  };
}

function updateRecords(mutate: (records: Map<string, unknown>) => void): void {
  if (useRecordStoresStatus.getState() !== 'ready') {
    throw new Error('A record was written before loadRecordStores() succeeded.');
  }
  const records = new Map(useRecordMap.getState());
  mutate(records);
  useRecordMap.setState(records, true);
}

async function readRecords(): Promise<Records> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const records = new Map<string, unknown>();
  for (const [key, json] of Object.entries(await AsyncStorage.getMany(keys))) {
    try {
      const record: StoredRecord = JSON.parse(json ?? '');
      records.set(key, record.value);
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
