import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { getServices } from '../services';
import { showToast } from './toast';

const STORE_NAMES = ['cache', 'writeQueue', 'unsentText'] as const;

type StoreName = (typeof STORE_NAMES)[number];
type Store<State> = UseBoundStore<StoreApi<State>>;

interface PersistenceOptions<State> {
  name: StoreName;
  version: number;
  partialize?: (state: State) => State;
}

const resetCallbacks: (() => void)[] = [];
const rehydrateCallbacks: (() => Promise<void> | void)[] = [];
let currentOwnerId: string | null = null;

function getStorageKey(ownerId: string, name: string): string {
  return `unsaid.owner.${ownerId}.${name}`;
}

export function reportStorageError(error: unknown): void {
  getServices().crashReporter.recordError(error);
  showToast({ message: 'We couldn’t save to this phone. Check that it has free space.' });
}

function reportHydrationError(_state: unknown, error: unknown): void {
  if (error) {
    getServices().crashReporter.recordError(error);
  }
}

/** Scopes each key to the current owner, and stores nothing while there is none. */
const ownerStorage: StateStorage = {
  getItem: (name) => currentOwnerId && AsyncStorage.getItem(getStorageKey(currentOwnerId, name)),
  setItem: (name, value) =>
    currentOwnerId &&
    AsyncStorage.setItem(getStorageKey(currentOwnerId, name), value).catch(reportStorageError),
  removeItem: (name) =>
    currentOwnerId && AsyncStorage.removeItem(getStorageKey(currentOwnerId, name)),
};

/** Creates an in-memory store that is reset when the session ends. */
export function createOwnerStore<State>(initialState: State): Store<State> {
  const store = create<State>(() => initialState);
  resetCallbacks.push(() => store.setState(initialState, true));
  return store;
}

/** Like `createOwnerStore`, and also persisted under the signed-in owner's id. */
export function createPersistedOwnerStore<State>(
  initialState: State,
  options: PersistenceOptions<State>,
): Store<State> {
  const storage = createJSONStorage<State>(() => ownerStorage);
  const store = create<State>()(
    persist(() => initialState, {
      ...options,
      storage,
      skipHydration: true,
      onRehydrateStorage: () => reportHydrationError,
    }),
  );
  resetCallbacks.push(() => store.setState(initialState, true));
  rehydrateCallbacks.push(store.persist.rehydrate);
  return store;
}

export async function openOwnerStores(ownerId: string): Promise<void> {
  closeOwnerStores();
  currentOwnerId = ownerId;
  await Promise.all(rehydrateCallbacks.map((rehydrate) => rehydrate()));
}

/** Resets every owner store in memory. Persisted state is unchanged. */
export function closeOwnerStores(): void {
  currentOwnerId = null;
  resetCallbacks.forEach((reset) => reset());
}

export async function deletePersistedStores(
  ownerId: string,
  names: readonly StoreName[] = STORE_NAMES,
): Promise<void> {
  await AsyncStorage.removeMany(names.map((name) => getStorageKey(ownerId, name)));
}
