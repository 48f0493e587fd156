import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { loadSources, SourceError } from '../../src/features/sources';
import { OperatorError } from '../../src/operator-error';
import { dir, read, readText, serveSite, sourceOf } from './support';

const HEADER = 'ref,deal,type,title_th,price,city,area';
const ROWS = ['A1,rent,condo,คอนโดกะตะ,"25,000",Phuket,Kata', 'A2,sale,villa,"วิลล่า ""ใหม่""",9000000,Phuket,Rawai'];
const CSV = `${[HEADER, ...ROWS].join('\n')}\n`;

async function expectFailure(reading, message) {
  const error = await reading.then(
    () => null,
    (thrown) => thrown,
  );
  expect(error).toBeInstanceOf(SourceError);
  expect(error.message).toMatch(message);
}

describe('csv', () => {
  it.each([
    ['a BOM and Windows line ends', `\ufeff${CSV.replaceAll('\n', '\r\n')}`],
    ['old Mac line ends', CSV.replaceAll('\n', '\r')],
    ['no last line end', CSV.trim()],
    ['semicolons', `sep=;\n${CSV.replace(/,(?!000)/g, ';')}`],
    ['tabs', CSV.replace(/,(?!000)/g, '\t')],
    ['spaces after commas', CSV.replace(/,(?!000)/g, ', ')],
    ['another header case', CSV.replace(HEADER, 'REF,Deal, Type ,Title TH,PRICE,City,Area')],
    ['title lines and blank rows', `Our stock, March\n,,,\n\n${CSV.replace('Kata\n', 'Kata\n,,,,,,\n\n')}\n`],
    ['a repeated header', CSV.replace('Kata\n', `Kata\n${HEADER}\n`)],
    ['empty columns', CSV.replaceAll('\n', ',,\n')],
    ['gzip', gzipSync(CSV)],
  ])('gives the clean result for %s', async (_, content) => {
    const { rows, facts } = await readText('csv', content);
    expect(rows).toHaveLength(2);
    expect(facts).toEqual((await readText('csv', CSV)).facts);
    expect(facts.map((advert) => advert.titleTh)).toEqual(['คอนโดกะตะ', 'วิลล่า "ใหม่"']);
  });

  it('maps columns and fills blanks from the defaults', async () => {
    const entry = {
      columns: { ref: 'รหัส', price: 'ราคา (บาท)' },
      defaults: { deal: 'rent', type: 'condo', city: 'Phuket' },
    };
    const { facts } = await readText('csv', 'รหัส,ราคา (บาท),type\n7,9000,\n8,9500,house\n', entry);
    expect(facts).toMatchObject([
      { ref: '7', priceThb: 9000, type: 'condo' },
      { ref: '8', type: 'house' },
    ]);
  });

  it.each([
    ['B,rent,condo,"Open quote,9000,Phuket,Kata', /never closed/],
    ['B,rent,condo,Fine,9,000,Phuket,Kata', /8 cells/],
    ['B,rent,condo,Fine,call,Phuket,Kata', /price/],
  ])('loses only the bad row %s', async (bad, reason) => {
    const { rows } = await readText('csv', `${[HEADER, bad, ...ROWS].join('\n')}\n`);
    expect(rows).toMatchObject([
      { kind: 'refused', row: 2, ref: 'B', reason: expect.stringMatching(reason) },
      { kind: 'advert', row: 3 },
      { kind: 'advert', row: 4 },
    ]);
  });

  it('skips unchanged rows until the mapping changes', async () => {
    const first = await readText('csv', CSV);
    expect((await readText('csv', CSV.replace('25,000', '24,000'), {}, first)).kinds).toEqual({
      A1: 'advert',
      A2: 'unchanged',
    });
    expect((await readText('csv', CSV, { defaults: { bedrooms: 2 } }, first)).kinds).toEqual({
      A1: 'advert',
      A2: 'advert',
    });
  });

  it('reads a header alone as an empty feed', async () => expect((await readText('csv', HEADER)).rows).toEqual([]));

  it.each([
    [
      'Thai Windows text',
      Buffer.concat([
        Buffer.from(`${HEADER}\nA,rent,condo,`),
        Buffer.from([0xa4, 0xcd, 0xb9]),
        Buffer.from(',9000,Phuket,\n'),
      ]),
      /not UTF-8/,
    ],
    ['UTF-16', Buffer.from(`\ufeff${CSV}`, 'utf16le'), /not UTF-8/],
    ['nothing', '', /empty/],
    ['no price column', 'ref,cost\n1,2\n', /no column "price".*ref, cost/],
    ['a row cut short', CSV.slice(0, -20), /cut short/],
    ['a gzip cut short', gzipSync(CSV).subarray(0, -12), /cut short/],
    ['a gzip of next to nothing', gzipSync(CSV + `${' '.repeat(200_000)}\n`.repeat(200)), /expands/],
    ['an endless row', `${CSV}${'x'.repeat(400_000)}`, /longer than/],
    ['a web page', '<!DOCTYPE html><title>Just a moment</title>', /web page/],
  ])('fails on %s', (_, content, message) => expectFailure(readText('csv', content), message));

  it('knows the usual Thai headers, and names the columns that it does not read', async () => {
    const { unusedColumns } = await readText('csv', 'Code,ราคา,ห้องน้ำ,สถานะ,ชั้น,,Agent\n', { columns: { ref: 'code' } });
    expect(unusedColumns).toEqual(['ชั้น', 'Agent']);
  });

  it('fails when a mapped column is gone', () =>
    expectFailure(readText('csv', CSV, { columns: { bedrooms: 'Beds' } }), /no column "Beds"/));
  it('fails on a missing file', () => expectFailure(read({ format: 'csv', location: 'absent.csv' }), /absent\.csv/));
});

