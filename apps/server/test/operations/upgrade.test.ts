import { cp, readFile, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { ROOT } from '../../../../scripts/stamp.js';
import { startEmbeddedStore } from '../../src/db/embedded-store';
import { emptyInstall } from '../catalogue/dump';
import { runCommand, startServeCommand } from '../support/command';
import { caller } from '../support/server';

/** A copy of the built program whose list of migrations `change` has rewritten. */
async function versionWith(folder, change) {
  for (const part of ['dist', 'migrations'])
    await cp(join(ROOT, 'apps/server', part), join(folder, part), { recursive: true });
  await symlink(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  await writeFile(join(folder, 'package.json'), '{ "type": "module" }');
  const migrationsFolder = join(folder, 'migrations');
  const journalFile = join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalFile, 'utf8'));
  await writeFile(journalFile, JSON.stringify({ ...journal, entries: change(journal.entries) }));
  return { migrationsFolder, bin: join(folder, 'dist/haabaan.js') };
}

/** Leaves the first format's rows in PostgreSQL or, by way of a backup of that format, in the embedded store. */
async function installFirstFormat({ dir, env, location }) {
  const embedded = location.dir && (await startEmbeddedStore(undefined));
  const pool = new pg.Pool(embedded?.connection ?? { connectionString: location.url });
  await migrate(drizzle(pool), await versionWith(join(dir, 'first'), (entries) => entries.slice(0, 1)));
  await pool.query(await readFile(new URL('first-format.sql', import.meta.url), 'utf8'));
  await pool.end();
  if (!embedded) return;
  await writeFile(join(dir, 'first.backup'), (await embedded.dump()).stream());
  await embedded.stop();
  expect(await runCommand(['restore', join(dir, 'first.backup')], env)).toMatchObject({ code: 0 });
}

/** The feed behind the last run in first-format.sql, with one more home. */
const FEED = [2, 3, 4, 5, 6, 7].map((number) => ({
  ...{ ref: `B${number}`, deal: 'rent', type: 'condo', title_en: `Condo ${number}`, bedrooms: 2, area_m2: 60 },
  ...{ facilities: 'pool', city: 'Phuket', area: 'Kathu', lat: 7.9 + number / 1000, lng: 98.33 },
  price: number === 2 ? 19_000 : 20_000 + number * 1000,
}));

test('a store of the first format opens with every later migration, and a store from a later version is refused', async () => {
  const install = await emptyInstall();
  const { dir, env } = install;
  await writeFile(join(dir, 'feed.json'), JSON.stringify(FEED));
  await writeFile(env.SOURCES_FILE, JSON.stringify([{ portal: 'Baan Dee', format: 'json', location: 'feed.json' }]));
  await installFirstFormat(install);

  // One more migration stands for the next release, so that an upgrade always has something to do.
  const next = await versionWith(join(dir, 'next'), (entries) => [
    ...entries,
    { ...entries.at(-1), tag: 'next', when: entries.at(-1).when + 1 },
  ]);
  const migration = join(next.migrationsFolder, 'next.sql');
  const addColumn = `alter table users add column next_release text not null default ''`;
  await writeFile(migration, `${addColumn};--> statement-breakpoint\nselect 1 / 0`);
  expect((await runCommand(['status'], env, next)).stderr).toContain('division by zero');
  // Had the failed upgrade left its column behind, this one would fail too.
  await writeFile(migration, addColumn);
  const server = await startServeCommand(env, ['--no-jobs'], next);
  onTestFinished(() => server.stop());

  const grant = await caller(server.url)('POST', '/auth/refresh', { refreshToken: 'the first refresh token' });
  expect(grant.body.user).toMatchObject({ displayName: 'Nok', language: 'th', favouriteAreas: ['Kathu'] });
  const call = caller(server.url, grant.body.accessToken);
  const get = async (path) => (await call('GET', path)).body;
  expect((await get('/listings?deal=rent&areas=Kathu')).total).toBe(5);
  const saved = (await get('/saved')).items;
  expect(saved).toMatchObject([
    { listing: { priceThb: 19_000, status: 'active' }, savedAt: '2026-12-08T05:01:00.000Z' },
    { listing: { priceThb: 21_000, status: 'inactive' }, savedAt: '2026-12-08T05:00:00.000Z' },
  ]);
  const [watch] = (await get('/watches')).items;
  expect(watch).toMatchObject({ name: 'คอนโดกะทู้', priceMax: 30_000, unseenCount: 1 });
  expect((await get(`/watches/${watch.id}/matches`)).items).toMatchObject([{ listing: { priceThb: 26_000 } }]);
  const [thread] = (await get('/threads')).items;
  expect((await get(`/threads/${thread.id}`)).messages).toMatchObject([{ role: 'user' }, { role: 'assistant' }]);

  // The next run, alert and week build on the old history.
  const run = await runCommand(['ingest', '--json', '--as-of', '2026-12-16'], env, next);
  expect(JSON.parse(run.stdout)).toMatchObject({ sources: [{ added: 1, removed: {} }], matches: 1, alerts: 1 });
  expect((await get('/alerts')).items).toMatchObject([{ count: 1 }, { count: 1 }]);
  expect(await runCommand(['pulse', '--as-of', '2026-12-21T04:00'], env, next)).toMatchObject({ code: 0 });
  const rentIn = async (week) => (await get(`/pulse?week=${week}&areas=Kathu`)).areas[0].rent;
  expect(await rentIn('2026-12-07')).toMatchObject({ medianPriceThb: 23_000, listingCount: 5 });
  expect(await rentIn('2026-12-14')).toMatchObject({
    medianPriceThb: 24_000,
    changePct: 4.3,
    newCount: 2,
    removedCount: 1,
  });

  const refused = { code: 1, stderr: expect.stringContaining('newer version of Haabaan') };
  if (install.location.dir) await runCommand(['backup', join(dir, 'next.backup')], env, next);
  await server.stop();
  expect(await runCommand(['serve'], { ...env, PORT: '0' })).toMatchObject(refused);
  if (install.location.dir) expect(await runCommand(['restore', join(dir, 'next.backup')], env)).toMatchObject(refused);
});
