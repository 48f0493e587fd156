import { bangkokDay, DAY_MS, mondayOf, shiftDay } from '@haabaan/core/calendar';
import { NO_FILTERS } from '@haabaan/core/filters';
import { createMarket, PORTALS } from '@haabaan/sample-market';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { adverts, sourceReads } from '../src/db/schema/catalogue';
import { ingestSources } from '../src/features/catalogue';
import { prepareSampleMarket, sampleMarketFeature, withSampleSources } from '../src/features/sample-market';
import { portalState } from '../src/features/sample-market/portal-state';
import { missedRuns } from '../src/features/sample-market/replay-plan';
import { startTestServer } from './support/server';

const quietly = () => {};

describe('the replay plan', () => {
  test('reads each of 14 whole weeks, and never leaves an advert to go stale', () => {
    const days = missedRuns(null, '2026-06-10').map(bangkokDay);
    expect(new Set(days.filter((day) => day < '2026-06-08').map(mondayOf)).size).toBeGreaterThanOrEqual(14);
    expect(days.at(-1)).toBe('2026-06-09');
    expect(days.slice(1).filter((day, at) => day > shiftDay(days[at], 7))).toEqual([]);
  });

  test('holds only what was missed, and no more after a year away than at first', () => {
    expect(missedRuns(new Date('2026-06-07T10:00Z'), '2026-06-10').map(bangkokDay)).toEqual([
      '2026-06-08',
      '2026-06-09',
    ]);
    expect(missedRuns(new Date('2025-06-07'), '2026-06-10')).toEqual(missedRuns(null, '2026-06-10'));
  });
});

describe('the sample market in a server', () => {
  const market = createMarket({ homes: 160 });
  let server;
  let now = Date.parse('2026-06-10T05:00Z');

  const shown = () => server.services.search.find(NO_FILTERS, 'newest', 1000).items;
  const readCount = async () => (await server.services.db.select().from(sourceReads)).length;
  const homeId = ({ sourceRef }) => /\d+-\d+(?=B?$)/.exec(sourceRef)[0];
  const passDays = (days) => server.setTime((now += days * DAY_MS));
  const expectTodaysHomes = () =>
    expect(shown().map(homeId).sort()).toEqual(
      market
        .homesOn(bangkokDay(now))
        .map(({ id }) => id)
        .sort(),
    );

  beforeAll(async () => {
    server = await startTestServer({}, { features: [sampleMarketFeature] });
    portalState(server.services).market = market;
    passDays(0);
    const stopPartWay = ({ done }) => {
      if (done === 5) throw new Error('stopped');
    };
    await expect(prepareSampleMarket(server.services, stopPartWay)).rejects.toThrow('stopped');
    await prepareSampleMarket(server.services, quietly);
  });
  afterAll(() => server.close());

  test('a first start, even one that was stopped part-way, shows each of the day’s homes once', async () => {
    expectTodaysHomes();
    expect(await readCount()).toBe(PORTALS.length * (missedRuns(null, bangkokDay(now)).length + 1));
  });

  test('all five formats are read as they were written', async () => {
    const stored = await server.services.db.select().from(adverts);
    for (const portal of PORTALS) {
      const live = market.advertsOn(bangkokDay(now), portal).filter(({ state }) => state === 'live');
      expect(live.length).toBeGreaterThan(0);
      for (const { ref, deal, type, city, areaName, lat, lng, bedrooms, areaM2, priceThb, rentPeriod } of live) {
        const price =
          portal.format === 'propertyhub' && rentPeriod === 'year'
            ? { priceThb: priceThb / 12 }
            : { priceThb, rentPeriod };
        const facts = { deal, type, city, areaName, lat, lng, bedrooms, areaM2, ...price };
        expect(
          stored.find((row) => row.ref.endsWith(ref)),
          ref,
        ).toMatchObject({ ...facts, inactiveAt: null });
      }
    }
  });

  test('Market Pulse has twelve weeks to chart', async () => {
    const { body } = await server.call('GET', '/pulse?areas=Patong');
    expect(body.week).toBe('2026-06-01');
    expect(body.areas[0].history).toHaveLength(12);
  });

  test('a second start reads nothing, and a later one catches up', async () => {
    const before = await readCount();
    await prepareSampleMarket(server.services, quietly);
    expect(await readCount()).toBe(before);
    passDays(3);
    await prepareSampleMarket(server.services, quietly);
    expect(await readCount()).toBe(before + 3 * PORTALS.length);
    expectTodaysHomes();
  });

  test('a run that was cut off between two portals is finished', async () => {
    passDays(1);
    await withSampleSources(server.services, (sources) =>
      ingestSources(server.services, { sources: sources.slice(0, 1), checkLinks: false }, quietly),
    );
    await prepareSampleMarket(server.services, quietly);
    expectTodaysHomes();
  });

  test('a run with no server checks every link, and the next start brings links and photos back to its own address', async () => {
    passDays(1);
    portalState(server.services).mounted = false;
    const summary = await withSampleSources(server.services, (sources) =>
      ingestSources(server.services, { sources }, quietly),
    );
    expect(summary.sources.map(({ outcome, refused, removed }) => [outcome, refused, removed.dead_link])).toEqual(
      PORTALS.map(() => ['good', 0, undefined]),
    );
    expect(shown().filter(({ sourceUrl }) => sourceUrl?.startsWith(server.url))).toEqual([]);
    const ids = shown().map(({ id }) => id);

    portalState(server.services).mounted = true;
    await prepareSampleMarket(server.services, quietly);
    expect(shown().map(({ id }) => id)).toEqual(ids);
    expectTodaysHomes();
    const { sourceUrl, photos } = shown().find(({ sourcePortal }) => sourcePortal === 'Pla Thong Realty');
    expect(sourceUrl.startsWith(server.url)).toBe(true);
    expect(await (await fetch(sourceUrl)).text()).toContain('fictional');
    expect((await fetch(`${server.url}${photos[0]}?size=card&fallback=none`)).status).toBe(200);
  });
});