describe('json', () => {
  const item = {
    ref: 1,
    deal: 'rent',
    type: 'condo',
    Price: 9000,
    city: 'Phuket',
    bedrooms: null,
    facilities: ['pool'],
    photos: [{ url: 'https://a.example/1.jpg' }],
    geo: { y: 7.82, x: 98.3 },
  };
  const columns = { lat: 'geo.y', lng: 'geo.x' };
  const text = JSON.stringify(item);

  it.each([
    ['a list', `[${text}]`, 'a.json'],
    ['a wrapped list', `{"total":1,"meta":{"page":1},"tags":["x"],"homes":[${text}]}`, 'a.json'],
    ['lines', `${text}\n`, 'a.jsonl'],
  ])('reads %s', async (_, content, location) => {
    const { rows } = await readText('json', content, { columns, location });
    expect(rows).toMatchObject([
      {
        facts: {
          ref: '1',
          priceThb: 9000,
          bedrooms: null,
          facilities: ['pool'],
          photos: ['https://a.example/1.jpg'],
          areaName: 'Kata',
        },
      },
    ]);
  });

  it('keeps every digit of a long ref, and loses only a row that is no object', async () => {
    const { rows } = await readText('json', `[null,${text.replace('"ref":1', '"ref":12345678901234567891')}]`);
    expect(rows).toMatchObject([
      { kind: 'refused', row: 1 },
      { kind: 'advert', ref: '12345678901234567891' },
    ]);
  });

  it.each(['[]', '{"data":[]}'])('reads %s as an empty feed', async (content) =>
    expect((await readText('json', content)).rows).toEqual([]),
  );

  it.each([
    [`[${text},`, /cut short/],
    [`[${text}] oops`, /not valid JSON/],
    ['[\n{"title":"คอนโดวิวทะเล"},\n{"price":NaN}\n]', /not valid JSON, at line 3: Unexpected "N"\. /],
    [`[\n${`${text},\n`.repeat(300)}]`, /at line 302: .* no comma before/],
    ['{"error":"quota"}', /no list/],
    ['{"errors":[{"code":1}]}', /No row has "price"/],
    [`{"data":[${text}],"next":"https://a.example/page/2"}`, /one page/],
    ['['.repeat(100), /nested/],
    [`["${'x'.repeat(400_000)}"]`, /longer than/],
  ])('fails on a broken document (%#)', (content, message) => expectFailure(readText('json', content), message));
});

