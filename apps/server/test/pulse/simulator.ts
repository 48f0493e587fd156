import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ingestSources } from '../../src/features/catalogue';
import { parseSources } from '../../src/features/sources';

export const DAY = 86_400_000;
export const bangkok = (text) => Date.parse(`${text}+07:00`);

export const PLACES = {
  Rawai: { city: 'Phuket', area: 'Rawai', lat: 7.77, lng: 98.31 },
  Kata: { city: 'Phuket', area: 'Kata', lat: 7.82, lng: 98.3 },
  Patong: { city: 'Phuket', area: 'Patong', lat: 7.89, lng: 98.3 },
  Sathorn: { city: 'Bangkok', area: 'Sathorn', lat: 13.71, lng: 100.52 },
  'Ban Suan Mai (Trang)': { city: 'Trang', area: 'Ban Suan Mai', lat: 7.6, lng: 99.7 },
  'Ban Suan Mai (Nan)': { city: 'Nan', area: 'Ban Suan Mai', lat: 18.9, lng: 100.8 },
};

let homesMade = 0;

/** Homes stand 55 m apart, so none is taken for another. */
export function homeIn(place, fields = {}) {
  const id = homesMade++;
  const { lat, lng, ...names } = PLACES[place] ?? place;
  const pin = { lat: lat + (id % 40) * 0.0005, lng: lng + (Math.floor(id / 40) % 40) * 0.0005 };
  const home = { deal: 'rent', type: 'condo', bedrooms: 2, area_m2: 60, price: 25_000, portals: ['A'], listed: true };
  return { id, place, ...names, ...pin, ...home, ...fields };
}

/** One real ingestion run over feeds that list the homes. A portal that is down has a broken feed. */
export async function readPortals(server, homes, at, { portals = ['A'], down = [] } = {}) {
  for (const portal of portals) {
    const rows = homes
      .filter((home) => home.listed && home.portals.includes(portal))
      .map(({ id, place: _place, portals: _portals, listed: _listed, ...row }) => ({
        ...row,
        ref: `${portal}${id}`,
        title_en: `Home ${id}`,
      }));
    await writeFile(join(server.dir, `${portal}.json`), down.includes(portal) ? '<html>' : JSON.stringify(rows));
  }
  const entries = portals.map((portal) => ({ portal, format: 'json', location: `${portal}.json`, checkLinks: false }));
  const input = { sources: parseSources(entries, server.dir), asOf: new Date(at).toISOString(), checkLinks: false };
  await ingestSources(server.services, input, () => {});
}

function randomFrom(seed) {
  let state = seed * 7919;
  const random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  return { random, pick: (choices) => choices[Math.floor(random() * choices.length)] };
}

/**
 * Plays a random market through real ingestion and returns its truth: after each run, what each home showed.
 * Portal C joins at the run that first names it.
 */
export async function simulate(server, seed, runs, size = 320) {
  const { random, pick } = randomFrom(seed);
  const newHome = (portals) => {
    const deal = pick(['rent', 'rent', 'sale']);
    const type = pick(['condo', 'condo', 'condo', 'condo', 'villa', 'villa', 'house', 'land']);
    const smallest = type === 'condo' ? 0 : 3;
    const bedrooms =
      type === 'land' ? 0 : pick([smallest, 1, 1, 2, 2, 2, 3, 4, 6, ...(portals.length > 1 ? [] : [null])]);
    const yearly = deal === 'rent' && random() < 0.25;
    const monthly = 9000 + Math.floor(random() * 60_000);
    return homeIn(pick(['Rawai', 'Rawai', 'Rawai', 'Kata', 'Kata', ...Object.keys(PLACES)]), {
      deal,
      type,
      bedrooms,
      portals,
      price: deal === 'sale' ? monthly * pick([211, 223, 90_001]) : yearly ? monthly * 11 + 1 : monthly,
      rent_period: deal === 'rent' ? (yearly ? 'year' : 'month') : null,
      area_m2: random() < 0.2 ? null : 25 + Math.floor(random() * 200),
    });
  };
  const anyPortals = () => pick([['A'], ['A'], ['B'], ['A', 'B']]);

  const homes = [];
  const lastGood = {};
  const moments = [];
  let wasDown = [];
  for (const { at, portals = ['A', 'B'], down = [] } of runs) {
    // What happens behind a broken portal cannot be seen, so nothing does.
    const inSight = (home) => !home.portals.some((portal) => down.includes(portal) || wasDown.includes(portal));
    const cut = new Set();
    for (const home of homes.filter(inSight)) {
      const luck = random();
      if (!home.listed) home.listed = luck < 0.2;
      else if (luck < 0.06) home.listed = false;
      else if (luck < 0.16) {
        const factor = pick([0.9, 0.95, 0.97, 1.04, 1.1, home.price > 20_000 ? 0.3 : 3]);
        home.price = Math.round(home.price * factor);
        if (factor < 1) cut.add(home);
      }
    }
    const arrive = (count, portalsOf) => Array.from({ length: count }, () => newHome(portalsOf())).filter(inSight);
    const imported = [
      ...(lastGood.A ? [] : arrive(size, anyPortals)),
      ...(portals.includes('C') && !lastGood.C ? arrive(size / 8, () => ['C']) : []),
    ];
    const facts = new Map();
    for (const home of imported) {
      const posted = random() < 0.5 ? at - Math.floor(random() * 20) * DAY : null;
      if (posted) home.posted_at = new Date(posted).toISOString();
      facts.set(home, { firstSeen: at, onMarket: posted });
    }
    for (const home of lastGood.A ? arrive(size / 20, anyPortals) : [])
      facts.set(home, { firstSeen: at, onMarket: at });
    homes.push(...facts.keys());

    await readPortals(server, homes, at, { portals, down });
    for (const portal of portals) if (!down.includes(portal)) lastGood[portal] = at;
    const shown = homes.map((home, index) => {
      const confirmed = home.portals.some((portal) => at - lastGood[portal] <= 7 * DAY);
      const { firstSeen, onMarket } = facts.get(home) ?? moments.at(-1).homes[index];
      const state = !home.listed ? 'removed' : confirmed ? 'active' : 'stale';
      return { ...home, firstSeen, onMarket, state, cut: cut.has(home) };
    });
    moments.push({ at, homes: shown, read: down.length < portals.length });
    wasDown = down;
  }
  return moments;
}
