import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface StoreDefinition<State> {
  /** Part of the storage key, so it never changes. */
  name: string;
  /** Increase it, and add migrate, when the shape of a released state changes. */
  version: number;
  initialState: State;
  migrate?: (storedState: unknown, storedVersion: number) => State;
}

export interface PersistedStore<State> extends StoreApi<State> {
  /** Reads the stored state. It must resolve before the first write, which would replace it. */
  loadState(): Promise<void>;
  /** Like setState, but resolves when the state is on disk and rejects if the write fails. */
  saveState(update: Partial<State> | ((state: State) => Partial<State>)): Promise<void>;
}

/** Returns a store that AsyncStorage persists. owner is a user id, or "device". */
export function createPersistedStore<State>(
  owner: string,
  { name, version, initialState, migrate }: StoreDefinition<State>,
): PersistedStore<State> {
  let loadError: unknown;
  const store = createStore<State>()(
    persist(() => initialState, {
      name: `bandstep:${owner}:${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      version,
      migrate,
      skipHydration: true,
      onRehydrateStorage: () => (_state, error) => {
        loadError = error;
      },
    }),
  );

  return {
    ...store,
    async loadState() {
      await store.persist.rehydrate();
      if (loadError) throw loadError;
    },
    async saveState(update) {
      await store.setState(update);
    },
  };
}
