import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { createLinkChecker, guardedFetch } from '../../src/features/sources';
import { isPublicAddress } from '../../src/features/sources/web/guarded-fetch';
import { serveSite, sourceOf } from './support';

const page = (body, title = 'Kata condo') =>
  `<!doctype html><html><head><title>${title}</title></head><body class="has-sidebar">${body}</body></html>`;
const ADVERT = '<h1>Kata condo</h1><p class="price">฿25,000</p>';
const to = (location, status = 302) => [status, { location }];
const sourceAt = (site, more = {}) => sourceOf({ format: 'csv', location: `${site.origin}/feed`, ...more });

describe('guardedFetch', () => {
  it('tells public addresses from the rest', () => {
    const hidden = [
      '127.0.0.1',
      '10.1.2.3',
      '172.16.0.1',
      '192.168.1.1',
      '169.254.1.1',
      '100.64.0.1',
      '0.0.0.0',
      '::1',
      '::',
      'fd00::1',
      'fe80::1',
      '::ffff:10.0.0.1',
      '64:ff9b::a00:1',
      '::a00:1',
    ];
    expect(hidden.filter(isPublicAddress)).toEqual([]);
    expect(['203.150.1.1', '2403:6200::1'].every(isPublicAddress)).toBe(true);
  });

  it('reaches a loopback address only on the allowed origin, by number, name or redirect', async () => {
    const other = await serveSite({ '/': 'private' });
    const own = await serveSite({ '/': 'ours' });
    const options = { allowedOrigin: own.origin, maxBytes: 100 };
    expect(String(await (await guardedFetch(own.origin, options)).bytes())).toBe('ours');
    for (const host of ['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]']) {
      own.pages['/away'] = to(`http://${host}:${other.port}/`);
      await expect(guardedFetch(`http://${host}:${other.port}/`, options)).rejects.toMatchObject({ kind: 'forbidden' });
      await expect(guardedFetch(`${own.origin}/away`, options)).rejects.toMatchObject({ kind: 'forbidden' });
    }
    expect(other.requests).toEqual([]);
  });

  it('caps redirects, size after gzip, and time', async () => {
    const site = await serveSite({
      '/loop': to('/loop'),
      '/bomb': [200, { 'content-encoding': 'gzip' }, gzipSync(Buffer.alloc(5e6))],
      '/drip': (_, response) => response.write('a'),
    });
    const get = async (path, more = {}) =>
      (await guardedFetch(site.origin + path, { allowedOrigin: site.origin, maxBytes: 1e5, ...more })).bytes();
    await expect(get('/loop')).rejects.toMatchObject({ kind: 'redirects' });
    await expect(get('/bomb')).rejects.toMatchObject({ kind: 'too_large' });
    await expect(get('/drip', { timeoutMs: 100 })).rejects.toMatchObject({ kind: 'unreachable', message: 'timed out' });
  });
});

