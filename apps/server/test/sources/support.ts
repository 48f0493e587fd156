import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, onTestFinished } from 'vitest';
import { parseSources, readSource } from '../../src/features/sources';

export const dir = mkdtempSync(join(tmpdir(), 'haabaan-sources-'));
afterAll(() => rmSync(dir, { recursive: true, force: true }));

export const sourceOf = (entry) => parseSources([{ portal: 'Test', requestsPerSecond: 10_000, ...entry }], dir)[0];

/** Reads a source. Pass the result as `before` to read it again as the next day's run would. */
export async function read(entry, before = undefined) {
  const rows = [];
  const result = await readSource(sourceOf(entry), {
    known: before?.known ?? new Map(),
    validator: before?.validator ?? null,
    monthFirst: before?.monthFirst,
    signal: new AbortController().signal,
    onRows: (batch) => void rows.push(...batch),
    onProgress: () => {},
  });
  const adverts = rows.filter((row) => row.kind === 'advert');
  return {
    ...result,
    rows,
    facts: adverts.map((row) => row.facts),
    kinds: Object.fromEntries(rows.map((row) => [row.ref, row.kind])),
    known: new Map([...(before?.known ?? []), ...adverts.map((row) => [row.ref, row.fingerprint])]),
  };
}

export function readText(format, content, entry = {}, before = undefined) {
  const location = entry.location ?? `feed.${format}`;
  writeFileSync(join(dir, location), content);
  return read({ format, location, ...entry }, before);
}

/** A site on loopback for one test. A page is a body, `[status, headers, body]` or a handler. Others are 404. */
export async function serveSite(pages = {}) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    const page = pages[decodeURI(request.url)] ?? [404];
    if (typeof page === 'function') return page(request, response);
    const [status, headers, body] = Array.isArray(page) ? page : [200, {}, page];
    response.writeHead(status, headers).end(body);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  const { port } = server.address();
  return { origin: `http://127.0.0.1:${port}`, port, pages, requests, paths: () => requests.map(({ url }) => url) };
}
