import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Set to run the tests on a real PostgreSQL, where each server gets a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement, serverUrl) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createDatabase(serverUrl = POSTGRES_URL) {
  const name = `haabaan_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`, serverUrl);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`, serverUrl) };
}
