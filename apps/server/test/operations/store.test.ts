import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createLog } from '../../src/log';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

test('a transaction that cannot begin gives its connection back', async () => {
  const { db, pool } = server.services;
  for (let tries = 0; tries <= pool.options.max; tries++)
    await expect(db.transaction(async () => {}, { isolationLevel: 'unknown' })).rejects.toThrow('begin');
  expect((await db.execute(sql`select 1 as one`)).rows).toEqual([{ one: 1 }]);
});

test('the log names a failed query, and repeats none of what it was given', async () => {
  let written = '';
  const log = createLog('debug', { write: (line) => (written += line) });
  const secret = 'Somchai owes me';
  const failures = [
    () => server.services.db.execute(sql`select ${secret}::uuid`),
    () => server.services.db.execute(sql`insert into users (auth_subject) values (${secret})`),
    () => server.services.pool.query('select $1::int', [secret]),
    async () => JSON.parse(secret),
  ];
  for (const failure of failures) {
    const err = await failure().catch((error) => error);
    log.error(err);
    log.error({ err });
    log.child({}).error({ err }, err.message);
  }
  expect(written).toMatch(/select \$1::uuid.*22P02[^]*display_name/);
  expect(written).not.toContain('Somchai');
});
