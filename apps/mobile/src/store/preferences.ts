import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'system' | 'light' | 'dark';

interface Preferences {
  appearance: Appearance;
  crashReportsEnabled: boolean;
}

/** Settings that belong to the phone, not to an account. */
export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ appearance: 'system', crashReportsEnabled: true }), {
    name: 'unsaid.preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
