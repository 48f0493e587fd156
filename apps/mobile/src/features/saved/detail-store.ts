import { createMMKV } from 'react-native-mmkv';

const storage = createMMKV({ id: 'saved-details' });

/** Room for the whole text of every saved listing. */
export const detailStore = {
  read: async (key: string): Promise<string | undefined> => storage.getString(key),
  write: async (key: string, text: string): Promise<void> => storage.set(key, text),
  remove: async (key: string): Promise<void> => void storage.remove(key),
  clear: async (): Promise<void> => storage.clearAll(),
};
