import type { BangkokDay } from '@haabaan/core/calendar';
import { weeksUpTo, type AreaPulse, type Breakdown, type Figures, type Segment, type Trend } from '@haabaan/core/pulse';
import { DEALS, HOME_TYPES, type Deal } from '@haabaan/core/vocabulary';
import { and, eq, inArray } from 'drizzle-orm';
import { pulseSnapshots } from '../../db/schema/pulse';
import type { Services } from '../../services';
import { namedPlace, type Edition } from './edition';
import { segmentFromKey, segmentKey } from './segment-key';
import { NO_LISTINGS, UNKNOWN } from './tally';

const { place, segment, weekStart, deal, figures } = pulseSnapshots;

function trendOf({ medianPriceThb, listingCount, newCount, removedCount }: Figures): Trend {
  return { medianPriceThb, listingCount, newCount, removedCount };
}

/** One segment's figures and twelve weeks for each of some places, in the order asked, from one indexed query. */
export async function readAreas(
  services: Services,
  edition: Edition,
  wanted: { names: string[]; week: BangkokDay; segment: Segment },
): Promise<AreaPulse[]> {
  const places = wanted.names.map((name) => edition.locate(name));
  const weeks = weeksUpTo(wanted.week);
  const keys = places.map((each) => each.place);
  const rows = await services.db
    .select({ place, weekStart, deal, figures })
    .from(pulseSnapshots)
    .where(and(inArray(place, keys), inArray(weekStart, weeks), eq(segment, segmentKey(wanted.segment))));

  return places.map((stored) => {
    const own = rows.filter((row) => row.place === stored.place);
    const figuresIn = (week: BangkokDay, deal: Deal): Figures =>
      own.find((row) => row.weekStart === week && row.deal === deal)?.figures ??
      (edition.coverageOf(week) === 'gap' ? UNKNOWN : NO_LISTINGS);
    return {
      ...namedPlace(services, stored),
      rent: figuresIn(wanted.week, 'rent'),
      sale: figuresIn(wanted.week, 'sale'),
      history: weeks.map((week) => ({
        week,
        coverage: edition.coverageOf(week),
        rent: trendOf(figuresIn(week, 'rent')),
        sale: trendOf(figuresIn(week, 'sale')),
      })),
    };
  });
}

type Item = Breakdown['items'][number];

const typeOrder = ({ type }: Item): number => (type ? HOME_TYPES.indexOf(type) : -1);

/** Every segment of a place that had a listing in a week: by deal, then type, then bedrooms, each whole before its parts. */
export async function readBreakdown({ db }: Services, key: string, week: BangkokDay): Promise<Item[]> {
  const rows = await db
    .select({ segment, deal, figures })
    .from(pulseSnapshots)
    .where(and(eq(place, key), eq(weekStart, week)));
  return rows
    .map((row) => ({ deal: row.deal, ...segmentFromKey(row.segment), ...row.figures }))
    .sort(
      (a, b) =>
        DEALS.indexOf(a.deal) - DEALS.indexOf(b.deal) ||
        typeOrder(a) - typeOrder(b) ||
        (a.bedrooms ?? -1) - (b.bedrooms ?? -1),
    );
}
