import { describe, expect, it } from 'vitest';
import { AREAS, areasOf, CITIES, findArea, findCity, MAIN_CITIES, metresBetween, placeName } from '../src/places';

describe('places', () => {
  it('holds the 77 provinces and three resort cities, the main markets first', () => {
    expect(CITIES).toHaveLength(80);
    expect(CITIES.slice(0, 2).map((city) => city.en)).toEqual(['Phuket', 'Bangkok']);
  });

  it('gives no two places one English name', () => {
    const names = [...CITIES, ...AREAS].map((place) => place.en);
    expect(new Set(names).size).toBe(names.length);
  });

  it('finds every place by each of its names', () => {
    for (const city of CITIES) {
      for (const name of [city.en, city.th, ...city.spellings]) expect(findCity(name), name).toBe(city);
    }
    for (const area of AREAS) {
      for (const name of [area.en, area.th, ...area.spellings]) expect(findArea(name, area.city), name).toBe(area);
      expect(findArea(area.en)).toBe(area);
    }
  });

  it('puts every area near its city', () => {
    for (const city of MAIN_CITIES) {
      expect(areasOf(city.en).length).toBeGreaterThan(5);
      for (const area of areasOf(city.en)) expect(metresBetween(area, city), area.en).toBeLessThan(60_000);
    }
  });

  it.each([
    [' PHUKET ', 'Phuket'],
    ['จ.ภูเก็ต', 'Phuket'],
    ['Chang Wat Chonburi', 'Chon Buri'],
    ['กทม.', 'Bangkok'],
    ['กรุงเทพ', 'Bangkok'],
    ['Ko Samui District', 'Koh Samui'],
    ['Phang-nga', 'Phang Nga'],
    ['Chicago', undefined],
  ])('reads the city %s', (text, name) => expect(findCity(text)?.en).toBe(name));

  it.each([
    ['ต. ราไวย์', 'Rawai'],
    ['เขตบางนา', 'Bang Na'],
    ['nai-harn beach', 'Nai Harn'],
    ['หาดป่าตอง', 'Patong'],
    ['Klong San', 'Khlong San'],
    ['', undefined],
  ])('reads the area %s', (text, name) => expect(findArea(text)?.en).toBe(name));

  it('keeps Surin the beach apart from Surin the province', () => {
    expect(placeName('Surin', 'th')).toBe('หาดสุรินทร์');
    expect(findCity('Surin')?.th).toBe('สุรินทร์');
  });

  it('measures a thousandth of a degree of latitude as 111 metres', () => {
    expect(metresBetween({ lat: 7.9, lng: 98.3 }, { lat: 7.901, lng: 98.3 })).toBeCloseTo(111.2, 1);
  });
});
