const NAME = 'saved-details';
const address = (key: string): string => `/${NAME}/${key}`;

/**
 * Local storage is too small for the whole text of every saved listing. Over plain HTTP a browser has no cache
 * storage and these reject, but there the website cannot start offline either.
 */
export const detailStore = {
  read: async (key: string): Promise<string | undefined> =>
    (await caches.match(address(key), { cacheName: NAME }))?.text(),
  write: async (key: string, text: string): Promise<void> =>
    (await caches.open(NAME)).put(address(key), new Response(text)),
  remove: async (key: string): Promise<void> => void (await (await caches.open(NAME)).delete(address(key))),
  clear: async (): Promise<void> => void (await caches.delete(NAME)),
};
