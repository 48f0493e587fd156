import { createMMKV, type MMKV } from 'react-native-mmkv';
import type { StateStorage } from 'zustand/middleware';

/** Choices that outlive a sign-out: the language, the last search, the device's id. */
export const preferences = createMMKV({ id: 'preferences' });

/** Copies of what the server holds. Losing them loses nothing. */
export const cache = createMMKV({ id: 'cache' });

/** A store in the shape that zustand's and TanStack Query's persisters take. */
export function asItemStorage(store: MMKV): StateStorage<void> & { getItem: (key: string) => string | null } {
  return {
    getItem: (key) => store.getString(key) ?? null,
    setItem: (key, value) => store.set(key, value),
    removeItem: (key) => void store.remove(key),
  };
}
