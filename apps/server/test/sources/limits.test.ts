import { writeFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { createGzip, crc32 } from 'node:zlib';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { emptyInstall } from '../catalogue/dump';
import { runCommand, startServeCommand } from '../support/command';
import { caller } from '../support/server';
import { serveSite } from './support';

/** It holds for each thread. A process that passes it dies. */
const CAPPED = { nodeOptions: ['--max-old-space-size=128'] };
const HOME = { deal: 'rent', type: 'condo', price: 9000, city: 'Phuket' };

/** A page that repeats its middle for as long as it is read, or so many times. */
const streamed =
  (start, middle, { times = Infinity, end = '', gzip = false } = {}) =>
  (_, response) => {
    const pieces = Readable.from(
      (function* () {
        yield start;
        for (let turn = 0; turn < times; turn++) yield typeof middle === 'function' ? middle(turn) : middle;
        yield end;
      })(),
    );
    response.on('close', () => pieces.destroy());
    (gzip ? pieces.pipe(createGzip({ level: gzip })) : pieces).pipe(response);
  };

async function installWith(site, formats) {
  const install = await emptyInstall();
  const entries = Object.entries(formats).map(([portal, format]) => ({
    portal,
    format,
    location: `${site.origin}/${portal}`,
    checkLinks: false,
    requestsPerSecond: 1000,
  }));
  await writeFile(install.env.SOURCES_FILE, JSON.stringify(entries));
  return install;
}

async function dryRun(feeds) {
  const site = await serveSite(Object.fromEntries(feeds.map(([name, , page]) => [`/${name}`, page])));
  const { env } = await installWith(site, Object.fromEntries(feeds));
  const { stdout, stderr } = await runCommand(['ingest', '--dry-run', '--json'], env, CAPPED);
  expect(stdout, stderr).not.toBe('');
  return JSON.parse(stdout).sources;
}

test('feeds that never end are each refused at a stated limit, under a memory cap', async () => {
  const [letters, blanks] = ['x'.repeat(60_000), `${' '.repeat(60_000)}\n`];
  const longEntry = (turn) => `<url><loc>none</loc><note>${String(turn).repeat(9000)}</note></url>`;
  const feeds = [
    ['csv-row', 'csv', streamed('ref,price\n1,', letters), /Row 2 is longer than 262144 characters/],
    ['csv-rows', 'csv', streamed('ref,price\n', '\n'.repeat(60_000)), /more than 2000000 rows/],
    ['json-row', 'json', streamed('[{"title":"', letters), /longer than 262144 characters/],
    ['xml-row', 'trovit', streamed('<trovit><ad><title>', letters), /longer than 262144 characters/],
    ['json-nesting', 'json', streamed('', '['.repeat(60_000)), /nested more than 32 deep/],
    ['xml-nesting', 'trovit', streamed('<trovit>', '<a>'.repeat(20_000)), /nested more than 32 deep/],
    ['gzip-bomb', 'csv', streamed('ref,price\n', blanks, { gzip: 9 }), /expands more than 500 times/],
    ['past-gzip', 'sitemap', streamed('<urlset>', longEntry, { gzip: 1 }), /larger than 50 MB/],
    ['announced', 'csv', (_, response) => response.writeHead(200, { 'content-length': 3e9 }).write('r'), /2048 MB/],
  ];
  expect(await dryRun(feeds)).toMatchObject(
    feeds.map(([portal, , , message]) => ({ portal, outcome: 'failed', error: expect.stringMatching(message) })),
  );
});

test('a JSON feed that would not fit in memory is read as it comes, also from inside a document', async () => {
  // Empty objects take far more memory than text, which keeps the feed short.
  const padding = Array(8000).fill({});
  const item = (fields) => (turn) => `${turn > 0 ? ',' : ''}${JSON.stringify({ ...fields(turn), padding })}`;
  const whole = { times: 400, end: ']}' };
  const feeds = [
    [
      'json',
      'json',
      streamed(
        '{"data":[',
        item((ref) => ({ ...HOME, ref })),
        whole,
      ),
    ],
    [
      'propertyhub',
      'propertyhub',
      streamed(
        '{"listingData":[',
        item((refNo) => ({ refNo })),
        whole,
      ),
    ],
  ];
  expect(await dryRun(feeds)).toMatchObject([{ added: 400 }, { refused: 400 }]);
});

test('a photo of too many pixels or bytes is refused undecoded, and the server goes on', async () => {
  const small = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  // Its header now promises 3.6 billion pixels.
  const huge = Buffer.from(small);
  for (const offset of [16, 20]) huge.writeUInt32BE(60_000, offset);
  huge.writeUInt32BE(crc32(huge.subarray(12, 29)), 29);
  const site = await serveSite({
    '/feed': JSON.stringify([{ ...HOME, ref: 1, photos: ['/huge', '/endless', '/small'] }]),
    '/huge': huge,
    '/endless': streamed('', 'x'.repeat(60_000)),
    '/small': small,
  });
  const { env } = await installWith(site, { feed: 'json' });
  const server = await startServeCommand({ ...env, LOG_LEVEL: 'debug' }, ['--no-jobs'], CAPPED);
  onTestFinished(() => server.stop());
  await runCommand(['ingest'], env);
  const listed = async () => (await caller(server.url)('GET', '/listings?deal=rent')).body.items;
  await expect.poll(listed, { timeout: 60_000 }).toHaveLength(1);

  const statuses = [];
  for (const path of (await listed())[0].photos)
    statuses.push((await fetch(`${server.url}${path}?fallback=none`)).status);
  expect(statuses).toEqual([404, 404, 200]);
  await expect.poll(() => server.output.stderr).toMatch(/exceeds pixel limit/);
  await expect.poll(() => server.output.stderr).toMatch(/larger than 20 MB/);
});
