import { gzipSync } from 'node:zlib';
import { loadBuffer } from 'cheerio';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { createLinkChecker, parseSources, SourceError } from '../../src/features/sources';
import { AdvertReader } from '../../src/features/sources/advert';
import { FIELDS } from '../../src/features/sources/fields';
import { loadDistricts } from '../../src/features/sources/values/districts';
import { goneNotice } from '../../src/features/sources/web/gone-notice';
import { listingsIn } from '../../src/features/sources/web/json-ld';
import { redirectTarget } from '../../src/features/sources/web/redirects';
import { OperatorError } from '../../src/operator-error';
import { read, readText, serveSite, sourceOf } from './support';

beforeAll(loadDistricts);

const runs = (numRuns) => ({ seed: 2569, numRuns });
const madeOf = (pieces, maxLength = 8) =>
  fc.array(fc.constantFrom(...pieces), { maxLength }).map((parts) => parts.join(''));
const WORDS =
  '0|1|25|๕|000|,|.|-|/| |(|)|e+9|k|m|ล้าน|ครึ่ง|สอง|ไร่|ตร.ว.|ละ|year|฿|Kata|Krabi|เมือง|\n|\0|\ud83d|<p>|&#0;|&#xd800;|https://a.example/|constructor|__proto__|°|:|2026'.split(
    '|',
  );
const text = fc.oneof(madeOf(WORDS), fc.string({ unit: 'binary' }));
const GOOD = { ref: '1', deal: 'rent', type: 'condo', price: '25000', city: 'Phuket' };

