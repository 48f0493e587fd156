import 'leaflet/dist/leaflet.css';
import { isWithin, MAX_ZOOM, MIN_ZOOM } from '@haabaan/core/map';
import { useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSite } from '@/api/listings';
import { useLanguage, useT } from '@/i18n';
import { IconButton, Loading, mark, Text } from '@/ui';
import { PinBadge } from '../pin-badge';
import type { MapSurfaceProps } from '../surface';
import { SEA } from './outline-layer';
import { Pinned } from './pinned';
import { placeLabels, withPlaceInView } from './place-labels';
import { useLeaflet } from './use-leaflet';

function DrawnMap({ tileUrl, ...props }: MapSurfaceProps & { tileUrl: string | null }): ReactElement {
  const t = useT();
  const language = useLanguage();
  const element = useRef<HTMLDivElement>(null);
  const bare = props.embedded && !tileUrl;
  const camera = useMemo(() => (bare ? withPlaceInView(props.camera) : props.camera), [bare, props.camera]);
  const shown = useLeaflet(element, tileUrl, { ...props, camera });
  const { pins, label } = props;

  let content = null;
  if (shown) {
    const { map, viewport } = shown;
    const solid = pins.filter(({ kind }) => kind !== 'vicinity');
    const names = tileUrl
      ? []
      : placeLabels(viewport.zoom, solid, language, (point) => (isWithin(point, viewport) ? map.project(point) : null));
    content = (
      <>
        {names.map(({ text, major, ...place }) => (
          <Pinned key={`${text} ${place.lat}`} map={map} {...place}>
            <Text
              variant={major ? 'note' : 'caption'}
              weight={major ? 'semibold' : 'regular'}
              tone={major ? 'ink' : 'muted'}
              maxFontSizeMultiplier={1}
            >
              {text}
            </Text>
          </Pinned>
        ))}
        {pins.map((pin) => (
          <Pinned key={pin.key} map={map} lat={pin.lat} lng={pin.lng} action={pin.action} selected={pin.selected}>
            <PinBadge pin={pin} />
          </Pinned>
        ))}
        <View className="absolute right-3 top-3 rounded-full border border-outline bg-card">
          <IconButton
            icon="add"
            label={t('map.zoomIn')}
            disabled={viewport.zoom >= MAX_ZOOM}
            onPress={() => map.zoomIn()}
          />
          <IconButton
            icon="remove"
            label={t('map.zoomOut')}
            disabled={viewport.zoom <= MIN_ZOOM}
            onPress={() => map.zoomOut()}
          />
        </View>
      </>
    );
  }

  return (
    <View {...mark('ringed')} className="flex-1">
      <div
        ref={element}
        role="group"
        aria-label={label}
        style={{ position: 'absolute', inset: 0, zIndex: 0, background: SEA }}
      />
      {content}
      {!tileUrl && (
        <Text
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={1.2}
          className="pointer-events-none absolute left-0 top-0 rounded-br-lg bg-page/70 px-2 py-0.5"
        >
          {t('map.credit')}
        </Text>
      )}
    </View>
  );
}

export function LeafletMap(props: MapSurfaceProps): ReactElement {
  const site = useSite();
  return site.isLoading ? <Loading /> : <DrawnMap {...props} tileUrl={site.data?.mapTileUrl ?? null} />;
}
