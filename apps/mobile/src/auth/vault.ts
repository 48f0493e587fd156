import * as SecureStore from 'expo-secure-store';
import type { SessionProof } from '@/api/account';

const KEY = 'refresh-token';
// Alerts are fetched while the phone is locked, and a backup must not carry the session to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export interface Vault {
  usesCookie: boolean;
  proof: () => Promise<SessionProof>;
  /** Without a token, forgets the one it has. */
  keep: (refreshToken?: string) => Promise<void>;
}

export const vault: Vault = {
  usesCookie: false,
  proof: async () => ({ refreshToken: (await SecureStore.getItemAsync(KEY, OPTIONS)) ?? '' }),
  keep: (token) => (token ? SecureStore.setItemAsync(KEY, token, OPTIONS) : SecureStore.deleteItemAsync(KEY, OPTIONS)),
};
