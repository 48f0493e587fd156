import type { BangkokDay } from '@haabaan/core/calendar';
import type { Deal, Facility, HomeType, RentPeriod } from '@haabaan/core/vocabulary';
import type { Portal } from '../portals/portals';
import { wordingOf, type Wording } from '../text/wording';
import { dayNumber, dayOfNumber } from './day-number';
import { FIRST_NUMBER, homeIn, priceStepOn, turnOn, type Home } from './home';
import { AFTERLIFE_DAYS, placementsOf, stateOn, type AdvertState, type Placement } from './placements';
import { askable } from './prices';
import { layOutSlots, type Slot } from './slots';

/** A home as it truly is on one day. */
export interface SampleHome {
  id: string;
  deal: Deal;
  type: HomeType;
  city: string;
  areaName: string;
  lat: number;
  lng: number;
  priceThb: number;
  rentPeriod: RentPeriod | null;
  bedrooms: number;
  bathrooms: number | null;
  areaM2: number;
  facilities: Facility[];
  pictures: string[];
  listedOn: BangkokDay;
}

/** What one portal shows of a home on one day. `id` is the home's, which no portal reveals. */
export interface SampleAdvert extends SampleHome {
  ref: string;
  state: AdvertState;
  changedOn: BangkokDay;
  wording: Wording;
}

export interface MarketOptions {
  seed?: string;
  /** About how many are on offer on any day. */
  homes?: number;
  /** The share of adverts that a feed goes on listing for a few days after their pages have gone. */
  lingeringShare?: number;
}

export interface SampleMarket {
  /** The truth: each home that a portal has on offer, once, at its owner's price. */
  homesOn: (day: BangkokDay) => SampleHome[];
  /** Everything in a portal's feed. */
  advertsOn: (day: BangkokDay, portal: Portal) => SampleAdvert[];
  advertOn: (day: BangkokDay, portal: Portal, ref: string) => SampleAdvert | undefined;
}

/** Slots stand empty for a few days between homes. */
const OCCUPANCY = 0.972;

function homeOn(home: Home, day: number): SampleHome {
  const { id, slot, lat, lng, rentPeriod, bathrooms, areaM2, facilities, pictures } = home;
  const { deal, type, bedrooms, neighbourhood } = slot;
  return {
    ...{ id, deal, type, lat, lng, rentPeriod, bedrooms, bathrooms, areaM2, facilities, pictures },
    city: neighbourhood.area.city,
    areaName: neighbourhood.area.en,
    priceThb: priceStepOn(home, day).priceThb,
    listedOn: dayOfNumber(home.listedOn),
  };
}

function marked(price: number, markup: number): number {
  const raised = askable(price * markup);
  // Rounding must not carry a copy beyond the 2% within which it is known for the same home.
  return markup > 1 && raised > price && raised < price * 1.018 ? raised : price;
}

export function createMarket({ seed = 'haabaan', homes = 5000, lingeringShare = 0 }: MarketOptions = {}): SampleMarket {
  const slots = layOutSlots(seed, Math.round(homes / OCCUPANCY));
  // Two turns for each slot are enough for a day, and for a walk through the days.
  const recent = slots.map((): { turn: number; placements: Placement[] }[] => []);
  const lastShown = new WeakMap<Placement, { since: number; advert: SampleAdvert }>();

  const placementsIn = (slot: Slot, turn: number): Placement[] => {
    const kept = recent[slot.index]!;
    const side = Math.abs(turn % 2);
    if (kept[side]?.turn !== turn)
      kept[side] = { turn, placements: placementsOf(seed, homeIn(seed, slot, turn), lingeringShare) };
    return kept[side].placements;
  };
  const placementsAround = (slot: Slot, day: number): Placement[] => {
    const [earlier, current] = [turnOn(slot, day - AFTERLIFE_DAYS), turnOn(slot, day)];
    const placements = placementsIn(slot, current);
    return earlier === current ? placements : [...placementsIn(slot, earlier), ...placements];
  };

  const show = (placement: Placement, day: number): SampleAdvert[] => {
    const state = stateOn(placement, day);
    if (!state) return [];
    const { home, ref, lat, lng, from, until, markup } = placement;
    const since = state === 'live' ? Math.max(from, priceStepOn(home, day).from) : until;
    const last = lastShown.get(placement);
    if (last?.since === since) return [last.advert];
    const truth = homeOn(home, day);
    const advert: SampleAdvert = {
      ...truth,
      ...{ ref, state, lat, lng },
      priceThb: marked(truth.priceThb, markup),
      listedOn: dayOfNumber(from),
      changedOn: dayOfNumber(state === 'lingering' ? Math.max(from, priceStepOn(home, day).from) : since),
      wording: last?.advert.wording ?? wordingOf(seed, home),
    };
    lastShown.set(placement, { since, advert });
    return [advert];
  };
  const advertsIn = (among: Slot[], day: number, portal: Portal): SampleAdvert[] =>
    among.flatMap((slot) =>
      placementsAround(slot, day).flatMap((each) => (each.portal === portal ? show(each, day) : [])),
    );

  return {
    homesOn(date) {
      const day = dayNumber(date);
      return slots.flatMap((slot) => {
        const live = placementsAround(slot, day).find((placement) => stateOn(placement, day) === 'live');
        return live ? [homeOn(live.home, day)] : [];
      });
    },
    advertsOn: (date, portal) => advertsIn(slots, dayNumber(date), portal),
    advertOn(date, portal, ref) {
      const slot = slots[Number(ref.split('-')[1]) - FIRST_NUMBER];
      return slot && advertsIn([slot], dayNumber(date), portal).find((advert) => advert.ref === ref);
    },
  };
}