describe('link verdicts', () => {
  async function verdictOf(answer, more = {}, path = '/ad/kata-condo-1234') {
    const site = await serveSite({ [path]: answer, ...more });
    const verdict = await createLinkChecker().check(site.origin + path, sourceAt(site));
    return { ...verdict, movedTo: verdict.movedTo?.replace(site.origin, '') };
  }

  it.each([
    [404, 'dead'],
    [410, 'dead'],
    [401, 'unknown'],
    [403, 'unknown'],
    [429, 'unknown'],
    [202, 'unknown'],
    [200, 'unknown'],
    [500, 'unreachable'],
    [503, 'unreachable'],
  ])('takes an empty %i as %s', async (status, kind) => expect((await verdictOf([status])).kind).toBe(kind));

  it.each([
    '/',
    '/th/',
    '/index.html',
    '/search?q=kata&from=1234',
    '/ad',
    '/en/properties',
    '/condos-for-rent/phuket',
    '/ค้นหา',
  ])('takes a redirect to %s as dead', async (target) => {
    expect((await verdictOf(to(encodeURI(target)), { [target]: page('<h1>Homes</h1>') })).kind).toBe('dead');
  });

  it.each([
    '/ad/kata-condo-sea-view-1234',
    '/th/ad/kata-condo-1234/',
    '/condos-for-rent/1234',
    '/homes/a-wholly-new-slug',
    '/?p=1234',
    '/ประกาศ/1234',
  ])('keeps the new address %s', async (target) => {
    const verdict = await verdictOf(to(Buffer.from(target).toString('latin1'), 308), { [target]: page(ADVERT) });
    expect(verdict).toEqual({ kind: 'alive', movedTo: encodeURI(target) });
  });

  it('tells a redirect that drops the id from one that drops tracking', async () => {
    expect((await verdictOf(to('/ad/villa'), { '/ad/villa': page(ADVERT) }, '/ad/villa?partner_id=2024')).kind).toBe(
      'alive',
    );
    expect((await verdictOf(to('/view.php'), { '/view.php': page('<h1>Homes</h1>') }, '/view.php?id=77')).kind).toBe(
      'dead',
    );
  });

  it('takes a redirect to a search page that robots.txt forbids as dead', async () => {
    expect((await verdictOf(to('/search'), { '/robots.txt': 'User-agent: *\nDisallow: /search' }, '/ad/a')).kind).toBe(
      'dead',
    );
  });

  it('knows nothing behind a sign-in or a challenge', async () => {
    expect((await verdictOf(to('/login?next=1234'), { '/login?next=1234': page('Sign in') })).kind).toBe('unknown');
    expect((await verdictOf(page('Wait', 'Just a moment...'))).kind).toBe('unknown');
  });

  it.each([
    '<h1>Kata condo</h1><p class="price">Sold</p>',
    '<h1>Kata condo</h1><div>ขายแล้ว</div><aside>฿3,000,000</aside>',
    '<h1>Kata condo</h1><p>Price: <b>SOLD</b></p>',
    '<h1>[RENTED] Kata condo</h1><p>฿25,000</p>',
    '<h1>Page not found</h1>',
    `${ADVERT}<span class="badge">Rented</span>`,
    `${ADVERT}<dl><dt>สถานะ</dt><dd>ปล่อยเช่าแล้ว</dd></dl>`,
    `<div class="alert">Sorry, this listing is <b>no longer available</b>. <a href="/">Search</a></div>${ADVERT}`,
    '<main><p>This property has been sold.</p></main>',
    '<p>ขออภัย ประกาศนี้ถูกลบแล้ว</p>',
    '<h2>ไม่พบประกาศที่คุณต้องการ</h2>',
    'This advert has expired',
  ])('finds the advert gone in %s', async (body) => expect((await verdictOf(page(body))).kind).toBe('dead'));

  it.each([
    '<aside><span class="price">Sold</span></aside>',
    '<div id="sidebar"><p>This property has been sold.</p></div>',
    '<h2>Similar homes</h2><div><span class="badge">ขายแล้ว</span></div>',
    '<ul><li><a href="/ad/9">Villa</a> <span class="status">Sold</span></li></ul>',
    '<script>const label = "This listing is no longer available";</script>',
    '<p>Sold furnished. This property is sold with a tenant.</p>',
    '<p><b>Sold</b> furnished</p>',
    '<p>This unit is rented.</p>',
    '<h2>Description</h2><p>This villa is sold.</p>',
    '<p>บ้านนี้ปิดรอบรั้ว ห้องนี้ไม่ว่างถึงเดือนมีนาคม</p>',
    '<div class="description"><p>Sold</p></div>',
    '<div hidden class="alert">This listing has expired.</div>',
    '<button>This listing is no longer available</button>',
    '<table><tr><td>2019</td><td>Sold</td></tr></table>',
  ])('finds the advert alive beside %s', async (body) =>
    expect(await verdictOf(page(ADVERT + body))).toMatchObject({ kind: 'alive' }),
  );

  it('reads a page in the old Thai encoding', async () => {
    const sold = Buffer.from([...'ขายแล้ว'].map((letter) => letter.charCodeAt(0) - 0x0e00 + 0xa0));
    const body = Buffer.concat([Buffer.from('<p class="price">'), sold]);
    expect((await verdictOf([200, { 'content-type': 'text/html; charset=tis-620' }, body])).kind).toBe('dead');
  });

  it('does not take a page that is too large or too deep for dead', async () => {
    expect((await verdictOf('x'.repeat(5e6))).kind).toBe('unknown');
    expect((await verdictOf('<div class="item">a'.repeat(100_000))).kind).toBe('unknown');
  });
});

