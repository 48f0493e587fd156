import type { ListingFilters } from '@haabaan/core/filters';
import { isWithin, MAX_ZOOM, staysTogether, type Cluster } from '@haabaan/core/map';
import { withSeparators } from '@haabaan/core/money';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useClusters, useMapExtent } from '@/api/map';
import { useFormats, useT } from '@/i18n';
import { useDesktop, useOnline, useTabsClearance } from '@/lib';
import { metrics } from '@/theme';
import { Button, Loading, Notice, PassThrough, RetryRow } from '@/ui';
import { snapped } from './camera';
import { HomesAtPin } from './homes-at-pin';
import { MapSurface } from './map-surface';
import { pinPrice } from './pin-price';
import type { MapPin } from './surface';
import { useMapView } from './use-map-view';

export function ResultsMap({ filters }: { filters: ListingFilters }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const online = useOnline();
  // On a phone the List button floats above the tabs.
  const covered = useTabsClearance() + (useDesktop() ? 0 : metrics.target + 8);
  const [size, setSize] = useState<{ width: number; height: number }>();
  const [drawn, setDrawn] = useState(false);
  const extent = useMapExtent(filters);
  const { camera, viewport, onViewport, showAll, zoomInto } = useMapView(filters, extent, size && { ...size, covered });
  const asked = viewport && snapped(viewport);
  const found = useClusters(filters, asked);
  const clusters = found.data?.clusters ?? [];
  const search = JSON.stringify(filters);
  const [choice, setChoice] = useState<{ cluster: Cluster; search: string }>();
  const chosen = choice?.search === search ? choice.cluster : undefined;

  const open = (cluster: Cluster): void => {
    const lists = staysTogether(cluster) || asked?.zoom === MAX_ZOOM;
    setChoice(lists ? { cluster, search } : undefined);
    if (!lists) zoomInto(cluster.bounds);
  };
  const pins = clusters.map((cluster): MapPin => {
    const { lat, lng, count, listingId, priceThb } = cluster;
    const price = formats.baht(priceThb);
    const text = count > 1 ? withSeparators(count) : pinPrice(priceThb, t);
    return {
      key: listingId,
      lat,
      lng,
      kind: count > 1 ? 'count' : 'price',
      text,
      selected: listingId === chosen?.listingId && count === chosen.count,
      action: {
        label: count > 1 ? t('map.cluster', { count, price }) : `${text}: ${price}`,
        onPress: () => open(cluster),
      },
    };
  });

  let foot = null;
  const settled = found.isSuccess && !found.isPlaceholderData;
  if (chosen) {
    foot = (
      <HomesAtPin key={chosen.listingId} filters={filters} cluster={chosen} onClose={() => setChoice(undefined)} />
    );
  } else if (!online && !settled && drawn) {
    foot = <Notice icon="cloud-offline-outline" message={t('common.needsConnection')} className="w-full max-w-md" />;
  } else if (found.isError || extent.isError) {
    foot = <RetryRow onRetry={() => Promise.all([extent.refetch(), found.refetch()])} className="w-full max-w-md" />;
  } else if (settled && viewport && !clusters.some((cluster) => isWithin(cluster, viewport))) {
    const elsewhere = found.data.total > 0;
    foot = (
      <Notice icon="search-outline" message={t(elsewhere ? 'map.noneInView' : 'map.none')} className="w-full max-w-md">
        {elsewhere && <Button small kind="quiet" label={t('map.showAll')} onPress={showAll} />}
      </Notice>
    );
  }

  return (
    <View
      testID="results-map"
      className="flex-1 bg-card"
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      {camera ? (
        <MapSurface
          camera={camera}
          pins={pins}
          label={t('map.results')}
          onViewport={(seen) => {
            setDrawn(true);
            onViewport(seen);
          }}
          onPress={() => setChoice(undefined)}
        />
      ) : (
        <Loading />
      )}
      <PassThrough className="absolute inset-x-3 top-3 items-center justify-end" style={{ bottom: covered }}>
        {foot}
      </PassThrough>
    </View>
  );
}
