import { setMaxListeners } from 'node:events';
import { DAY_MS } from '@haabaan/core/calendar';
import { SourceError } from '../contract';
import { asSourceError, documentText, type Format } from '../feed';
import type { RawAdvert } from '../fields';
import { LIMITS } from '../limits';
import { digest } from '../rows';
import { sourceOrigin, type Source } from '../source';
import { readLink, withoutFragment } from '../values/links';
import { PoliteClient, Unwelcome } from '../web/polite-client';
import { visitAdvert, type Visit } from '../web/visit';
import { xmlRecords } from './xml-records';

const PAGES_AT_ONCE = 50;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const UNREACHED: Visit = {
  verdict: {
    kind: 'unknown',
    evidence: 'time ran out, and later runs will go on. A higher "requestsPerSecond" reads more',
  },
};

/** Every page of a sitemap or an index of them, with its `lastmod`. One sitemap that fails fails them all. */
async function listPages(client: PoliteClient, source: Source): Promise<Map<string, string>> {
  const pages = new Map<string, string>();
  const sitemaps = new Set([source.location]);
  const origin = sourceOrigin(source);
  const limits = { maxBytes: LIMITS.sitemapBytes, timeoutMs: LIMITS.feedMinutes * 60_000 };
  for (const sitemap of sitemaps) {
    const parser = xmlRecords(['urlset', 'sitemapindex'], ({ name, values }) => {
      const url = readLink(values.get('loc')?.[0] ?? '', origin);
      if (url && name === 'sitemap') sitemaps.add(url);
      if (url && name === 'url') pages.set(withoutFragment(url), values.get('lastmod')?.[0] ?? '');
      if (sitemaps.size > LIMITS.sitemaps) throw new SourceError(`It has more than ${LIMITS.sitemaps} sitemaps`);
      if (pages.size > LIMITS.rows) throw new SourceError(`It has more than ${LIMITS.rows} pages`);
    });
    try {
      await client.visit(sitemap, source, limits, async ({ status, body }) => {
        if (status !== 200) throw new SourceError(`It answered HTTP ${status}`);
        for await (const text of documentText(body, LIMITS.sitemapBytes)) parser.write(text);
        parser.end();
      });
    } catch (error) {
      const fault =
        error instanceof Unwelcome ? new SourceError(`It may not be read: ${error.message}`) : asSourceError(error);
      if (fault instanceof SourceError && sitemap !== source.location)
        fault.message += ` (${new URL(sitemap).pathname})`;
      throw fault;
    }
  }
  return pages;
}

/** A bare date stays the same through further edits on that day, so it proves nothing until the day is over. */
function isSettled(lastmod: string): boolean {
  return lastmod.length > 10 || Date.parse(lastmod) < Date.now() - DAY_MS * 1.5;
}

/**
 * A site, read through its sitemap and the JSON-LD of its pages.
 * A fingerprint is `page.lastmod.advert`, each digested: the first part tells which adverts a page gave
 * when it cannot be fetched, and the second that it need not be.
 */
export const sitemap: Format = async (source, rows, { known, signal, onProgress }) => {
  // A large or slow site must not hold up the other sources, which are stored with it.
  const timeUp = AbortSignal.timeout(LIMITS.feedMinutes * 60_000);
  const ending = AbortSignal.any([signal, timeUp]);
  setMaxListeners(0, ending);
  const client = new PoliteClient({ signal: ending });
  const pages = await listPages(client, source).catch((error: unknown) => {
    throw timeUp.aborted ? new SourceError(`Its sitemaps took more than ${LIMITS.feedMinutes} minutes`) : error;
  });
  const refsByPage = new Map<string, string[]>();
  for (const [ref, fingerprint] of known) {
    const page = fingerprint.split('.', 1)[0]!;
    if (!refsByPage.get(page)?.push(ref)) refsByPage.set(page, [ref]);
  }
  let readable = 0;
  let firstFault = '';

  function advertsIn(url: string, { listings }: Visit): RawAdvert[] {
    const found = listings?.own ? [{ ...listings.own, url }] : (listings?.listed ?? []);
    return found.map((advert) => ({
      ...advert,
      url: advert.url || (found.length === 1 ? url : ''),
      // An offer with no period is a sale.
      deal: advert.deal || (source.defaults.deal ?? 'sale'),
    }));
  }

  async function readPage(row: number, url: string, lastmod: string): Promise<void> {
    const stamp = `${digest(url)}.${isSettled(lastmod) ? rows.fingerprint(lastmod) : ''}.`;
    const refs = refsByPage.get(digest(url)) ?? [];
    if (isSettled(lastmod) && refs.length > 0 && refs.every((ref) => known.get(ref)!.startsWith(stamp))) {
      readable++;
      return refs.forEach((ref) => rows.push({ kind: 'unchanged', row, ref }));
    }

    const visit = timeUp.aborted
      ? UNREACHED
      : await visitAdvert(client, url, source).catch((error: unknown) =>
          timeUp.aborted ? UNREACHED : Promise.reject(error),
        );
    const { verdict } = visit;
    const adverts = advertsIn(url, visit);
    if (verdict.kind === 'dead' || adverts.length > 0) readable++;
    if (visit.closed && visit.closed !== 'removed')
      return rows.push({ kind: 'closed', row, ref: url, reason: visit.closed });
    // One dead page may be part of a site-wide fault. The link checks see the whole site, so they decide.
    // Without them its advert is simply missing, and the guard against mass removals applies.
    if (verdict.kind === 'dead' && (!source.checkLinks || refs.length === 0)) return;
    if (adverts.length === 0) {
      const lack = visit.listings?.broken
        ? "The page's JSON-LD is not valid JSON"
        : 'The page has no RealEstateListing';
      const reason = verdict.kind === 'alive' ? lack : `The page could not be read: ${verdict.evidence}`;
      firstFault ||= reason;
      return (refs.length > 0 ? refs : [url]).forEach((ref) => rows.push({ kind: 'refused', row, ref, reason }));
    }
    for (const advert of adverts) {
      // An advert with a page of its own is read from there, not from a list.
      const ownPage = withoutFragment(advert.url ?? '');
      if (ownPage === url || !pages.has(ownPage))
        rows.add(row, advert, stamp + rows.fingerprint(JSON.stringify(advert)));
    }
  }

  const entries = [...pages];
  let done = 0;
  // Each day begins somewhere else, so that runs which end early reach every page between them.
  const batches = Math.ceil(entries.length / PAGES_AT_ONCE);
  const first = Math.floor(((Math.floor(Date.now() / DAY_MS) * GOLDEN_RATIO) % 1) * batches);
  for (let turn = 0; turn < batches; turn++) {
    const start = ((first + turn) % batches) * PAGES_AT_ONCE;
    await Promise.all(
      entries.slice(start, start + PAGES_AT_ONCE).map(async ([url, lastmod], at) => {
        await readPage(start + at + 1, url, lastmod);
        onProgress(++done, entries.length);
      }),
    );
    await rows.flushIfFull();
  }
  if (readable === 0 && firstFault)
    throw new SourceError(`None of its ${pages.size} pages gave an advert. ${firstFault}`);
  return { notModified: false, validator: null };
};