describe('manners', () => {
  it('names itself, asks for robots.txt once and obeys it, after a redirect too', async () => {
    const site = await serveSite({
      '/robots.txt': 'User-agent: HaabaanBot\nDisallow: /private',
      '/ad/1': page(ADVERT),
      '/ad/2': to('/private/2'),
    });
    const checker = createLinkChecker();
    const verdicts = await Promise.all(
      ['/ad/1', '/ad/2', '/private/3'].map((path) => checker.check(site.origin + path, sourceAt(site))),
    );
    expect(verdicts.map(({ kind }) => kind)).toEqual(['alive', 'unknown', 'unknown']);
    expect(site.paths().sort()).toEqual(['/ad/1', '/ad/2', '/robots.txt']);
    expect(site.requests[0].headers['user-agent']).toMatch(/^HaabaanBot\//);
  });

  it('stays away while robots.txt fails', async () => {
    const site = await serveSite({ '/robots.txt': [503] });
    expect((await createLinkChecker().check(`${site.origin}/ad/1`, sourceAt(site))).kind).toBe('unknown');
    expect(site.paths()).toEqual(['/robots.txt']);
  });

  it('stays away until Retry-After has passed', async () => {
    const site = await serveSite({ '/ad/1': [429, { 'retry-after': '3600' }], '/ad/2': page(ADVERT) });
    let now = Date.now();
    const checker = createLinkChecker({ now: () => new Date(now) });
    const check = async (path) => (await checker.check(site.origin + path, sourceAt(site))).kind;
    expect([await check('/ad/1'), await check('/ad/2')]).toEqual(['unknown', 'unknown']);
    expect(site.paths()).toEqual(['/robots.txt', '/ad/1']);
    now += 3_601_000;
    expect(await check('/ad/2')).toBe('alive');
  });

  it('holds a host to its rate, and lets neither that nor a hung host delay another', async () => {
    const [paced, hung, quick] = await Promise.all([
      serveSite(),
      serveSite({ '/ad/1': () => {} }),
      serveSite({ '/ad/1': page(ADVERT) }),
    ]);
    const stop = new AbortController();
    const checker = createLinkChecker({ signal: stop.signal, timeoutMs: 600_000 });
    const waiting = Array.from({ length: 20 }, () => [
      checker.check(`${hung.origin}/ad/1`, sourceAt(hung)),
      checker.check(`${paced.origin}/ad/1`, sourceAt(paced, { requestsPerSecond: 0.01 })),
    ]).flat();
    expect((await checker.check(`${quick.origin}/ad/1`, sourceAt(quick))).kind).toBe('alive');
    await expect.poll(paced.paths, { timeout: 30_000 }).toEqual(['/robots.txt']);
    stop.abort();
    expect(new Set((await Promise.allSettled(waiting)).map(({ status }) => status))).toEqual(new Set(['rejected']));
  });

  it('takes a dropped connection as unreachable, and a link that it may not reach as unknown', async () => {
    const [own, other] = await Promise.all([serveSite({ '/ad/1': (_, response) => response.destroy() }), serveSite()]);
    const checker = createLinkChecker();
    expect((await checker.check(`${own.origin}/ad/1`, sourceAt(own))).kind).toBe('unreachable');
    expect((await checker.check(`${other.origin}/ad/1`, sourceAt(own))).kind).toBe('unknown');
    expect(other.requests).toEqual([]);
    expect((await checker.check(`${other.origin}/ad/1`, sourceAt(other))).kind).toBe('dead');
    expect((await checker.check(`${other.origin}/ad/1`, sourceAt(own))).kind).toBe('unknown');
  });
});
