import { shiftDay } from '@haabaan/core/calendar';
import { isOnLand } from '@haabaan/core/coastline';
import { comparablePrice } from '@haabaan/core/money';
import { findArea, MAIN_CITIES, metresBetween } from '@haabaan/core/places';
import { HOME_TYPES } from '@haabaan/core/vocabulary';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createMarket, PORTALS } from '../src';

const DAY = '2026-06-10';
const market = createMarket();
const homes = market.homesOn(DAY);
const advertsOn = (day, of = market) =>
  PORTALS.flatMap((portal) => of.advertsOn(day, portal).map((each) => ({ ...each, portal })));
const median = (values) => values.toSorted((a, b) => a - b)[values.length >> 1];
const prices = (among, wanted) =>
  among
    .filter((home) => Object.entries(wanted).every(([key, value]) => home[key] === value))
    .map((home) => comparablePrice(home.priceThb, home.rentPeriod));

describe('the market', () => {
  test('has about 5,000 homes with sane prices on any date', () => {
    const anyDay = fc.integer({ min: -20_000, max: 60_000 }).map((days) => shiftDay(DAY, days));
    const holds = (day) => {
      const found = market.homesOn(day);
      expect(Math.abs(found.length - 5000)).toBeLessThan(100);
      expect(Math.min(...prices(found, { deal: 'rent' }))).toBeGreaterThan(3000);
      expect(Math.min(...prices(found, { deal: 'sale' }))).toBeGreaterThan(200_000);
    };
    fc.assert(fc.property(anyDay, holds), { seed: 1, numRuns: 5 });
  });

  test('depends on the seed and the day, not on what was asked before', () => {
    const [wandering, fresh] = [createMarket({ homes: 200 }), createMarket({ homes: 200 })];
    for (const days of [400, -90, 3, -1]) advertsOn(shiftDay(DAY, days), wandering);
    expect(advertsOn(DAY, wandering)).toEqual(advertsOn(DAY, fresh));
    expect(createMarket({ homes: 200, seed: 'other' }).homesOn(DAY)).not.toEqual(fresh.homesOn(DAY));
  });

  test('stands on land in every main city, mostly in Phuket', () => {
    expect(advertsOn(DAY).filter(({ lat, lng }) => !isOnLand(lat, lng))).toEqual([]);
    expect(homes.filter((home) => metresBetween(home, findArea(home.areaName)) > 4000)).toEqual([]);
    expect(new Set(homes.map(({ city }) => city))).toEqual(new Set(MAIN_CITIES.map(({ en }) => en)));
    expect(new Set(homes.map(({ type }) => type))).toEqual(new Set(HOME_TYPES));
    expect(prices(homes, { city: 'Phuket' }).length).toBeGreaterThan(0.7 * homes.length);
  });

  test('prices homes by area, type and size', () => {
    const rent = (wanted) => median(prices(homes, { deal: 'rent', city: 'Phuket', type: 'condo', ...wanted }));
    expect(rent({ bedrooms: 1 })).toBeGreaterThan(15_000);
    expect(rent({ bedrooms: 1 })).toBeLessThan(30_000);
    expect(rent({ bedrooms: 2 })).toBeGreaterThan(1.3 * rent({ bedrooms: 1 }));
    expect(rent({ areaName: 'Bang Tao' })).toBeGreaterThan(1.3 * rent({ areaName: 'Kathu' }));
    expect(rent({ type: 'villa' })).toBeGreaterThan(2 * rent({}));
  });

  test('moves gently from week to week', () => {
    const medians = Array.from({ length: 12 }, (_, week) =>
      median(prices(market.homesOn(shiftDay('2026-10-11', 7 * week)), { areaName: 'Patong', deal: 'rent' })),
    );
    expect(new Set(medians).size).toBeGreaterThan(1);
    medians.slice(1).forEach((value, week) => expect(Math.abs(value / medians[week] - 1)).toBeLessThan(0.08));
  });

  test('has new, sold, repriced, reposted and cross-listed adverts within two days', () => {
    const before = new Map(advertsOn(DAY).map((advert) => [advert.ref, advert]));
    const known = new Set(homes.map(({ id }) => id));
    const kinds = advertsOn(shiftDay(DAY, 2)).map(({ ref, id, state, priceThb }) => {
      if (!before.has(ref)) return ref.endsWith('B') ? 'reposted' : known.has(id) ? 'cross-listed' : 'new';
      if (state !== before.get(ref).state) return 'sold';
      return priceThb === before.get(ref).priceThb ? 'same' : 'repriced';
    });
    expect(new Set(kinds)).toEqual(new Set(['same', 'new', 'sold', 'repriced', 'reposted', 'cross-listed']));
  });

  test('puts two adverts within 30 m only when they are one home, and then within 2% in price', () => {
    const live = advertsOn(DAY)
      .filter(({ state }) => state === 'live')
      .sort((a, b) => a.lat - b.lat);
    const near = live.flatMap((one, at) =>
      live.slice(at + 1, at + 60).flatMap((other) => (metresBetween(one, other) <= 30 ? [[one, other]] : [])),
    );
    expect(near.length).toBe(live.length - homes.length);
    expect(
      near.filter(([one, other]) => one.id !== other.id || Math.abs(one.priceThb / other.priceThb - 1) >= 0.02),
    ).toEqual([]);
  });

  test('words every advert in both languages', () => {
    const phrases = advertsOn(DAY).flatMap(({ wording }) => [wording.title, wording.description]);
    expect(phrases.filter(({ en, th }) => /[ก-๛]|undefined|null|NaN/.test(en) || /[a-z]/i.test(th))).toEqual([]);
  });
});
