import { hasBedrooms, type Deal, type HomeType } from '@haabaan/core/vocabulary';
import type { AdvertFacts, ClosedReason, SourceRow } from './contract';
import { FIELDS, Unreadable, type RawAdvert } from './fields';
import { LIMITS } from './limits';
import { sourceOrigin, type Source } from './source';
import { monthComesFirst, readDate } from './values/dates';
import { readFacilities } from './values/facilities';
import { readDeal, readType } from './values/kinds';
import { readLink, readPhotos, withoutFragment } from './values/links';
import { readPlace } from './values/place';
import { isPeriodic, readPrice } from './values/price';
import { readBathrooms, readBedrooms, STUDIO } from './values/rooms';
import { readSize, SQUARE_WAH } from './values/size';
import { closedLabel, closedTitle, readStatus } from './values/status';
import { cellText, folded, isThai, oneLine, prose, quoted } from './values/text';

type Cells = Required<RawAdvert>;

function cellsOf(raw: RawAdvert, defaults?: Cells): Cells {
  const cells = {} as Cells;
  for (const field of FIELDS) cells[field] = cellText(raw[field]) || (defaults?.[field] ?? '');
  return cells;
}

function closedReason({ status, price, deal, title, title_th, title_en }: Cells): ClosedReason | null {
  return (
    readStatus(status) ??
    closedLabel(price) ??
    closedLabel(deal) ??
    closedTitle(title) ??
    closedTitle(title_th) ??
    closedTitle(title_en)
  );
}

function dealOf(cells: Cells): Deal | Unreadable {
  const deal = readDeal(cells.deal);
  if (deal === 'rent' || deal === 'sale') return deal;
  if (!cells.deal)
    return new Unreadable('No deal: it says neither rent nor sale. Give "deal" under "columns" or "defaults"');
  if (deal === 'both' && isPeriodic(cells.price, cells.rent_period) && readDeal(cells.price) !== 'both') return 'rent';
  const faults = { both: 'is both rent and sale: give each its own row', holiday: 'is a holiday let' };
  return new Unreadable(`The deal ${quoted(cells.deal)} ${deal ? faults[deal] : 'is neither rent nor sale'}`);
}

function roomsOf(cells: Cells, type: HomeType): Pick<AdvertFacts, 'bedrooms' | 'bathrooms'> {
  const bathrooms = readBathrooms(cells.bathrooms);
  if (!hasBedrooms(type)) return { bedrooms: 0, bathrooms };
  const bedrooms = readBedrooms(cells.bedrooms) ?? (STUDIO.test(folded(cells.type)) ? 0 : null);
  // Exports write 0 for "not filled in". Only a condo's 0, or the word itself, is a studio.
  const isStudio = bedrooms === 0 && (type === 'condo' || STUDIO.test(folded(cells.bedrooms)));
  return { bedrooms: isStudio ? 0 : bedrooms || null, bathrooms: bathrooms || null };
}

const LARGEST_CONDO_M2 = 5000;

function areaOf(type: HomeType, floorM2: number | null, plotM2: number | null): number | null {
  if (type === 'land') return plotM2 ?? floorM2;
  // "28,125" may have had a decimal comma.
  return type === 'condo' && (floorM2 ?? 0) > LARGEST_CONDO_M2 ? null : floorM2;
}

function titlesOf({ title, title_th, title_en }: Cells): Pick<AdvertFacts, 'titleTh' | 'titleEn'> {
  const [th, en] = isThai(title) ? [title_th || title, title_en] : [title_th, title_en || title];
  return { titleTh: oneLine(th, LIMITS.titleCharacters) || null, titleEn: oneLine(en, LIMITS.titleCharacters) || null };
}

const ORDER_SETTING = 'Set "monthFirst" to true or false in the sources file, or write dates as 2026-12-31';

