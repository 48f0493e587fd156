/** The scripts that a page has fetched so far, with their size on the wire. */
export function loadedScripts(page) {
  return page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ name }) => new URL(name).pathname.endsWith('.js'))
      .map(({ name, encodedBodySize }) => ({ name, bytes: encodedBodySize })),
  );
}

export const FIRST_SCREEN_BYTES = 700_000;
export const totalBytes = (scripts) => scripts.reduce((sum, { bytes }) => sum + bytes, 0);
