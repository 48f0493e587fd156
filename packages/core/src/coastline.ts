import { NEIGHBOURS, THAILAND, UNITS_PER_DEGREE } from './coastline-rings';

export type Corner = [lat: number, lng: number];
export type Ring = Corner[];

function unpack(rings: string): Ring[] {
  return rings.split(';').map((ring) => {
    const steps = ring.split(',').map(Number);
    const corners: Ring = [];
    for (let at = 0, lat = 0, lng = 0; at < steps.length; at += 2) {
      lat += steps[at]!;
      lng += steps[at + 1]!;
      corners.push([lat / UNITS_PER_DEGREE, lng / UNITS_PER_DEGREE]);
    }
    return corners;
  });
}

/** About 330 m, so that rounding a corner never takes a headland's homes out to sea. */
const LONGEST_CUT_DEGREES = 0.003;

/** The data has a point every kilometre or so. Cutting its corners makes it read as a coast. */
function rounded(ring: Ring): Ring {
  return ring.flatMap(([lat, lng], index): Ring => {
    const [nextLat, nextLng] = ring[(index + 1) % ring.length]!;
    const [north, east] = [nextLat - lat, nextLng - lng];
    const cut = Math.min(0.25, LONGEST_CUT_DEGREES / Math.hypot(north, east));
    return [cut, 1 - cut].map((share) => [lat + north * share, lng + east * share]);
  });
}

let thailand: Ring[] | undefined;

/** The mainland and the islands. */
export function thailandOutline(): Ring[] {
  return (thailand ??= unpack(THAILAND).map(rounded).map(rounded));
}

/** The land around Thailand, roughly. */
export function neighboursOutline(): Ring[] {
  return unpack(NEIGHBOURS);
}

const bandOf = (lat: number): number => Math.floor(lat * 50);

function edgesByBand(): Map<number, [Corner, Corner][]> {
  const bands = new Map<number, [Corner, Corner][]>();
  for (const ring of thailandOutline()) {
    ring.forEach((from, index) => {
      const to = ring[(index + 1) % ring.length]!;
      for (let band = bandOf(Math.min(from[0], to[0])); band <= bandOf(Math.max(from[0], to[0])); band++) {
        if (!bands.has(band)) bands.set(band, []);
        bands.get(band)!.push([from, to]);
      }
    });
  }
  return bands;
}

let bands: ReturnType<typeof edgesByBand> | undefined;

/** Whether a point is inside Thailand's outline: a line due east from it crosses the outline an odd number of times. */
export function isOnLand(lat: number, lng: number): boolean {
  bands ??= edgesByBand();
  let inside = false;
  for (const [[fromLat, fromLng], [toLat, toLng]] of bands.get(bandOf(lat)) ?? []) {
    if (fromLat > lat === toLat > lat) continue;
    if (lng < fromLng + ((toLng - fromLng) * (lat - fromLat)) / (toLat - fromLat)) inside = !inside;
  }
  return inside;
}
