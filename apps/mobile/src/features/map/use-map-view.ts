import type { ListingFilters } from '@haabaan/core/filters';
import { MAX_ZOOM, MIN_ZOOM, THAILAND_BOUNDS, type Bounds, type ClusteredMap, type Viewport } from '@haabaan/core/map';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { cameraOn, viewportOf, type Camera, type MapSize } from './camera';

/** A lone match is shown in its surroundings, not at street level. */
const CLOSEST_OVERVIEW = 14;

interface MapView {
  /** Both are missing until the map has a size and knows where the matches are. */
  camera?: Camera;
  viewport?: Viewport;
  onViewport: (viewport: Viewport) => void;
  showAll: () => void;
  zoomInto: (bounds: Bounds) => void;
}

/** Where the results map looks. It moves by itself only when other places are chosen, and not for a change of price. */
export function useMapView(filters: ListingFilters, extent: UseQueryResult<ClusteredMap>, size?: MapSize): MapView {
  const [view, setView] = useState<{ camera: Camera; viewport: Viewport; places: string; guessed: boolean }>();
  const places = JSON.stringify([filters.cities, filters.areas]);
  const look = (bounds: Bounds, zooms: [number, number]): void => {
    if (!size) return;
    const camera = cameraOn(bounds, size, zooms);
    setView({ camera, viewport: viewportOf(camera, size), places, guessed: !extent.data });
  };
  const showAll = (): void => look(extent.data?.bounds ?? THAILAND_BOUNDS, [MIN_ZOOM, CLOSEST_OVERVIEW]);
  // A view chosen with no signal is of the whole country, until the matches' bounds come.
  if ((view?.places !== places && !extent.isLoading) || (view?.guessed && extent.data)) showAll();

  return {
    ...view,
    onViewport: (viewport) => setView((last) => last && { ...last, viewport }),
    showAll,
    // Always a step closer, even where the cluster already fills a small map.
    zoomInto: (bounds) => look(bounds, [Math.min(MAX_ZOOM, (view?.viewport.zoom ?? 0) + 1), MAX_ZOOM]),
  };
}
