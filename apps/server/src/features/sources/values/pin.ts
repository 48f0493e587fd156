import type { Point } from '@haabaan/core/places';
import { folded } from './text';

const DEGREES_MINUTES_SECONDS = /^(\d+) ?° ?(\d+(?:\.\d+)?) ?['′’] ?(?:(\d+(?:\.\d+)?) ?["′'”]+)? ?[ne]?$/;

function degrees(text: string): number {
  const parts = DEGREES_MINUTES_SECONDS.exec(text);
  if (parts) return Number(parts[1]) + Number(parts[2]) / 60 + Number(parts[3] ?? 0) / 3600;
  return /^[+-]?\d/.test(text) ? Number(text.replace(/ ?°? ?[ne]?$/, '').replace(',', '.')) : NaN;
}

// One cell may hold both, as copied from a map or within a map's link.
const PAIR = /(?:^\(?|[@=])(-?\d+\.\d+) ?[, ] ?(-?\d+\.\d+)/;

/** The coordinate that two cells give, anywhere on Earth, or null. */
export function readPin(latCell: string, lngCell: string): Point | null {
  const [latText, lngText] = PAIR.exec(latCell)?.slice(1) ?? [latCell, lngCell];
  const [lat = NaN, lng = NaN] = [latText, lngText].map((text = '') => Number(text) || degrees(folded(text)));
  // No latitude passes 90, so such a pair was written the other way round.
  const pin = lat > 90 ? { lat: lng, lng: lat } : { lat, lng };
  return pin.lat && pin.lng && Math.abs(pin.lat) <= 90 && Math.abs(pin.lng) <= 180 ? pin : null;
}

/** Thailand with its islands, as longitude and latitude, good to some 20 km along the land borders. Model-compiled. */
const BORDER = `99.9,20.5 100.6,20.3 100.6,19.6 101.35,19.65 101.25,18.4 101.05,17.6 102.1,18.25 102.65,17.87
  103.05,18.05 103.35,18.45 104,18.35 104.82,17.45 104.75,16.5 105.45,16.05 105.7,15.6 105.55,14.4 105.15,14.25
  103.2,14.3 102.55,13.65 102.4,13.3 102.55,12.65 102.85,12.4 102.93,11.6 102.4,11.4 102.12,6.25 101.85,5.7
  101.1,5.58 100.8,6.25 100.2,6.62 100.1,6.4 99.6,6.5 99.1,6.4 97.5,8.4 97.7,9.5 98.4,9.85 98.6,10 98.75,10.7
  99.6,11.8 99.15,13 99.1,13.8 98.15,15.1 98.6,16.1 98.5,16.75 97.3,18.55 97.75,18.6 97.8,19.6 98.95,19.8
  99.05,20.15`
  .split(/\s+/)
  .map((corner) => corner.split(',').map(Number) as [number, number]);

export function isInThailand({ lat, lng }: Point): boolean {
  const crossings = BORDER.filter(([x1, y1], at) => {
    const [x2, y2] = BORDER.at(at - 1)!;
    return y1 > lat !== y2 > lat && lng < x1 + ((lat - y1) * (x2 - x1)) / (y2 - y1);
  });
  return crossings.length % 2 === 1;
}
