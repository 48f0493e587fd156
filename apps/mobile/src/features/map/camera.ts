import { degreesPerPoint, MAX_ZOOM, MIN_ZOOM, zoomShowing, type Bounds, type Viewport } from '@haabaan/core/map';
import { clamp } from '@/lib';

export interface Point {
  lat: number;
  lng: number;
}

export type Camera = Point & { zoom: number };

/** The map's size in points, and how much of its foot the tabs cover. */
export interface MapSize {
  width: number;
  height: number;
  covered: number;
}

/** Kept clear on each side, so that the outermost pins show whole. */
const PADDING = 40;

/** The closest view, within `zooms`, that shows some bounds in the uncovered part of the map. */
export function cameraOn(bounds: Bounds, { width, height, covered }: MapSize, zooms: [number, number]): Camera {
  const fitting = Math.min(
    zoomShowing(bounds.east - bounds.west, Math.max(PADDING, width - 2 * PADDING)),
    zoomShowing(bounds.north - bounds.south, Math.max(PADDING, height - covered - 2 * PADDING)),
  );
  const zoom = clamp(Math.floor(fitting * 2) / 2, ...zooms);
  return {
    lat: (bounds.south + bounds.north) / 2 - (covered / 2) * degreesPerPoint(zoom),
    lng: (bounds.west + bounds.east) / 2,
    zoom,
  };
}

export function viewportOf({ lat, lng, zoom }: Camera, { width, height }: MapSize): Viewport {
  const [across, up] = [(width / 2) * degreesPerPoint(zoom), (height / 2) * degreesPerPoint(zoom)];
  return { south: lat - up, west: lng - across, north: lat + up, east: lng + across, zoom };
}

/** Widened to a coarse grid, so that a small pan finds its clusters already loaded. */
export function snapped({ south, west, north, east, zoom }: Viewport): Viewport {
  const level = clamp(Math.floor(2 * zoom + 0.25) / 2, MIN_ZOOM, MAX_ZOOM);
  const step = 256 * degreesPerPoint(level);
  const down = (degrees: number, most: number): number => clamp(Math.floor(degrees / step) * step, -most, most);
  const up = (degrees: number, most: number): number => clamp(Math.ceil(degrees / step) * step, -most, most);
  return { south: down(south, 90), west: down(west, 180), north: up(north, 90), east: up(east, 180), zoom: level };
}
