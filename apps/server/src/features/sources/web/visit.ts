import { MIMEType } from 'node:util';
import { loadBuffer, type CheerioAPI } from 'cheerio';
import type { ClosedReason, LinkVerdict } from '../contract';
import { LIMITS } from '../limits';
import type { Source } from '../source';
import { readLink, withoutFragment } from '../values/links';
import { readStatus } from '../values/status';
import { cellText, oneLine, quoted } from '../values/text';
import { goneNotice } from './gone-notice';
import { FetchError, type Fetched } from './guarded-fetch';
import { listingsIn, type PageListings } from './json-ld';
import type { PageNode } from './page-lines';
import { Unwelcome, type PoliteClient } from './polite-client';
import { redirectTarget } from './redirects';

export interface Visit {
  verdict: LinkVerdict;
  /** Why, if the page itself says that its advert is gone. */
  closed?: ClosedReason;
  listings?: PageListings;
}

const told = (kind: 'dead' | 'unreachable' | 'unknown', evidence: string): Visit => ({
  verdict: { kind, evidence: oneLine(cellText(evidence), 200) },
});

const SENT_AWAY = told('dead', 'redirects to the home or search page');

const CHALLENGE =
  /just a moment|attention required|access denied|captcha|are you (?:a )?(?:human|robot)|verify(?:ing)? (?:that )?you are|checking your browser|security check|pardon our interruption|under maintenance|ยืนยันว่าคุณ|ปิดปรับปรุง/i;
const RESULTS_TITLE = /search results|ผลการค้นหา|^[\d,]+ (?:results|properties|listings|homes|condos|villas)\b/i;

function charsetOf(headers: Headers): string | undefined {
  try {
    return new MIMEType(headers.get('content-type') ?? '').params.get('charset') ?? undefined;
  } catch {
    return undefined;
  }
}

function parsePage(bytes: Buffer, headers: Headers): CheerioAPI {
  // Parsing takes time by the tag, so a page with far too many is read only as far as the limit.
  let end = 0;
  for (let tags = 0; tags <= LIMITS.pageTags && end >= 0; tags++) end = bytes.indexOf('<', end + 1);
  return loadBuffer(end < 0 ? bytes : bytes.subarray(0, end), {
    // This selects htmlparser2, which is several times faster than the default.
    xml: { xmlMode: false },
    encoding: { transportLayerEncodingLabel: charsetOf(headers), defaultEncoding: 'utf-8' },
  });
}

function isTooDeep(node: PageNode, levels: number): boolean {
  return 'children' in node && (levels === 0 || node.children.some((child) => isTooDeep(child, levels - 1)));
}

function judgePage($: CheerioAPI, url: string, movedTo: string | null, mayBeSearch: boolean): Visit {
  if (isTooDeep($.root()[0]!, LIMITS.pageNesting)) return told('unknown', 'the page is nested too deeply to read');
  const listings = listingsIn($, url);
  const title = oneLine($('title').first().text(), 200);
  const heading = oneLine($('h1').first().text(), 200);
  if (!listings.own && CHALLENGE.test(`${title} ${heading}`)) return told('unknown', 'a challenge page');
  if (
    mayBeSearch &&
    !listings.own &&
    (listings.listed.length > 1 || [title, heading].some((text) => RESULTS_TITLE.test(text)))
  ) {
    return SENT_AWAY;
  }
  const status = listings.own?.status ?? '';
  const reason = readStatus(status);
  // On a page that lists several homes, "Sold" is about one of them.
  const notice = reason ? { reason, words: status } : listings.listed.length > 1 ? null : goneNotice($);
  if (notice) return { ...told('dead', `the page says ${quoted(notice.words)}`), closed: notice.reason };
  return { verdict: { kind: 'alive', movedTo }, listings };
}

async function judge(url: string, response: Fetched): Promise<Visit> {
  const { status, headers } = response;
  const moved = withoutFragment(response.url) !== withoutFragment(new URL(url).href);
  const target = moved ? redirectTarget(new URL(url), new URL(response.url)) : 'own';
  if (target === 'wall' || headers.has('cf-mitigated')) return told('unknown', 'a sign-in or challenge page');
  if (status === 404 || status === 410) return told('dead', `HTTP ${status}`);
  if (status >= 500) return told('unreachable', `HTTP ${status}`);
  if (status !== 200 && status !== 203) return told('unknown', `HTTP ${status}`);
  if (target === 'home_or_search') return SENT_AWAY;

  const bytes = await response.bytes();
  if (bytes.length === 0) return told('unknown', 'an empty page');
  const movedTo = moved ? readLink(response.url, null) : null;
  return judgePage(parsePage(bytes, headers), response.url, movedTo, target === 'other');
}

/** Opens an advert's page and says what it shows. It rejects only when the client's signal aborts. */
export async function visitAdvert(client: PoliteClient, url: string, source: Source): Promise<Visit> {
  try {
    return await client.visit(url, source, { maxBytes: LIMITS.pageBytes }, (response) => judge(url, response));
  } catch (error) {
    if (error instanceof FetchError)
      return told(error.kind === 'unreachable' ? 'unreachable' : 'unknown', error.message);
    if (error instanceof Unwelcome) {
      // Sites often close their search pages to robots. Being sent there is evidence enough.
      const sentAway = error.forbidden && redirectTarget(new URL(url), error.forbidden) === 'home_or_search';
      return sentAway ? SENT_AWAY : told('unknown', error.message);
    }
    throw error;
  }
}
