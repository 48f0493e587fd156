import { setTimeout } from 'node:timers/promises';
import { describe, expect, onTestFinished, test } from 'vitest';
import { feedRow, marketFeeds, writeFeeds, writeSources } from '../../../../bench/support/feed';
import { openStore } from '../../src/db/database';
import { ingestSources } from '../../src/features/catalogue';
import { ingest as ingestHere } from '../../src/features/catalogue/ingest';
import { forRuns } from '../../src/features/catalogue/revise';
import { loadSources } from '../../src/features/sources';
import { createLog } from '../../src/log';
import { startCommand } from '../support/command';
import { startTestServer } from '../support/server';
import { dumpCatalogue, emptyInstall, inconsistentListings } from './dump';

const asOf = (day) => `2027-01-0${4 + day}T03:00:00+07:00`;

/** A market with a tower that every portal lists. On day 1, one portal's feed is cut short and mostly renumbered. */
function awkwardFeeds(day) {
  const tower = (portal) =>
    Array.from({ length: 6 }, (_, flat) => ({
      ...feedRow(0),
      ref: `T${portal}-${flat + day * portal}`,
      area_m2: 40 + ((flat * (portal + 1)) % 4),
      price: 1_000_000 + 8000 * ((flat + portal + day) % 4),
    }));
  return marketFeeds(160, day).map((feed, portal) => {
    const rows = [...tower(portal), ...feed];
    return portal === 1 && day === 1
      ? rows.slice(0, 36).map((row, index) => (index < 8 ? row : { ...row, ref: `N${index}` }))
      : rows;
  });
}

describe('in one process', () => {
  async function replay({ services, dir }, { reverse = false, stopEvery = null } = {}) {
    await services.pool.query('truncate sources, adverts, listings, listing_history, source_reads, runs cascade');
    // On the third day the first day's adverts return.
    for (const [day, version] of [0, 1, 0, 2].entries()) {
      const feeds = awkwardFeeds(version).map((rows) => (reverse ? rows.toReversed() : rows));
      const sources = await loadSources(await writeSources(dir, feeds));
      const input = { sources: reverse ? sources.toReversed() : sources, asOf: asOf(day) };
      let left = stopEvery ?? Infinity;
      const transaction = (work) => (left-- > 0 ? services.db.transaction(work) : Promise.reject(new Error('Stopped')));
      const stopping = { ...services, db: Object.assign(Object.create(services.db), { transaction }) };
      await ingestHere(forRuns(stopping), input, () => {}).catch(async (error) => {
        expect(error.message).toBe('Stopped');
        expect(await inconsistentListings(services.pool)).toEqual([]);
        replay.stops++;
        await ingestSources(services, input, () => {});
      });
    }
    return dumpCatalogue(services.pool);
  }

  test('neither the order of sources and rows, nor a stop after any transaction, changes the catalogue', async () => {
    const server = await startTestServer();
    onTestFinished(() => server.close());
    const unbroken = await replay(server);
    expect(new Set(unbroken.history.map(({ kind }) => kind))).toEqual(
      new Set(['seen', 'merged', 'price', 'details', 'gone', 'back']),
    );
    expect(await replay(server, { reverse: true })).toEqual(unbroken);
    for (let stopEvery = 1; replay.stops !== 0; stopEvery++) {
      replay.stops = 0;
      expect(await replay(server, { stopEvery }), `stopped after ${stopEvery}`).toEqual(unbroken);
    }
  });
});

test('a large feed, which has a thread to itself, agrees with a small one', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const ingest = async (rows) => {
    const sources = await loadSources(await writeSources(server.dir, [rows]));
    return (await ingestSources(server.services, { sources }, () => {})).sources[0];
  };
  const rows = Array.from({ length: 700 }, (_, index) => ({ ...feedRow(index), description: 'ห้องสวย '.repeat(200) }));
  const conflicting = rows.slice(0, 20).map((row) => ({ ...row, price: row.price + 1000 }));

  expect(await ingest([...rows, ...conflicting])).toMatchObject({ outcome: 'good', added: 700, refused: 20 });
  expect(await ingest([...conflicting, ...rows.slice(0, 400)])).toMatchObject({
    changed: 0,
    unchanged: 400,
    removed: { removed: 300 },
  });
  expect(await ingest(rows.map(({ price, ...row }) => ({ ...row, mystery: price })))).toMatchObject({
    outcome: 'failed',
    error: expect.stringMatching(/price/),
  });
  expect(await inconsistentListings(server.services.pool)).toEqual([]);
});

test("a server's run shares the store with requests, and ends between two transactions when the server stops", async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { pool } = server.services;
  const sources = await loadSources(await writeFeeds(server.dir, 3000));
  let running = true;
  const run = ingestSources(server.services, { sources }, () => {}).finally(() => (running = false));
  const echo = async (name) => {
    for (let turn = 0; running; turn++)
      expect((await pool.query('select $1::text as said', [name + turn])).rows).toEqual([{ said: name + turn }]);
  };
  await Promise.all([run, echo('a'), echo('b')]);
  expect((await server.call('GET', '/portals')).body.items.map((portal) => portal.listingCount)).toEqual([
    750, 750, 750, 750,
  ]);

  await writeFeeds(server.dir, 6000);
  const stopped = ingestSources(
    server.services,
    { sources },
    ({ step }) => step.startsWith('Storing') && server.drain(),
  );
  await expect(stopped).rejects.toThrow(/aborted/);
  expect(await inconsistentListings(pool)).toEqual([]);
});

test('kill -9 at random points of a run ends in the same catalogue as an unbroken run', async () => {
  /** Runs `ingest`, killing it some time after it begins to store. Returns how long it stored for. */
  async function ingest({ env }, day, killAfterMs = null) {
    const { child, output, ended } = startCommand(['ingest', '--as-of', asOf(day)], env);
    const reached = (step) =>
      Promise.race([
        ended,
        new Promise((resolve) => child.stderr.on('data', () => output.stderr.includes(step) && resolve())),
      ]);
    const stored = reached('Matching watches');
    await reached('Storing');
    const began = performance.now();
    if (killAfterMs !== null) await setTimeout(killAfterMs).then(() => child.kill('SIGKILL'));
    await stored;
    const took = performance.now() - began;
    const { code, stderr } = await ended;
    if (killAfterMs === null) expect(code, stderr).toBe(0);
    return took;
  }
  async function inspect({ location }, look) {
    const store = await openStore(location, createLog('silent'));
    return look(store.pool).finally(store.close);
  }

  const [unbroken, broken] = [await emptyInstall(), await emptyInstall()];
  for (const day of [0, 1]) {
    for (const { dir } of [unbroken, broken]) await writeFeeds(dir, 5000, day);
    const took = await ingest(unbroken, day);
    // The shares are fixed, but where they fall in the run differs each time.
    for (const share of [0.17, 0.41]) await ingest(broken, day, share * took);
    expect(await inspect(broken, inconsistentListings)).toEqual([]);
    await ingest(broken, day);
  }
  const expected = await inspect(unbroken, dumpCatalogue);
  expect(expected.adverts.length).toBeGreaterThan(5000);
  expect(await inspect(broken, dumpCatalogue)).toEqual(expected);
}, 600_000);
