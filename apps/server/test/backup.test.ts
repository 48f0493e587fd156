import { mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { emptyInstall } from './catalogue/dump';
import { HOME, startPortal } from './catalogue/support';
import { runCommand, startServeCommand } from './support/command';
import { POSTGRES_URL } from './support/database';

const failure = (text) => ({ code: 1, stderr: expect.stringContaining(text) });

// It always uses the embedded store, so one pass is enough.
test.skipIf(POSTGRES_URL)('a backup restores the store as it was, and a bad file replaces nothing', async () => {
  const dir = await mkdtemp(join(tmpdir(), 'haabaan-test-'));
  onTestFinished(() => rm(dir, { recursive: true, force: true }));
  const env = { DATA_DIR: join(dir, 'data'), SOURCES_FILE: join(dir, 'sources.json') };
  const haabaan = (...args) => runCommand(args, env, { cwd: dir });
  const active = async () => JSON.parse((await haabaan('status', '--json')).stdout).sources[0].active;
  const stores = async () => (await readdir(env.DATA_DIR)).filter((name) => name.startsWith('store')).sort();
  const portal = await startPortal('Baan Dee');
  onTestFinished(() => portal.close());
  await writeFile(env.SOURCES_FILE, JSON.stringify([portal.entry]));
  const ingest = (count) => {
    portal.rows = Array.from({ length: count }, (_, index) => ({ ...HOME, ref: `h${index}` }));
    return haabaan('ingest');
  };

  expect(await haabaan('backup', 'none')).toMatchObject(failure('There is no store'));
  const server = await startServeCommand(env);
  onTestFinished(() => server.stop());
  await ingest(3);
  expect(await haabaan('backup', 'three')).toMatchObject({ code: 0 });
  expect((await stat(join(dir, 'three'))).mode & 0o777).toBe(0o600);
  expect(await haabaan('backup', 'missing/file')).toMatchObject(failure('Could not write'));
  expect(await haabaan('restore', 'three')).toMatchObject(failure('Stop it'));
  await ingest(5);
  await server.stop();
  expect(await haabaan('backup', 'five')).toMatchObject({ code: 0 });

  const whole = await readFile(join(dir, 'three'));
  for (const bad of ['notes', gzipSync('notes'), whole.subarray(0, whole.length >> 1)]) {
    await writeFile(join(dir, 'bad'), bad);
    expect(await haabaan('restore', 'bad')).toMatchObject(failure('Nothing was changed'));
  }
  expect(await haabaan('restore', 'absent')).toMatchObject(failure('Could not read'));
  expect(await stores()).toEqual(['store']);

  expect(await haabaan('restore', 'three')).toMatchObject({ code: 0 });
  expect(await stores()).toEqual(['store', expect.stringMatching(/^store\.before-/)]);
  expect(await active()).toBe(3);

  await rm(join(env.DATA_DIR, 'store/global/pg_control'));
  expect(await haabaan('status')).toMatchObject(failure('is damaged'));

  await rm(env.DATA_DIR, { recursive: true });
  expect(await haabaan('restore', 'five')).toMatchObject({ code: 0 });
  expect(await active()).toBe(5);
});

test.each(['backup', 'restore'])('%s points to pg_dump when the data is in PostgreSQL', async (command) => {
  const { dir } = await emptyInstall();
  const onPostgres = { DATA_DIR: dir, DATABASE_URL: `postgres:///haabaan?host=${dir}` };
  expect(await runCommand([command, 'file'], onPostgres, { cwd: dir })).toMatchObject(failure('pg_dump'));
});
