import type { CheerioAPI } from 'cheerio';
import type { RawAdvert } from '../fields';
import { asCell, isObject, type JsonObject } from '../formats/json-values';
import { LIMITS } from '../limits';
import { readDeal, readType } from '../values/kinds';
import { prose } from '../values/text';

/** The schema.org listings on a page: the one that it is about or, failing that, those that it lists. */
export interface PageListings {
  own: RawAdvert | null;
  listed: RawAdvert[];
  /** Whether any of its JSON-LD could not be parsed. */
  broken: boolean;
}

const typesOf = (node: JsonObject): string[] =>
  asCell(node['@type'])
    .replace(/[^|]*[/:]/g, '')
    .split('|');

/** Undefined for one that is not valid JSON. */
function blocksIn($: CheerioAPI): unknown[] {
  return $('script[type^="application/ld+json" i]')
    .toArray()
    .flatMap((script) => {
      try {
        // Templates paste descriptions in with their line breaks unescaped.
        return [
          JSON.parse(
            $(script)
              .text()
              .replace(/[\n\r\t]/g, ' '),
          ) as unknown,
        ];
      } catch {
        return [undefined];
      }
    });
}

const AREA_UNITS = new Map(Object.entries({ MTK: 'm2', FTK: 'ft2', ACR: 'acres', HAR: 'hectares' }));

function advertIn(listing: JsonObject, nodesById: Map<unknown, JsonObject>, pageUrl: string): RawAdvert {
  const node = (value: unknown): JsonObject => {
    const first: unknown = [value].flat()[0];
    return isObject(first) ? { ...nodesById.get(first['@id']), ...first } : {};
  };
  const offer = node(listing.offers ?? node(listing.about ?? listing.mainEntity).offers);
  const home = { ...listing, ...node(listing.about ?? listing.mainEntity ?? offer.itemOffered) };
  const [terms, address, geo] = [node(offer.priceSpecification), node(home.address), node(home.geo)];
  const absolute = (link: string): string => (link && URL.parse(link, pageUrl)?.href) || '';
  const list = (...values: unknown[]): string => values.map(asCell).filter(Boolean).join(', ');
  const amount = (value: unknown): string => {
    if (!isObject(value)) return asCell(value);
    return `${asCell(value.value)} ${AREA_UNITS.get(asCell(value.unitCode)) ?? asCell(value.unitText)}`;
  };

  const title = prose(asCell(listing.name ?? home.name));
  const [period = ''] = [terms, node(terms.referenceQuantity), node(terms.eligibleQuantity), offer]
    .map((holder) => asCell(holder.unitCode ?? holder.unitText))
    .filter((unit) => unit && unit !== 'C62');
  const business = asCell(offer.businessFunction);
  const isLet = /LeaseOut/i.test(business) || (!business && (period !== '' || readDeal(title) === 'rent'));
  // schema.org has no villa or townhouse, so a title that names one is more exact than "House".
  const kind = list(home.accommodationCategory, typesOf(home).join(' '));
  const titleKnowsBetter = readType(kind) === 'house' && /^(?:villa|townhouse)$/.test(readType(title) ?? '');
  const amenities = [home.amenityFeature].flat().filter((feature) => !/^false$/i.test(asCell(node(feature).value)));

  return {
    url: absolute(asCell(listing.url)),
    deal: isLet ? 'rent' : business || readDeal(title) === 'sale' ? 'sale' : '',
    type: titleKnowsBetter ? '' : kind,
    title,
    description: asCell(listing.description ?? home.description),
    price: asCell(offer.price ?? terms.price),
    currency: asCell(offer.priceCurrency ?? terms.priceCurrency),
    rent_period: period,
    bedrooms: amount(home.numberOfBedrooms),
    bathrooms: amount(home.numberOfBathroomsTotal ?? home.numberOfFullBathrooms),
    area_m2: amount(home.floorSize),
    facilities: asCell([amenities, /^(?:true|yes)$/i.test(asCell(home.petsAllowed)) ? 'pets' : '']),
    city: list(address.addressLocality, address.addressRegion),
    area: typeof home.address === 'string' ? home.address : asCell(address.streetAddress),
    lat: asCell(geo.latitude ?? home.latitude),
    lng: asCell(geo.longitude ?? home.longitude),
    photos: asCell(
      [listing.image ?? home.image ?? home.photo]
        .flat()
        .map((image) => absolute(asCell(isObject(image) ? node(image) : image))),
    ),
    status: asCell(offer.availability).replace(/.*\//, ''),
    posted_at: asCell(listing.datePosted),
    expires_at: asCell(listing.expires ?? offer.validThrough),
  };
}

function isTooDeep(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => isTooDeep(inner, levels - 1));
}

export function listingsIn($: CheerioAPI, pageUrl: string): PageListings {
  const found: Record<'own' | 'listed', JsonObject[]> = { own: [], listed: [] };
  const nodesById = new Map<unknown, JsonObject>();
  const walk = (value: unknown, role: 'own' | 'listed'): void => {
    if (Array.isArray(value)) return value.forEach((each) => walk(each, role));
    if (!isObject(value)) return;
    if (value['@id'] && value['@type']) nodesById.set(value['@id'], value);
    if (typesOf(value).includes('RealEstateListing')) return void found[role].push(value);
    walk([value['@graph'], value.mainEntity, value.item], role);
    walk(value.itemListElement, 'listed');
  };
  const blocks = blocksIn($);
  const broken = blocks.includes(undefined);
  walk(
    blocks.filter((block) => !isTooDeep(block, LIMITS.nesting)),
    'own',
  );

  const read = (listing: JsonObject): RawAdvert => advertIn(listing, nodesById, pageUrl);
  const [own, listed] = [found.own.map(read), found.listed.map(read)];
  const all = [...own, ...listed];
  const here = all.find((advert) => advert.url === pageUrl) ?? (own.length === 1 ? own[0] : undefined);
  return here ? { own: here, listed: [], broken } : { own: null, listed: all, broken };
}
