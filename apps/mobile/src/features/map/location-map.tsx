import type { ListingCard } from '@haabaan/core/listing';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFormats, useT } from '@/i18n';
import { useDesktop } from '@/lib';
import { MapSurface } from './map-surface';

/** Wide enough to show the coast and the neighbouring areas. */
const ZOOM = 12.5;

/** Where one home is, or the area that it is somewhere in. */
export function LocationMap({ listing }: { listing: ListingCard }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { id, lat, lng, approximate } = listing;
  const camera = useMemo(() => ({ lat, lng, zoom: ZOOM }), [lat, lng]);
  return (
    <View className="overflow-hidden rounded-card bg-card" style={{ height: useDesktop() ? 360 : 240 }}>
      <MapSurface
        embedded
        camera={camera}
        pins={[{ key: id, lat, lng, kind: approximate ? 'vicinity' : 'home', text: '' }]}
        label={t('map.location', { place: formats.place(listing) })}
      />
    </View>
  );
}