describe('trovit', () => {
  const ad = (id, more) => `<ad><id><![CDATA[${id}]]></id>${more}<city>Kathu</city><region>Phuket</region></ad>`;
  const feed = (...ads) => `\n<?xml version="1.0" encoding="utf-8"?>\n<trovit>${ads.join('\n')}</trovit>`;
  const condo = ad(
    'T1',
    `<url>https://a.example/1</url><title>คอนโดป่าตอง</title><type>For rent</type><content>Sea &amp; sand</content>
    <price period="monthly" currency="THB">25000</price><property_type>Apartment</property_type><city_area>Patong</city_area>
    <floor_area unit="feet">1000</floor_area><rooms>2</rooms><bathrooms/><parking>0</parking><is_furnished>1</is_furnished>
    <pictures><picture><picture_url>https://a.example/1.jpg</picture_url></picture><picture><picture_url>https://a.example/2.jpg</picture_url></picture></pictures>
    <date>28/2/2026 17:30</date><expiration_date>2026/06/01</expiration_date>`,
  );

  it('reads homes and land, and refuses holiday lets, parking and other currencies', async () => {
    const { rows } = await readText(
      'trovit',
      feed(
        condo,
        ad('T2', '<type>Land For Sale</type><price>5000000</price><plot_area>800</plot_area>'),
        ad('T3', '<type>For Rent</type><property_type>Villa</property_type><price period="daily">9000</price>'),
        ad('T4', '<type>Parking For Rent</type><price>900</price>'),
        ad('T5', '<type>For Sale</type><property_type>Villa</property_type><price currency="EUR">900000</price>'),
      ),
    );
    expect(rows[0].facts).toMatchObject({
      ref: 'T1',
      deal: 'rent',
      type: 'condo',
      titleTh: 'คอนโดป่าตอง',
      description: 'Sea & sand',
      priceThb: 25_000,
      areaM2: 92.9,
      bedrooms: 2,
      bathrooms: null,
      facilities: ['furnished'],
      city: 'Phuket',
      areaName: 'Patong',
      photos: ['https://a.example/1.jpg', 'https://a.example/2.jpg'],
      postedAt: new Date('2026-02-28T10:30Z'),
      expiresAt: new Date('2026-06-01T16:59:59.999Z'),
    });
    expect(rows[1].facts).toMatchObject({ type: 'land', deal: 'sale', areaM2: 800 });
    expect(
      rows
        .slice(2)
        .map((row) => row.reason)
        .join(),
    ).toMatch(/holiday let.*parking.*not in baht/);
  });

  it.each([
    [feed(condo).slice(0, -9), /cut short/],
    ['<error>Denied</error>', /not in its format/],
    ['Denied', /not valid XML/],
    [`<!DOCTYPE trovit [<!ENTITY a "aaaa">]><trovit>${ad('T', '<title>&a;</title>')}</trovit>`, /entity/],
    [`<trovit>${'<a>'.repeat(100)}`, /nested/],
    [feed(ad('T', `<content>${'x'.repeat(400_000)}</content>`)), /longer than/],
  ])('fails on a broken document (%#)', (content, message) => expectFailure(readText('trovit', content), message));
});

describe('propertyhub', () => {
  const studio = {
    refNo: 'P1',
    postType: 'FOR_RENT',
    propertyType: 'CONDO',
    roomType: 'STUDIO',
    numberOfBed: 1,
    title: { en: 'Bright room' },
    floorArea: 28,
    price: { forRent: { priceType: 'AMOUNT', price: 12_000 }, forSale: { priceType: 'AMOUNT', price: 2e6 } },
    amenities: { allowPet: true, hasFurniture: false },
    pictures: {
      buildingAndFacilities: ['https://a.example/lobby.jpg'],
      listing: [{ url: 'https://a.example/room.jpg' }],
    },
    contactInformation: { name: 'SECRET' },
    remark: 'SECRET',
  };
  const land = {
    refNo: 'P2',
    postType: 'FOR_SALE',
    propertyType: 'LAND',
    landArea: 100,
    price: { forSale: { priceType: 'AMOUNT', price: 4e6 } },
    location: { lat: 7.78, lng: 98.325 },
  };
  const feed = (listingData, listingCount = listingData.length) => JSON.stringify({ listingData, listingCount });

  it('reads its listings, and nothing private', async () => {
    const listings = [
      studio,
      land,
      { ...studio, refNo: 'P3', roomType: 'DUPLEX_TWO_BED', numberOfBed: undefined },
      { ...land, refNo: 'P4', price: { forSale: { priceType: 'CALL', price: 1e6 } } },
    ];
    const { rows } = await readText('propertyhub', feed(listings), { defaults: { city: 'Phuket', area: 'Kata' } });
    expect(rows).toMatchObject([
      {
        facts: {
          type: 'condo',
          bedrooms: 0,
          priceThb: 12_000,
          url: null,
          facilities: ['pet_friendly'],
          areaName: 'Kata',
          photos: ['https://a.example/room.jpg', 'https://a.example/lobby.jpg'],
        },
      },
      { facts: { type: 'land', areaM2: 400, areaName: 'Rawai', approximate: false } },
      { facts: { bedrooms: 2 } },
      { kind: 'refused', ref: 'P4' },
    ]);
    expect(JSON.stringify(rows)).not.toContain('SECRET');
  });

  it('refuses a condo with no place when there is no default', async () => {
    expect((await readText('propertyhub', feed([studio]))).rows).toMatchObject([
      { kind: 'refused', reason: expect.stringMatching(/^No place.*"defaults"/) },
    ]);
  });
  it('fails when it holds fewer than it counts', () =>
    expectFailure(readText('propertyhub', feed([land], 2)), /cut short/));
  it('fails on other JSON', () => expectFailure(readText('propertyhub', '{"message":"no"}'), /not a PropertyHub feed/));
});

