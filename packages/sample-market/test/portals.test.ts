import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { answerRequest, createMarket, PORTALS } from '../src';
import { PICTURES } from '../src/pictures/catalogue';
import { renderPicture } from '../src/pictures/render';

const day = '2026-06-10';
const market = createMarket();
const get = (path) => answerRequest(market, { path, day, origin: 'http://127.0.0.1:4000' });
const [portal] = PORTALS;
const pageOf = (state) => {
  const advert = market.advertsOn(day, portal).find((each) => each.state === state && each.deal === 'sale');
  return get(`/sample/${portal.slug}/homes/${advert.ref}`);
};

describe('pages', () => {
  test('an advert shows its price and says in both languages that it is fictional', async () => {
    const { status, body } = await pageOf('live');
    expect(status).toBe(200);
    expect(body).toMatch(/class="price">[\d,]+ THB/);
    expect(body).toMatch(/fictional[^]*เรื่องสมมติ/);
  });

  test('a sold home says so where its price was', async () => {
    expect((await pageOf('marked')).body).toContain('class="price">Sold<');
  });

  test('any other address is a 404', async () => {
    const folder = fc.constantFrom(
      '',
      'pictures/',
      `${portal.slug}/homes/`,
      `${portal.slug}/homes/TH-`,
      'constructor/',
    );
    const refused = async (start, rest) => (await get(`/sample/${start}x${rest}`)).status === 404;
    await fc.assert(fc.asyncProperty(folder, fc.string({ unit: 'binary' }), refused), { seed: 1 });
  });
});

describe('pictures', () => {
  test('come from a bounded set, and show the sea only to homes that see it', () => {
    expect(PICTURES.size).toBeLessThan(400);
    for (const { pictures, facilities } of market.homesOn(day).slice(0, 500)) {
      expect(pictures.map((name) => PICTURES.get(name).outlook === 'sea')).toEqual(
        pictures.map(() => facilities.includes('sea_view')),
      );
    }
  });

  test('are served as large JPEGs', async () => {
    const { body, headers } = await get('/sample/pictures/villa-sea-1.jpg');
    expect(headers['content-type']).toBe('image/jpeg');
    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 1998, height: 1332 });
  });

  test('every scene draws something, the same each time', async () => {
    const names = [...PICTURES].flatMap(([name, { variant }]) => (variant === 1 ? [name] : []));
    const drawn = await Promise.all(names.map((name) => renderPicture(name, 90)));
    for (const picture of drawn) expect((await sharp(picture).stats()).entropy).toBeGreaterThan(6);
    expect(new Set(drawn.map((picture) => picture.toString('base64'))).size).toBe(names.length);
    expect(await renderPicture(names[0], 90)).toEqual(drawn[0]);
  });
});
