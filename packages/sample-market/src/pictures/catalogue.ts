import type { HomeType } from '@haabaan/core/vocabulary';
import type { Slot } from '../market/slots';
import type { Random } from '../random';

/** What lies behind a building or outside a window. */
export type Outlook = 'sea' | 'hills' | 'city';

/** How many of each scene there are for each outlook. The set is bounded, so that the media store stays small. */
const VARIANTS = {
  villa: { sea: 18, hills: 30 },
  tower: { sea: 12, hills: 24, city: 12 },
  house: { hills: 24 },
  townhouse: { hills: 10, city: 6 },
  shophouse: { hills: 10 },
  land: { sea: 6, hills: 10 },
  living: { sea: 14, hills: 24, city: 12 },
  bedroom: { sea: 12, hills: 20, city: 10 },
  balcony: { sea: 18, hills: 12, city: 8 },
} satisfies Record<string, Partial<Record<Outlook, number>>>;

export type SceneName = keyof typeof VARIANTS;

export interface Picture {
  scene: SceneName;
  outlook: Outlook;
  variant: number;
}

const nameOf = ({ scene, outlook, variant }: Picture): string => `${scene}-${outlook}-${variant + 1}`;

export const PICTURES: ReadonlyMap<string, Picture> = new Map(
  Object.entries(VARIANTS)
    .flatMap(([scene, counts]) =>
      Object.entries(counts).flatMap(([outlook, length]) =>
        Array.from({ length }, (_, variant) => ({ scene, outlook, variant }) as Picture),
      ),
    )
    .map((picture) => [nameOf(picture), picture]),
);

/** The orders in which agents show each type of home. */
const GALLERIES: Record<HomeType, SceneName[][]> = {
  condo: [
    ['tower', 'living', 'bedroom', 'balcony'],
    ['tower', 'balcony', 'living', 'bedroom'],
    ['living', 'bedroom', 'balcony', 'tower'],
    ['bedroom', 'living', 'balcony', 'tower'],
    ['balcony', 'living', 'bedroom', 'tower'],
  ],
  villa: [['villa', 'living', 'bedroom', 'balcony']],
  house: [['house', 'living', 'bedroom']],
  townhouse: [['townhouse', 'living', 'bedroom']],
  land: [['land']],
  commercial: [['shophouse']],
};

export function picturesFor({ type, seaView, neighbourhood }: Slot, random: Random): string[] {
  const wanted: Outlook = seaView ? 'sea' : neighbourhood.character === 'metropolis' ? 'city' : 'hills';
  return random.pick(GALLERIES[type]).map((scene) => {
    const counts: Partial<Record<Outlook, number>> = VARIANTS[scene];
    const outlook = counts[wanted] ? wanted : 'hills';
    return nameOf({ scene, outlook, variant: random.whole(0, counts[outlook]! - 1) });
  });
}
