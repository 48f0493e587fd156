import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { DAY_MS } from '@haabaan/core/calendar';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { loadSources } from '../../src/features/sources';
import { dailyRun } from '../../src/jobs/daily-run';
import { startTestServer } from '../support/server';

export const METRE = 1 / 111_195;

/** A portal on loopback. Set `rows`, `feed` (a stand-in answer) and `pages` (answers by ref), and read `visits`. */
export async function startPortal(name, options = {}) {
  const answer = (response, { status = 200, headers = {}, body = '' }) =>
    response.writeHead(status, { 'content-type': 'text/html', ...headers }).end(body);
  const withAddresses = (row) => ({
    url: `${portal.origin}/homes/${row.ref}`,
    ...row,
    photos: row.photos?.map((path) => new URL(path, portal.origin).href),
  });
  const server = createServer(async (request, response) => {
    if (request.url === '/feed') {
      const body = JSON.stringify(portal.rows.map(withAddresses));
      const etag = `"${createHash('sha1').update(body).digest('hex')}"`;
      const unchanged = request.headers['if-none-match'] === etag;
      portal.notModified += Number(unchanged && !portal.feed);
      const headers = { etag, 'content-type': 'application/json' };
      return answer(response, portal.feed ?? (unchanged ? { status: 304, headers } : { headers, body }));
    }
    const ref = /^\/homes\/(.+)/.exec(request.url)?.[1];
    if (!ref)
      return answer(response, request.url === '/robots.txt' ? { status: 404 } : { body: '<h1>Find a home</h1>' });
    portal.visits.push(ref);
    const page = await (portal.pages[ref] ?? portal.pages['*']);
    answer(
      response,
      typeof page === 'number' ? { status: page } : (page ?? { body: `<h1>Condo ${ref}</h1><p>฿25,000</p>` }),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  const portal = {
    name,
    origin,
    entry: {
      portal: name,
      format: 'json',
      location: `${origin}/feed`,
      requestsPerSecond: 1000,
      checkLinks: false,
      ...options,
    },
    rows: [],
    feed: null,
    pages: {},
    visits: [],
    notModified: 0,
    close: () => (server.closeAllConnections(), server.close()),
  };
  return portal;
}

export const HOME = {
  deal: 'rent',
  type: 'condo',
  price: 25_000,
  bedrooms: 2,
  area_m2: 60,
  city: 'Phuket',
  area: 'Kathu',
};

/** One server for a file. Each test has portals of its own, on ground of its own, and time only moves on. */
export function useCatalogue(environment = {}) {
  let [portals, test, time] = [[], 0, Date.parse('2027-01-04T03:00:00+07:00')];
  const rows = async (text, values) => (await world.server.services.pool.query(text, values)).rows;
  const world = {
    server: null,
    rows,
    now: () => new Date(time),
    wait(days) {
      time += days * DAY_MS;
      world.server.setTime(time);
    },
    async portal(name, options = {}) {
      portals.push(await startPortal(`${name} ${test}`, options));
      return portals.at(-1);
    },
    home: (ref, fields = {}, metresNorth = 0) => ({
      ref,
      ...HOME,
      title_en: `Condo ${ref}`,
      lat: 7.9 + metresNorth * METRE,
      lng: 98.3 + test * 0.001,
      ...fields,
    }),
    /** Homes too far apart to be taken for each other. */
    homes: (count, prefix = 'h') =>
      Array.from({ length: count }, (_, index) => world.home(`${prefix}${index}`, {}, index * 100)),
    async name(named = portals) {
      await writeFile(world.server.sourcesFile, JSON.stringify(named.map(({ entry }) => entry)));
      return loadSources(world.server.sourcesFile);
    },
    /** A whole run, by default a day after the last. Returns its summary, with each source's under `of(portal)`. */
    async run({ days = 1, named = portals, ...options } = {}) {
      world.wait(days);
      await world.name(named);
      const { services, sourcesFile } = world.server;
      const summary = await dailyRun(services, { sourcesFile, asOf: world.now().toISOString(), ...options }, () => {});
      return { ...summary, of: ({ name }) => summary.sources.find((source) => source.portal === name) };
    },
    async idOf({ name }, ref) {
      const text = 'select listing_id from adverts a join sources s on s.id = source_id where portal = $1 and ref = $2';
      return (await rows(text, [name, ref]))[0]?.listing_id;
    },
    /** The listing that holds an advert, as the API shows it. */
    listing: async (portal, ref) => (await world.server.call('GET', `/listings/${await world.idOf(portal, ref)}`)).body,
    /** What search shows of this test's portals. */
    found: (filters = { deal: 'rent' }) =>
      world.server.services.search
        .find({ cities: [], areas: [], types: [], facilities: [], ...filters }, 'newest', 100_000)
        .items.filter((card) => portals.some(({ name }) => name === card.sourcePortal)),
    history: async (id) =>
      (await rows('select kind, reason from listing_history where listing_id = $1 order by id', [id])).map(
        ({ kind, reason }) => (reason ? `${kind}: ${reason}` : kind),
      ),
  };
  beforeAll(async () => void (world.server = await startTestServer(environment)));
  afterAll(() => world.server.close());
  afterEach(() => {
    for (const portal of portals) portal.close();
    [portals, test] = [[], test + 1];
  });
  return world;
}
