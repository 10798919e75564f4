import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

const hydrations: (Promise<void> | void)[] = [];
const resetFunctions: (() => void)[] = [];

function hasSameType(value: unknown, initialValue: unknown): boolean {
  if (initialValue === null) return true;
  return (
    value !== null &&
    typeof value === typeof initialValue &&
    Array.isArray(value) === Array.isArray(initialValue)
  );
}

/** Keeps the stored fields that have the expected type, so that damaged storage cannot stop the app. */
function mergeStoredState<State extends object>(storedState: unknown, currentState: State): State {
  const validEntries = Object.entries(storedState ?? {}).filter(([key, value]) =>
    hasSameType(value, currentState[key as keyof State]),
  );
  return { ...currentState, ...Object.fromEntries(validEntries) };
}

/** Creates a store of plain data that is kept on the device under `loadcall.<name>`. */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
  storage: StateStorage = AsyncStorage,
): UseBoundStore<StoreApi<State>> {
  const storageKey = `loadcall.${name}`;
  const store = create<State>()(
    persist(() => initialState, {
      name: storageKey,
      version: 1,
      storage: createJSONStorage(() => storage),
      merge: mergeStoredState,
      skipHydration: true,
    }),
  );
  hydrations.push(store.persist.rehydrate());
  if (Platform.OS === 'web') {
    // Browser tabs share one storage, and would otherwise overwrite each other's changes.
    window.addEventListener('storage', ({ key }) => {
      if (key === storageKey) void store.persist.rehydrate();
    });
  }
  resetFunctions.push(() => store.setState(initialState, true));
  return store;
}

export async function waitForPersistedStores(): Promise<void> {
  await Promise.all(hydrations);
}

export function resetPersistedStores(): void {
  for (const resetStore of resetFunctions) resetStore();
}