function expectStorable(row) {
  expect(JSON.stringify(row)).not.toMatch(/(?<!\\)\\u(?:0000|d[89a-f])/);
  if (row.kind !== 'advert') return;
  const { priceThb, lat, lng, bedrooms, areaM2, url, photos, postedAt } = row.facts;
  expect(Number.isSafeInteger(priceThb) && priceThb >= 500).toBe(true);
  expect(lat > 4 && lat < 22 && lng > 95 && lng < 108).toBe(true);
  expect(bedrooms === null || (Number.isInteger(bedrooms) && bedrooms <= 50)).toBe(true);
  expect(areaM2 === null || areaM2 > 0).toBe(true);
  expect(postedAt?.getTime()).not.toBeNaN();
  for (const link of [url ?? [], photos].flat()) expect(link).toMatch(/^https?:\/\//);
}

it('gives storable facts or a reason for any cells', () => {
  const reader = new AdvertReader(sourceOf({ format: 'csv', location: 'x' }));
  const cells = fc.dictionary(fc.constantFrom(...FIELDS), text, { maxKeys: 5 });
  fc.assert(
    fc.property(cells, (some) => expectStorable(reader.read(1, '', { ...GOOD, ...some }))),
    runs(5000),
  );
});

const DOCUMENTS = {
  csv: 'ref,deal,type,price,city,description\n1,rent,condo,"25,000",Phuket,"ดี\nมาก"\n2,sale,land,900000,Krabi,\n',
  json: JSON.stringify([GOOD, { ...GOOD, ref: 2, photos: [{ url: 'x' }] }]),
  trovit:
    '<trovit><ad><id>1</id><type>For Rent</type><price period="monthly"><![CDATA[9000]]></price><title>บ้านเดี่ยว</title><city>Phuket</city></ad></trovit>',
  propertyhub:
    '{"listingCount":1,"listingData":[{"refNo":"1","postType":"FOR_SALE","propertyType":"HOME","price":{"forSale":{"price":900000}},"location":{"lat":7.8,"lng":98.3}}]}',
};

/** A document with a few bytes cut out or put in. */
function damaged(document) {
  const insert = fc.oneof(
    madeOf([...'"\',;\n\r{}[]:<>/&\\ \0', '\\ud800', 'null', '<a>']).map((piece) => Buffer.from(piece)),
    fc.uint8Array({ maxLength: 4 }),
  );
  const edits = fc.array(fc.tuple(fc.nat(document.length), fc.nat(12), insert), { minLength: 1, maxLength: 3 });
  return edits.map((changes) =>
    changes.reduce(
      (all, [at, cut, added]) => Buffer.concat([all.subarray(0, at), added, all.subarray(at + cut)]),
      Buffer.from(document),
    ),
  );
}

async function expectRowsOrSourceError(reading) {
  const outcome = await reading.catch((error) => error);
  if (outcome instanceof Error) expect(outcome).toBeInstanceOf(SourceError);
  else outcome.rows.forEach(expectStorable);
}

it.each([
  ...Object.entries(DOCUMENTS).map(([format, document]) => [format, format, document]),
  ['jsonl', 'json', `${JSON.stringify(GOOD)}\n${JSON.stringify({ ...GOOD, ref: 2, posted_at: '03/04/2026' })}\n`],
  ['csv.gz', 'csv', gzipSync(DOCUMENTS.csv)],
])('reads damaged %s, or fails with a SourceError', async (ending, format, document) => {
  const check = (bytes) => expectRowsOrSourceError(readText(format, bytes, { location: `feed.${ending}` }));
  await fc.assert(fc.asyncProperty(damaged(document), check), runs(400));
});

it('reads a site whose sitemap and robots.txt are damaged, or fails with a SourceError', async () => {
  const site = await serveSite({ '/1': '<h1>Condo</h1>' });
  // The address itself stays whole, so that no other host is visited.
  const around = fc.tuple(damaged('<urlset><url><lastmod>2026-02-01</lastmod>'), damaged('</url></urlset>'));
  const check = ([start, end], robots) => {
    site.pages['/sitemap.xml'] = Buffer.concat([start, Buffer.from('<loc>/1</loc>'), end]);
    site.pages['/robots.txt'] = robots;
    return expectRowsOrSourceError(read({ format: 'sitemap', location: `${site.origin}/sitemap.xml` }));
  };
  await fc.assert(
    fc.asyncProperty(around, damaged('User-agent: *\nDisallow: /search*\nAllow: /$\n'), check),
    runs(150),
  );
});

it('gives a verdict on any answer to a visit', async () => {
  const site = await serveSite();
  const source = sourceOf({ format: 'csv', location: `${site.origin}/feed` });
  const value = madeOf([
    'gzip',
    'text/html',
    '; charset=',
    'tis-620',
    'utf-16',
    'x-user-defined',
    '"',
    '-',
    'x',
    '\xe0',
  ]);
  const headers = fc.dictionary(fc.constantFrom('content-type', 'content-encoding', 'retry-after', 'date'), value);
  const check = async (status, sent, body) => {
    site.pages['/1'] = [status, sent, body];
    const { kind } = await createLinkChecker().check(`${site.origin}/1`, source);
    expect(['alive', 'dead', 'unreachable', 'unknown']).toContain(kind);
  };
  const status = fc.constantFrom(200, 200, 202, 301, 403, 404, 503);
  await fc.assert(
    fc.asyncProperty(status, headers, damaged('<meta charset="utf-8"><h1>ขายแล้ว</h1>'), check),
    runs(200),
  );
});

it.each(['json', 'trovit', 'propertyhub'])('fails on %s cut at any point', async (format) => {
  const bytes = Buffer.from(DOCUMENTS[format]);
  for (let end = 0; end < bytes.length; end++)
    await expect(readText(format, bytes.subarray(0, end))).rejects.toThrow(SourceError);
});

it('reads back any text that a CSV writer wrote, across the pieces of a long file', async () => {
  const description = madeOf([...'",;\n\t กa', '😀', 'x'.repeat(3000)], 12).map((middle) => `(${middle})`);
  const check = async (descriptions, delimiter, record_delimiter) => {
    const records = descriptions.map((each, ref) => ({ ...GOOD, ref, description: each }));
    const { facts } = await readText(
      'csv',
      stringify(records, { header: true, delimiter, record_delimiter, quoted_match: '\n' }),
    );
    expect(facts.map((advert) => advert.description)).toEqual(
      descriptions.map((each) => each.slice(0, 10_000).replace(/\n{3,}/g, '\n\n')),
    );
  };
  await fc.assert(
    fc.asyncProperty(
      fc.array(description, { minLength: 1, maxLength: 60, size: 'max' }),
      fc.constantFrom(',', ';', '\t'),
      fc.constantFrom('\n', '\r\n'),
      check,
    ),
    runs(80),
  );
});

it('reads any page', () => {
  const keys = fc.constantFrom(
    'about',
    'offers',
    'address',
    'geo',
    'image',
    'url',
    'name',
    'floorSize',
    'amenityFeature',
    'priceSpecification',
    '@id',
    '@graph',
    'toString',
  );
  const { value } = fc.letrec((tie) => ({
    value: fc.oneof(
      { maxDepth: 3 },
      fc.jsonValue({ maxDepth: 1 }),
      fc.dictionary(keys, tie('value')),
      fc.array(tie('value'), { maxLength: 2 }),
    ),
  }));
  const markup = madeOf(
    ['<h1>', '</h1>', '<div class="price">', '</div>', '<aside>', '<b>', 'Sold', 'ขายแล้ว', '<', '<!--', '฿1,000'],
    15,
  );
  const reader = new AdvertReader(sourceOf({ format: 'csv', location: 'x' }));
  const check = (node, body) => {
    const block = JSON.stringify({ ...node, '@type': 'RealEstateListing' }).replaceAll('<', '\\u003c');
    const $ = loadBuffer(Buffer.from(`<script type="application/ld+json">${block}</script>${body}`));
    expectStorable(reader.read(1, '', { ...listingsIn($, 'https://a.example/').own, ref: '1' }));
    expect([undefined, 'sold']).toContain(goneNotice($)?.reason);
  };
  fc.assert(fc.property(fc.dictionary(keys, value), markup, check), runs(500));
});

it('judges any redirect, and one to the same address as the advert', () => {
  const url = fc.webUrl({ withQueryParameters: true }).map((address) => new URL(address));
  const check = (from, to) => {
    expect(['own', 'home_or_search', 'wall', 'other']).toContain(redirectTarget(from, to));
    expect(redirectTarget(from, from)).toBe('own');
  };
  fc.assert(fc.property(url, url, check), runs(300));
});

it('takes any sources file, or says what is wrong with it', () => {
  const keys = fc.constantFrom(
    'portal',
    'format',
    'location',
    'columns',
    'defaults',
    'headers',
    'checkLinks',
    'requestsPerSecond',
  );
  const check = (change) => {
    try {
      expect(parseSources([{ portal: 'A', format: 'csv', location: 'a.csv', ...change }], '/feeds')).toHaveLength(1);
    } catch (error) {
      expect(error).toBeInstanceOf(OperatorError);
    }
  };
  fc.assert(fc.property(fc.dictionary(keys, fc.oneof(text, fc.jsonValue()), { maxKeys: 2 }), check), runs(500));
});
