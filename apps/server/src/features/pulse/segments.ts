import { placeKey, segmentOf, WHOLE_MARKET } from '@haabaan/core/pulse';
import type { Deal } from '@haabaan/core/vocabulary';
import { breathe } from '../../breathe';
import type { Services } from '../../services';
import { cellOf, visitPopulation } from './population';
import { segmentKey } from './segment-key';
import { Tally } from './tally';
import type { WeekSpan } from './week';

export interface SegmentAddress {
  place: string;
  deal: Deal;
  segment: string;
}

export interface TalliedSegment extends SegmentAddress {
  city: string;
  areaName: string;
  tallies: Tally[];
}

export const addressOf = ({ place, deal, segment }: SegmentAddress): string => `${deal} ${segment} ${place}`;

/** Sorts a week's listings into every segment of every area and city. Each listing is held once, as two numbers. */
export async function tallySegments(services: Services, span: WeekSpan): Promise<TalliedSegment[]> {
  const cells = new Map<string, Tally>();
  await visitPopulation(services, span, (cell, price, areaM2, conduct) => {
    let tally = cells.get(cell);
    if (!tally) cells.set(cell, (tally = new Tally()));
    tally.add(price, areaM2, conduct);
  });

  const segments = new Map<string, TalliedSegment>();
  for (const [cell, tally] of cells) {
    tally.sort();
    const home = cellOf(cell);
    const { city, deal } = home;
    const { type, bedrooms } = segmentOf(home);
    const wider = [WHOLE_MARKET, { type, bedrooms: null }, { type: null, bedrooms }, { type, bedrooms }];
    for (const areaName of new Set(['', home.areaName])) {
      const place = placeKey(city, areaName);
      for (const segment of new Set(wider.map(segmentKey))) {
        const address = addressOf({ place, deal, segment });
        if (!segments.has(address)) segments.set(address, { place, deal, segment, city, areaName, tallies: [] });
        segments.get(address)!.tallies.push(tally);
      }
    }
    await breathe();
  }
  return [...segments.values()];
}
