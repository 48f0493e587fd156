import { MAX_ZOOM, MIN_ZOOM, type Viewport } from '@haabaan/core/map';
import L from 'leaflet';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { useReducedMotion } from '@/lib';
import type { MapSurfaceProps } from '../surface';
import { outlineLayer } from './outline-layer';

const REACH = L.latLngBounds([-8, 86], [27, 116]);

function viewportOn(map: L.Map): Viewport {
  const bounds = map.getBounds();
  const [south, west, north, east] = [bounds.getSouth(), bounds.getWest(), bounds.getNorth(), bounds.getEast()];
  return { south, west, north, east, zoom: map.getZoom() };
}

/** A Leaflet map in an element, with what it shows as of its last move. */
export function useLeaflet(
  element: RefObject<HTMLDivElement | null>,
  tileUrl: string | null,
  { camera, embedded, onViewport, onPress }: MapSurfaceProps,
): { map: L.Map; viewport: Viewport } | undefined {
  const [shown, setShown] = useState<{ map: L.Map; viewport: Viewport }>();
  const calm = useReducedMotion();
  const pressed = useEffectEvent(() => onPress?.());
  const moved = useEffectEvent((map: L.Map) => {
    const viewport = viewportOn(map);
    setShown({ map, viewport });
    onViewport?.(viewport);
  });
  const firstView = useEffectEvent(() => ({ center: camera, zoom: camera.zoom }));

  useEffect(() => {
    const map = L.map(element.current!, {
      ...firstView(),
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxBounds: REACH,
      zoomSnap: 0.5,
      zoomControl: false,
      attributionControl: false,
      zoomAnimation: !calm,
      inertia: !calm,
      scrollWheelZoom: !embedded,
      dragging: !(embedded && matchMedia('(pointer: coarse)').matches),
    });
    map.addLayer(tileUrl ? L.tileLayer(tileUrl) : outlineLayer());
    map.on('moveend', () => moved(map)).on('click', () => pressed());
    moved(map);
    // A screen behind another has no size, and keeps its view for when it returns.
    const sizes = new ResizeObserver(([entry]) => entry!.contentRect.width > 0 && map.invalidateSize());
    sizes.observe(element.current!);
    return () => {
      sizes.disconnect();
      // A zoom under way ends on a timer, which would otherwise reach for the removed map.
      Object.assign(map, { _animatingZoom: false }).off('moveend').remove();
    };
  }, [element, tileUrl, embedded, calm]);

  const map = shown?.map;
  useEffect(() => void map?.setView(camera, camera.zoom, calm ? { animate: false } : {}), [map, camera, calm]);
  return shown;
}
