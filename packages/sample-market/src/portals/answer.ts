import type { BangkokDay } from '@haabaan/core/calendar';
import type { SampleAdvert, SampleMarket } from '../market/market';
import { recentPicture } from '../pictures/recent';
import { addressesOf, SAMPLE_PATH, type Addresses } from './addresses';
import { advertPage, frontPage, gonePage } from './pages';
import { PORTALS, type FeedFormat } from './portals';
import { propertyHubFeed } from './propertyhub';
import { sitemapFeed } from './schema-org';
import { csvFeed, jsonFeed } from './tables';
import { trovitFeed } from './trovit';

export interface PortalAnswer {
  status: number;
  headers: Record<string, string>;
  body: string | Buffer;
}

export interface PortalRequest {
  path: string;
  /** Where the portals are served, for the links in the answer. */
  origin: string;
  day: BangkokDay;
}

const FEEDS: Record<FeedFormat, [type: string, write: (adverts: SampleAdvert[], addresses: Addresses) => string]> = {
  csv: ['text/csv', csvFeed],
  json: ['application/json', jsonFeed],
  trovit: ['application/xml', trovitFeed],
  propertyhub: ['application/json', propertyHubFeed],
  sitemap: ['application/xml', sitemapFeed],
};
const ROUTE = new RegExp(`^${SAMPLE_PATH}/([^/]+)/([^?]*)`);

export function textAnswer(status: number, type: string, body: string): PortalAnswer {
  return { status, headers: { 'content-type': `${type}; charset=utf-8`, 'cache-control': 'no-cache' }, body };
}

const NOT_FOUND = textAnswer(404, 'text/plain', 'There is nothing at this address.');

async function pictureAnswer(file: string): Promise<PortalAnswer> {
  const body = await recentPicture(file.replace(/\.jpg$/, ''));
  if (!body) return NOT_FOUND;
  return { status: 200, headers: { 'content-type': 'image/jpeg', 'cache-control': 'public, max-age=86400' }, body };
}

/** What the portals serve at a path on a day: feeds, advert pages and pictures. */
export async function answerRequest(
  market: Pick<SampleMarket, 'advertsOn' | 'advertOn'>,
  { path, origin, day }: PortalRequest,
): Promise<PortalAnswer> {
  const [, folder, file = ''] = ROUTE.exec(path) ?? [];
  if (folder === 'pictures') return pictureAnswer(file);
  const portal = PORTALS.find(({ slug }) => slug === folder);
  if (!portal) return NOT_FOUND;

  const addresses = addressesOf(portal, origin);
  if (file === '') return textAnswer(200, 'text/html', frontPage(portal, addresses));
  if (file === portal.feedFile) {
    const [type, write] = FEEDS[portal.format];
    return textAnswer(200, type, write(market.advertsOn(day, portal), addresses));
  }
  const advert = file.startsWith('homes/') && market.advertOn(day, portal, file.slice('homes/'.length));
  if (!advert || advert.state === 'lingering') return textAnswer(404, 'text/html', gonePage(portal));
  return textAnswer(200, 'text/html', advertPage(portal, advert, addresses));
}
