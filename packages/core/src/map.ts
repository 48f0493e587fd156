import { z } from 'zod';

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 18;

const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(180);

export const boundsSchema = z.object({ south: latitude, west: longitude, north: latitude, east: longitude });
export type Bounds = z.infer<typeof boundsSchema>;

/** `zoom` is that of web tiles: the world is 256 × 2^zoom points wide. */
export type Viewport = Bounds & { zoom: number };

export const THAILAND_BOUNDS: Bounds = { south: 5.5, west: 97.3, north: 20.5, east: 105.7 };

export const clusterSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  count: z.int(),
  listingId: z.uuid().describe('The cheapest of its listings'),
  priceThb: z.number().describe('The price of the cheapest; monthly, for a rent'),
  bounds: boundsSchema,
});
export type Cluster = z.infer<typeof clusterSchema>;

export const clusteredMapSchema = z.object({
  clusters: z.array(clusterSchema).describe('Of the matches in and just around the viewport'),
  total: z.int().describe('All matches, wherever they are'),
  bounds: boundsSchema.nullable().describe('Around all matches'),
});
export type ClusteredMap = z.infer<typeof clusteredMapSchema>;

/** The degrees that one point on the screen spans. Thailand is near enough the equator for this to serve both ways. */
export function degreesPerPoint(zoom: number): number {
  return 360 / 256 / 2 ** zoom;
}

export function zoomShowing(degrees: number, points: number): number {
  return Math.log2(degreesPerPoint(0) / (degrees / points));
}

export function isWithin({ lat, lng }: { lat: number; lng: number }, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

/** Pins nearer than this, in points, would cover each other. */
export const PIN_ROOM = { width: 60, height: 42 };

/** Whether no zoom would part a cluster, as with the flats of one tower, so that it must open as a list. */
export function staysTogether({ bounds }: Cluster): boolean {
  const step = degreesPerPoint(MAX_ZOOM);
  return bounds.east - bounds.west < PIN_ROOM.width * step && bounds.north - bounds.south < PIN_ROOM.height * step;
}
