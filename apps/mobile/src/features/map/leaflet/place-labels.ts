import { isWithin } from '@haabaan/core/map';
import { AREAS, CITIES, MAIN_CITIES, type Place } from '@haabaan/core/places';
import type { Language } from '@haabaan/core/vocabulary';
import { viewportOf, type Camera, type Point } from '../camera';

export interface PlaceLabel extends Point {
  text: string;
  major: boolean;
  /** Points below the place itself, to clear a pin. */
  shift: number;
}

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const AREAS_FROM_ZOOM = 10;
const PROVINCES_FROM_ZOOM = 7;
const SHIFTS = [0, 14, -14, 30, -30];
/** The part of the smallest map that is clear of its edges and buttons. */
const MIDDLE = { width: 160, height: 160, covered: 0 };

const overlap = (a: Box, b: Box): boolean =>
  2 * Math.abs(a.x - b.x) < a.width + b.width && 2 * Math.abs(a.y - b.y) < a.height + b.height;

function placesAt(zoom: number): readonly Place[] {
  if (zoom >= AREAS_FROM_ZOOM) return [...AREAS, ...CITIES.filter((city) => zoom < 12 || !MAIN_CITIES.includes(city))];
  return zoom >= PROVINCES_FROM_ZOOM ? CITIES : MAIN_CITIES;
}

/** Draws back until some place is in view, since inland the outline has nothing else to show where a home is. */
export function withPlaceInView(camera: Camera): Camera {
  const middle = viewportOf(camera, MIDDLE);
  const named = placesAt(camera.zoom).some((place) => isWithin(place, middle));
  return named || camera.zoom <= PROVINCES_FROM_ZOOM ? camera : withPlaceInView({ ...camera, zoom: camera.zoom - 0.5 });
}

/** The names that fit in view without covering a pin or each other. `locate` gives null for a point out of view. */
export function placeLabels(
  zoom: number,
  pins: readonly Point[],
  language: Language,
  locate: (point: Point) => { x: number; y: number } | null,
): PlaceLabel[] {
  const taken = pins.flatMap((pin): Box[] => {
    const at = locate(pin);
    return at ? [{ ...at, width: 48, height: 36 }] : [];
  });
  return placesAt(zoom).flatMap((place) => {
    const at = locate(place);
    if (!at) return [];
    const text = place[language];
    const boxAt = (shift: number): Box => ({ x: at.x, y: at.y + shift, width: 7 * text.length + 14, height: 22 });
    const shift = SHIFTS.find((each) => !taken.some((other) => overlap(boxAt(each), other)));
    if (shift === undefined) return [];
    taken.push(boxAt(shift));
    return [{ lat: place.lat, lng: place.lng, text, major: MAIN_CITIES.includes(place), shift }];
  });
}
