import { onDemand } from '@/ui';

/** Leaflet and the coastline come in a script of their own. */
export const MapSurface = onDemand(async () => (await import('./leaflet/leaflet-map')).LeafletMap);
