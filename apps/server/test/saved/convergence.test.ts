import { afterAll, beforeAll, expect, test } from 'vitest';
import { playSchedules } from '../../../../bench/sync/schedules';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('three devices with wrong clocks, kills and a bad network always converge on the latest tap', async () => {
  const { taps, faults } = await playSchedules(server, 80, 4);
  expect(faults).toEqual([]);
  expect(taps).toBeGreaterThan(300);
});

test('the schedules do catch a server that goes by arrival', async () => {
  const app = { inject: (call) => server.app.inject({ ...call, body: undefined }) };
  expect((await playSchedules({ ...server, app }, 20, 4)).faults).not.toEqual([]);
});
