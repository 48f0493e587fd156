import type { BangkokDay } from '@haabaan/core/calendar';
import { BEDROOM_BANDS, pulseDaySchema, segmentOf, type Segment } from '@haabaan/core/pulse';
import { DEALS, HOME_TYPES, type Deal } from '@haabaan/core/vocabulary';
import { router, useLocalSearchParams } from 'expo-router';

/** What a Pulse screen shows. It lives in the address, so that it can be shared and survives a reload. */
export interface Viewing extends Segment {
  /** The latest week when left out. */
  week?: BangkokDay;
  deal: Deal;
}

function paramsOf({ week, deal, type, bedrooms }: Partial<Viewing>): Record<string, string | undefined> {
  return { week, deal, type: type ?? undefined, bedrooms: bedrooms?.toString() };
}

/** A parameter that cannot be read is left out. */
export function useViewing(): [Viewing, (change: Partial<Viewing>) => void] {
  const params = useLocalSearchParams();
  const viewing: Viewing = {
    week: pulseDaySchema.safeParse(params.week).data,
    deal: DEALS.find((deal) => deal === params.deal) ?? 'rent',
    ...segmentOf({
      type: HOME_TYPES.find((type) => type === params.type) ?? null,
      bedrooms: BEDROOM_BANDS.find((band) => String(band) === params.bedrooms) ?? null,
    }),
  };
  const change = (changes: Partial<Viewing>): void => {
    const next = { ...viewing, ...changes };
    const deal = changes.deal ?? (params.deal ? next.deal : undefined);
    router.setParams(paramsOf({ week: next.week, deal, ...segmentOf(next) }));
  };
  return [viewing, change];
}

export function pathWith(path: string, params: Record<string, string | undefined>): string {
  const given = Object.entries(params).flatMap(([name, value]) =>
    value ? `${name}=${encodeURIComponent(value)}` : [],
  );
  return `${path}?${given.join('&')}`;
}

/** The name is a parameter because a portal may write anything in it, and the router reads brackets in a path. */
export function areaPath(place: string, viewing: Partial<Viewing>): string {
  return pathWith('/pulse/area', { name: place, ...paramsOf(viewing) });
}