describe('a feed over HTTP', () => {
  it('sends its headers, takes gzip and asks whether it has changed', async () => {
    const site = await serveSite({
      '/feed': ({ headers }, response) => {
        if (headers.authorization !== 'Bearer key') response.writeHead(401).end();
        else if (headers['if-none-match'] === '"v1"') response.writeHead(304).end();
        else response.writeHead(200, { etag: '"v1"', 'content-encoding': 'gzip' }).end(gzipSync(CSV));
      },
    });
    const entry = { format: 'csv', location: `${site.origin}/feed`, headers: { Authorization: 'Bearer key' } };
    const first = await read(entry);
    expect(first.facts).toHaveLength(2);
    expect(await read(entry, first)).toMatchObject({ notModified: true, rows: [], validator: first.validator });
    expect((await read({ ...entry, defaults: { bedrooms: 1 } }, first)).facts).toHaveLength(2);
  });

  it.each([
    ['an outage', [503], /HTTP 503/],
    ['an empty 202', [202], /HTTP 202/],
    ['a challenge page', '<html><title>Just a moment...</title></html>', /challenge/],
    ['half a gzip', [200, { 'content-encoding': 'gzip' }, gzipSync(CSV).subarray(0, -8)], /could not be fetched/],
    ['a dropped connection', (_, response) => response.write(CSV, () => response.destroy()), /could not be fetched/],
    ['too many bytes', (_, response) => response.writeHead(200, { 'content-length': 3e9 }).write(CSV), /larger than/],
  ])('fails on %s', async (_, page, message) => {
    const site = await serveSite({ '/feed': page });
    await expectFailure(read({ format: 'csv', location: `${site.origin}/feed` }), message);
  });
});

describe('the sources file', () => {
  const file = join(dir, 'sources.json');
  const entry = { portal: 'A', format: 'csv', location: 'a.csv' };

  it('fills in the defaults and finds files beside itself', async () => {
    writeFileSync(file, `\ufeff${JSON.stringify([entry])}`);
    expect(await loadSources(file)).toMatchObject([
      { location: join(dir, 'a.csv'), checkLinks: true, requestsPerSecond: 2 },
    ]);
  });

  it.each([
    ['[{', /cannot be read as JSON/],
    ['{}', /must hold a list/],
    [JSON.stringify([entry, entry]), /source 2: .*named twice/],
  ])('names the fault in %s', async (content, message) => {
    writeFileSync(file, content);
    await expect(loadSources(file)).rejects.toThrow(OperatorError);
    await expect(loadSources(file)).rejects.toThrow(message);
  });

  it.each([
    [{ format: 'xlsx' }, /format/],
    [{ checklinks: false }, /checklinks.*The settings are .*checkLinks/],
    [{ location: undefined }, /location: is missing/],
    [{ portal: 'A\nB' }, /portal: must be one line/],
    [{ columns: { cost: 'Price' } }, /cost.*The fields are/],
    [{ location: 'ftp://a.example/feed' }, /location/],
    [{ location: 'https://me:secret@a.example/' }, /password/],
    [{ format: 'sitemap' }, /http/],
    [{ defaults: { city: 'Pucket' } }, /defaults.city/],
    [{ defaults: { deal: 'both' } }, /defaults.deal/],
  ])('refuses %o', (change, message) => expect(() => sourceOf({ ...entry, ...change })).toThrow(message));
});