function datesOf(cells: Cells, monthFirst?: boolean): Pick<AdvertFacts, 'postedAt' | 'expiresAt'> | Unreadable {
  for (const cell of [cells.posted_at, cells.expires_at]) {
    const shown = monthComesFirst(cell);
    if (shown === 'either' && monthFirst === undefined)
      return new Unreadable(`The date ${quoted(cell)} may have its day or its month first. ${ORDER_SETTING}`);
    // A date that works only the other way round shows that the source's other dates may be misread.
    if (shown === !monthFirst && !readDate(cell, { monthFirst })) {
      const first = shown ? 'month' : 'day';
      return new Unreadable(
        `The date ${quoted(cell)} has its ${first} first, unlike this source's others. ${ORDER_SETTING}`,
      );
    }
  }
  return {
    postedAt: readDate(cells.posted_at, { monthFirst }),
    expiresAt: readDate(cells.expires_at, { monthFirst, deadline: true }),
  };
}

/** Reads the adverts of one source. Call `loadDistricts` first. */
export class AdvertReader {
  private readonly origin: string | null;
  private readonly defaults: Cells;

  constructor(private readonly source: Source) {
    this.origin = sourceOrigin(source);
    this.defaults = cellsOf(source.defaults);
  }

  refOf(raw: RawAdvert): string | null {
    // Some exporters write the number 12 as 12.0.
    const ref =
      cellText(raw.ref).replace(/^(\d+)\.0$/, '$1') || withoutFragment(readLink(cellText(raw.url), this.origin) ?? '');
    // A copy, because a slice would keep its whole piece of the feed in memory for as long as the ref is held.
    const bytes = Buffer.from(ref);
    return ref && bytes.length <= LIMITS.linkBytes ? bytes.toString() : null;
  }

  read(row: number, fingerprint: string, raw: RawAdvert, monthFirst = this.source.monthFirst): SourceRow {
    const ref = this.refOf(raw);
    if (ref === null) return { kind: 'refused', row, ref, reason: 'No usable ref or URL to know it by' };
    if (/^\d\.\d+E\+\d\d$/.test(ref)) {
      const reason = `The ref ${quoted(ref)} was rounded by a spreadsheet: format that column as text`;
      return { kind: 'refused', row, ref: null, reason };
    }
    const cells = cellsOf(raw, this.defaults);
    const closed = closedReason(cells);
    if (closed) return { kind: 'closed', row, ref, reason: closed };
    const facts = this.factsOf(ref, cells, raw, monthFirst);
    if (facts instanceof Unreadable) return { kind: 'refused', row, ref, reason: facts.reason };
    return { kind: 'advert', row, ref, fingerprint, facts };
  }

  private factsOf(ref: string, cells: Cells, raw: RawAdvert, monthFirst?: boolean): AdvertFacts | Unreadable {
    const place = readPlace(
      { city: cellText(raw.city), area: cellText(raw.area), lat: cellText(raw.lat), lng: cellText(raw.lng) },
      this.defaults,
    );
    if (place instanceof Unreadable) return place;
    const deal = dealOf(cells);
    if (deal instanceof Unreadable) return deal;

    const titles = titlesOf(cells);
    const type = readType(cells.type) ?? readType(titles.titleEn ?? '') ?? readType(titles.titleTh ?? '');
    if (!type)
      return new Unreadable(`The type cannot be told from ${cells.type && `${quoted(cells.type)} or `}the title`);

    const [floorM2, plotM2] = [readSize(cells.area_m2), readSize(cells.land_wah, SQUARE_WAH)];
    const areaM2 = areaOf(type, floorM2, plotM2);
    const price = readPrice(cells.price, {
      deal,
      currency: cells.currency,
      period: cells.rent_period,
      floorM2: areaM2,
      landM2: type === 'land' ? areaM2 : plotM2,
    });
    if (price instanceof Unreadable) return price;

    const dates = datesOf(cells, monthFirst);
    if (dates instanceof Unreadable) return dates;

    return {
      ref,
      url: readLink(cells.url, this.origin),
      deal,
      type,
      ...titles,
      description: prose(cells.description),
      ...price,
      ...roomsOf(cells, type),
      areaM2,
      // The type "Pool villa" promises a pool.
      facilities: readFacilities(`${cells.type}|${cells.facilities}`),
      ...place,
      photos: readPhotos(cells.photos, this.origin),
      ...dates,
    };
  }
}
