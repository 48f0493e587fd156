import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useSite } from '@/api/listings';
import { Loading, RetryRow } from '@/ui';
import type { MapSurfaceProps } from './surface';

/** Leaflet and the coastline come in a script of their own. As a query, a failure to load it can be retried. */
export function MapSurface(props: MapSurfaceProps): ReactElement {
  const site = useSite();
  const script = useQuery({
    queryKey: ['map script'],
    queryFn: async () => (await import('./leaflet/leaflet-map')).LeafletMap,
    networkMode: 'offlineFirst',
    staleTime: Infinity,
    meta: { stored: false },
  });
  const LeafletMap = script.data;
  if (script.isError) return <RetryRow onRetry={script.refetch} className="m-4" />;
  if (!LeafletMap || site.isLoading) return <Loading />;
  return <LeafletMap {...props} tileUrl={site.data?.mapTileUrl ?? null} />;
}
