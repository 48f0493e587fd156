import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { listen, signInAs } from '../accounts/support';
import { runCommand, startServeCommand } from '../support/command';
import { createDatabase, POSTGRES_URL } from '../support/database';
import { caller } from '../support/server';
import { CONDOS, publish } from './support';

test('an alert from `ingest` reaches a client of `serve --no-jobs`, and outlives the server', async () => {
  const dir = await mkdtemp(join(tmpdir(), 'haabaan-test-'));
  const sourcesFile = join(dir, 'sources.json');
  await writeFile(sourcesFile, '[]');
  const database = POSTGRES_URL ? await createDatabase() : null;
  const environment = { DATA_DIR: dir, SOURCES_FILE: sourcesFile, DATABASE_URL: database?.url ?? '' };
  let server = await startServeCommand(environment);
  onTestFinished(async () => {
    await server.stop();
    await database?.drop();
    await rm(dir, { recursive: true, force: true });
  });

  const { accessToken } = (await signInAs({ call: caller(server.url) })).body;
  const call = (...args) => caller(server.url, accessToken)(...args);
  const { body: watch } = await call('POST', '/watches', CONDOS);
  const { events } = await listen(server.url, accessToken);
  await publish({ dir, sourcesFile }, [{}, {}, { price: 35_000 }]);
  expect((await runCommand(['ingest'], environment)).stdout).toContain('Watches: 2 matches, 1 alert.');

  const heard = () => events.filter(([name]) => name === 'alert:new').map(([, alert]) => alert);
  await expect.poll(heard, { timeout: 30_000 }).toMatchObject([{ watchId: watch.id, count: 2 }]);

  await server.stop('SIGKILL');
  server = await startServeCommand(environment);
  expect((await call('GET', '/alerts')).body.items).toEqual(heard());
});
