import { gzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { SourceError } from '../../src/features/sources';
import { read, serveSite } from './support';

const listing = (more = {}) => ({
  '@type': 'RealEstateListing',
  name: 'Two bedrooms by the beach',
  image: ['/1.jpg', { '@type': 'ImageObject', url: '/2.jpg' }],
  datePosted: '2026-06-19T16:53:33+07:00',
  about: {
    '@type': 'Apartment',
    numberOfBedrooms: 2,
    floorSize: { value: 65, unitCode: 'MTK' },
    amenityFeature: [
      { name: 'Pool', value: true },
      { name: 'Gym', value: false },
    ],
    address: { streetAddress: 'Patong', addressLocality: 'Kathu', addressRegion: 'Phuket' },
    geo: { latitude: 7.896, longitude: 98.299 },
  },
  offers: {
    price: '35000',
    priceCurrency: 'THB',
    priceSpecification: { eligibleQuantity: { value: 1, unitCode: 'MON' } },
  },
  ...more,
});
const list = (...items) => ({
  '@type': 'ItemList',
  itemListElement: items.map((item) => ({ '@type': 'ListItem', item })),
});
const page = (...blocks) =>
  `<html><body><h1>Home</h1>${blocks.map((block) => `<script type="application/ld+json">${JSON.stringify(block)}</script>`).join('')}</body></html>`;
const urlset = (lastmods) =>
  `<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">${Object.entries(lastmods)
    .map(([url, lastmod]) => `<url><loc>${url}</loc><lastmod>${lastmod}</lastmod></url>`)
    .join('')}</urlset>`;

async function startSite(pages) {
  const site = await serveSite(pages);
  const publish = (lastmod) => {
    const paths = Object.keys(pages).filter((path) => !/sitemap|robots/.test(path));
    pages['/sitemap.xml'] = urlset(Object.fromEntries(paths.map((path) => [site.origin + path, lastmod])));
  };
  publish('2020-01-01');
  const crawl = (before = undefined, path = '/sitemap.xml') =>
    read({ format: 'sitemap', location: site.origin + path }, before);
  const kinds = ({ rows }) => Object.fromEntries(rows.map((row) => [row.ref.replace(site.origin, ''), row.kind]));
  return { ...site, publish, crawl, kinds };
}

describe('a site', () => {
  it('is read as far as its time allows, and keeps the adverts of the pages that were not reached', async () => {
    const site = await startSite({ '/a': page(listing()), '/slow': page(listing()) });
    const before = await site.crawl();
    const clock = new AbortController();
    const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(clock.signal);
    onTestFinished(() => timeout.mockRestore());
    site.pages['/slow'] = () => clock.abort();
    site.pages['/sitemap.xml'] = urlset({ [`${site.origin}/a`]: '2020-01-01', [`${site.origin}/slow`]: '2020-02-02' });

    const after = await site.crawl(before);
    expect(site.kinds(after)).toEqual({ '/a': 'unchanged', '/slow': 'refused' });
    expect(after.rows[1].reason).toMatch(/time ran out/);
  });

  it('gives the listing of a page, whether alone, in a graph or in a list', async () => {
    const { about, ...rest } = listing();
    const site = await startSite({
      '/a': page(listing(), list(listing({ url: '/similar' }))),
      '/b': page({
        '@graph': [{ '@type': 'WebSite' }, { ...rest, about: { '@id': '#home' } }, { ...about, '@id': '#home' }],
      }),
      '/c': page(list(listing())),
    });
    const { facts } = await site.crawl();
    expect(facts).toMatchObject(
      ['/a', '/b', '/c'].map((path) => ({
        ref: site.origin + path,
        url: site.origin + path,
        deal: 'rent',
        type: 'condo',
        priceThb: 35_000,
        rentPeriod: 'month',
        bedrooms: 2,
        areaM2: 65,
        facilities: ['pool'],
        areaName: 'Patong',
        approximate: false,
        photos: [`${site.origin}/1.jpg`, `${site.origin}/2.jpg`],
      })),
    );
  });

  it('takes an offer with no period for a sale', async () => {
    const site = await startSite({
      '/a': page(
        listing({ name: 'Pool villa', about: { '@type': 'House', address: 'Rawai, Phuket' }, offers: { price: 9e6 } }),
      ),
    });
    expect((await site.crawl()).facts).toMatchObject([{ deal: 'sale', type: 'villa', areaName: 'Rawai' }]);
  });

  it('follows an index to gzipped sitemaps, and fails if one of them does', async () => {
    const site = await startSite({ '/a': page(listing()) });
    site.pages['/one.xml.gz'] = gzipSync(site.pages['/sitemap.xml']);
    const index = (...paths) =>
      `<sitemapindex>${paths.map((path) => `<sitemap><loc>${site.origin}${path}</loc></sitemap>`).join('')}</sitemapindex>`;
    site.pages['/index.xml'] = index('/one.xml.gz', '/index.xml');
    expect((await site.crawl(undefined, '/index.xml')).facts).toHaveLength(1);
    site.pages['/index.xml'] = index('/one.xml.gz', '/two.xml');
    await expect(site.crawl(undefined, '/index.xml')).rejects.toThrow(/HTTP 404 \(\/two.xml\)/);
  });

  it('fetches a page again only when its lastmod has changed', async () => {
    const site = await startSite({ '/a': page(listing()) });
    const first = await site.crawl();
    site.pages['/a'] = page(listing({ name: 'Renamed' }));
    expect(site.kinds(await site.crawl(first))).toEqual({ '/a': 'unchanged' });
    expect(site.paths().filter((path) => path === '/a')).toHaveLength(1);
    site.publish('2020-01-02');
    expect((await site.crawl(first)).facts).toMatchObject([{ titleEn: 'Renamed' }]);
  });

  it('closes a sold page, and refuses by ref what is dead or could not be seen', async () => {
    const one = page(listing());
    const site = await startSite({
      '/ok': one,
      '/gone': one,
      '/sold': one,
      '/down': one,
      '/list': page(list(listing({ url: '/x' }), listing({ url: '/y' }), listing({ url: '/ok' }))),
    });
    const first = await site.crawl();
    expect(first.facts).toHaveLength(6);
    Object.assign(site.pages, {
      '/gone': [404],
      '/down': [503],
      '/list': [403],
      '/sold': page(listing({ offers: { availability: 'https://schema.org/SoldOut' } })),
    });
    site.publish('2020-01-02');
    const second = await site.crawl(first);
    expect(site.kinds(second)).toEqual({
      '/ok': 'advert',

      '/gone': 'refused',
      '/sold': 'closed',
      '/down': 'refused',
      '/x': 'refused',
      '/y': 'refused',
    });
    expect(second.rows.filter((row) => row.kind === 'closed').map((row) => row.reason)).toEqual(['sold']);
    const unchecked = await read(
      { format: 'sitemap', location: `${site.origin}/sitemap.xml`, checkLinks: false },
      first,
    );
    expect(site.kinds(unchecked)).not.toHaveProperty('/gone');
  });

  it.each([
    ['robots.txt forbids it', { '/robots.txt': 'User-agent: *\nDisallow: /' }],
    ['robots.txt fails', { '/robots.txt': [500] }],
    ['every page is walled', { '/a': [403] }],
    ['the sitemap is cut short', { '/sitemap.xml': '<urlset><url>' }],
  ])('fails when %s', async (_, change) => {
    const site = await startSite({ '/a': page(listing()) });
    Object.assign(site.pages, change);
    await expect(site.crawl()).rejects.toThrow(SourceError);
  });
});
