import { placeKey, segmentOf, type AreaPulse, type PulseWeek } from '@haabaan/core/pulse';
import type { HomeType } from '@haabaan/core/vocabulary';
import type { Services } from '../../services';
import { currentEdition } from './reader';
import { readAreas } from './snapshots';

export type FiguresWanted = ({ city: string; areaName?: string } | { city?: string; areaName: string }) & {
  type?: HomeType | null;
  /** An exact number: 0 is studios, and 4 or more is "4+". */
  bedrooms?: number | null;
};

/** The latest week's figures for an area or, with no area, a whole city. Null until a week is built. */
export async function latestFigures(
  services: Services,
  { city, areaName = '', type = null, bedrooms = null }: FiguresWanted,
): Promise<(AreaPulse & PulseWeek) | null> {
  const edition = await currentEdition(services);
  const latest = edition.weeks[0];
  if (!latest) return null;
  const names = [city ? placeKey(city, areaName) : areaName];
  const [area] = await readAreas(services, edition, {
    names,
    week: latest.week,
    segment: segmentOf({ type, bedrooms }),
  });
  return { ...area!, ...latest };
}
