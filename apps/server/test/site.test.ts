import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from './support/server';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

test('answers health, and a search once there are listings', async () => {
  expect((await server.call('GET', '/health')).status).toBe(200);
  const [id] = await server.seed([{}]);
  expect((await server.call('GET', '/listings?cities=phuket')).body).toMatchObject({ total: 1, items: [{ id }] });
});

test('describes itself from its schemas', async () => {
  const { body } = await server.call('GET', '/openapi.json');
  expect(body.paths['/api/listings'].get.parameters.map(({ name }) => name)).toContain('priceMax');
});

test('an unknown API path is an error in the API’s own shape', async () => {
  expect(await server.call('GET', '/nothing')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});
