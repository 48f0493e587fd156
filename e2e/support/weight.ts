import { gzipSync } from 'node:zlib';

/** The files that a page has fetched so far, with their size on the wire. */
export async function loadedFiles(page, pattern) {
  const files = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name, encodedBodySize }) => ({ name, bytes: encodedBodySize })),
  );
  return files.filter(({ name }) => pattern.test(name));
}

export const FIRST_SCREEN_BYTES = 700_000;
export const totalBytes = (files) => files.reduce((sum, { bytes }) => sum + bytes, 0);

/** What files weigh over plain HTTP, where browsers do not take Brotli. */
export async function gzippedBytes(files) {
  const weigh = async ({ name }) => ({ bytes: gzipSync(await (await fetch(name)).arrayBuffer()).length });
  return totalBytes(await Promise.all(files.map(weigh)));
}
