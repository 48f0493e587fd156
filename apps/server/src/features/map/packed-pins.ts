import { filtersToQuery } from '@haabaan/core/filter-query';
import type { ListingFilters } from '@haabaan/core/filters';
import type { Bounds } from '@haabaan/core/map';
import type { ListingSearch, Pin } from '../../services';

/** A search's matches, cheapest first. Their positions lie side by side, which is many times quicker to scan. */
export interface PackedPins {
  pins: readonly Pin[];
  lats: Float64Array;
  lngs: Float64Array;
  bounds: Bounds | null;
}

/** At 24 bytes a pin. */
const MOST_PINS_KEPT = 1_000_000;
const MOST_SEARCHES_KEPT = 200;

export function pack(pins: readonly Pin[]): PackedPins {
  const [lats, lngs] = [new Float64Array(pins.length), new Float64Array(pins.length)];
  for (let at = 0; at < pins.length; at++) {
    lats[at] = pins[at]!.lat;
    lngs[at] = pins[at]!.lng;
  }
  const [[south, north], [west, east]] = [rangeOf(lats), rangeOf(lngs)];
  return { pins, lats, lngs, bounds: pins.length > 0 ? { south, west, north, east } : null };
}

function rangeOf(values: Float64Array): [number, number] {
  let least = Infinity;
  let most = -Infinity;
  for (let at = 0; at < values.length; at++) {
    least = Math.min(least, values[at]!);
    most = Math.max(most, values[at]!);
  }
  return [least, most];
}

// Search makes its list of places anew at every change of the catalogue, so what is kept under one is never stale.
const kept = new WeakMap<object, Map<string, PackedPins>>();

/** Someone who pans a map asks for the same matches again and again, so the latest searches' pins are kept. */
export function pinsOf(search: ListingSearch, filters: ListingFilters): PackedPins {
  const recent = kept.get(search.places()) ?? new Map<string, PackedPins>();
  kept.set(search.places(), recent);
  const key = JSON.stringify(filtersToQuery(filters));
  let packed = recent.get(key);
  if (!packed) {
    const pins: Pin[] = [];
    search.eachPin(filters, (pin) => pins.push(pin));
    packed = pack(pins);
  }
  recent.delete(key);
  let held = [...recent.values()].reduce((sum, { pins }) => sum + pins.length, packed.pins.length);
  for (const [oldest, { pins }] of recent) {
    if (held <= MOST_PINS_KEPT && recent.size < MOST_SEARCHES_KEPT) break;
    recent.delete(oldest);
    held -= pins.length;
  }
  recent.set(key, packed);
  return packed;
}
