import type { Point } from '@haabaan/core/places';
import { PORTALS, type Portal } from '../portals/portals';
import { seeded } from '../random';
import type { Home } from './home';

/**
 * - `live`: on offer.
 * - `marked`: the portal still shows it, as sold or rented.
 * - `lingering`: its page is gone, but the feed lists it as if nothing had happened.
 */
export type AdvertState = 'live' | 'marked' | 'lingering';

/** A home's advert on one portal, from day `from` until day `until`. */
export interface Placement extends Point {
  ref: string;
  portal: Portal;
  home: Home;
  from: number;
  until: number;
  /** How it shows for a few days after `until`. Null means that it simply vanishes. */
  afterwards: Exclude<AdvertState, 'live'> | null;
  /** What this portal's agent adds to the owner's price, as a factor. */
  markup: number;
}

export const AFTERLIFE_DAYS = 4;
const CROSS_LISTED_SHARE = 0.16;
const REPOSTED_SHARE = 0.08;
const MARKED_SHARE = 0.6;
/** About 4 m: agents never drop their pins on quite the same spot. */
const PIN_SLIP_DEGREES = 0.00004;

/** Neither partner format can state a sea view, and Trovit's cannot state a pool. Such homes would slip past filters. */
function canAdvertise({ format }: Portal, { slot }: Home): boolean {
  if (format === 'trovit') return !slot.seaView && slot.type !== 'villa';
  return format !== 'propertyhub' || !slot.seaView;
}

export function placementsOf(seed: string, home: Home, lingeringShare: number): Placement[] {
  const random = seeded(seed, 'placements', home.id);
  const pickPortal = (but?: Portal): Portal =>
    random.weighted(
      PORTALS.filter((each) => each !== but && canAdvertise(each, home)).map((each) => [each, each.weight] as const),
    );
  const place = (portal: Portal, changes: Partial<Placement>, suffix = ''): Placement => {
    const lingers = random.chance(lingeringShare) && portal.format !== 'propertyhub';
    const marked = random.chance(MARKED_SHARE) && portal.format !== 'trovit';
    return {
      ref: `${portal.prefix}-${home.id}${suffix}`,
      portal,
      home,
      lat: home.lat,
      lng: home.lng,
      from: home.listedOn,
      until: home.goneOn,
      afterwards: lingers ? 'lingering' : marked ? 'marked' : null,
      markup: 1,
      ...changes,
    };
  };

  const first = pickPortal();
  const midlife = Math.round((home.listedOn + home.goneOn) / 2);
  const placements = random.chance(REPOSTED_SHARE)
    ? [place(first, { until: midlife, afterwards: null }), place(first, { from: midlife + random.whole(0, 2) }, 'B')]
    : [place(first, {})];
  if (!random.chance(CROSS_LISTED_SHARE)) return placements;

  const slipped = (degrees: number): number => Number((degrees + random.between(-1, 1) * PIN_SLIP_DEGREES).toFixed(6));
  const copy = place(pickPortal(first), {
    lat: slipped(home.lat),
    lng: slipped(home.lng),
    from: home.listedOn + random.whole(0, 8),
    markup: random.pick([1, 1.012]),
  });
  return [...placements, copy];
}

export function stateOn(placement: Placement, day: number): AdvertState | null {
  if (day < placement.from || day >= placement.until + AFTERLIFE_DAYS) return null;
  return day < placement.until ? 'live' : placement.afterwards;
}
