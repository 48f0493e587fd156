import type { ListingFilters } from '@haabaan/core/filters';
import type { ListingCard } from '@haabaan/core/listing';
import type { Cluster } from '@haabaan/core/map';
import { FlashList } from '@shopify/flash-list';
import { useContext, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useListingsWithin } from '@/api/map';
import { HeartSlot, MiniCard } from '@/features/listings';
import { useT } from '@/i18n';
import { useOnline } from '@/lib';
import { IconButton, Loading, Notice, mark, RetryRow, Text, usePopoverFocus } from '@/ui';

interface Props {
  filters: ListingFilters;
  cluster: Cluster;
  onClose: () => void;
}

const ROW_HEIGHT = 104;
/** Half a row shows that the list scrolls. */
const MOST_ROWS_SHOWN = 3.5;

/** The mini card of a pin, or the list of all the homes that share it. */
export function HomesAtPin({ filters, cluster, onClose }: Props): ReactElement {
  const t = useT();
  const online = useOnline();
  const Heart = useContext(HeartSlot);
  const query = useListingsWithin(filters, cluster.bounds);
  const homes = query.data;
  const popover = useRef<View>(null);
  usePopoverFocus(popover, onClose);
  const close = <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />;
  const loadMore = (): void => void (query.hasNextPage && !query.isFetching && query.fetchNextPage());
  const failure = query.isError && <RetryRow onRetry={homes ? loadMore : query.refetch} />;
  const card = (listing: ListingCard, extra?: ReactElement): ReactElement => (
    <MiniCard
      listing={listing}
      trailing={
        <View className="pr-1.5">
          {extra}
          <Heart listing={listing} />
        </View>
      }
    />
  );

  let content;
  if (!homes && !online) {
    content = (
      <Notice icon="cloud-offline-outline" message={t('common.needsConnection')}>
        {close}
      </Notice>
    );
  } else if (!homes)
    content = failure || (
      <View className="h-24">
        <Loading />
      </View>
    );
  else if (homes.length === 0)
    content = (
      <Notice icon="home-outline" message={t('map.justGone')}>
        {close}
      </Notice>
    );
  else if (homes.length === 1) content = card(homes[0]!, close);
  else {
    content = (
      <>
        <View className="flex-row items-center pl-4 pr-1.5">
          <Text variant="callout" weight="semibold" level={2} className="flex-1">
            {t('map.homesHere', { count: query.hasNextPage ? cluster.count : homes.length })}
          </Text>
          {close}
        </View>
        <View
          {...mark('cells')}
          className="shrink"
          style={{ height: ROW_HEIGHT * Math.min(homes.length, MOST_ROWS_SHOWN) }}
        >
          <FlashList
            testID="homes-at-pin"
            data={homes}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <View {...mark('cell', index)} className="px-2 pb-2">
                {card(item)}
              </View>
            )}
            onEndReached={loadMore}
            onEndReachedThreshold={3}
            ListFooterComponent={failure || null}
          />
        </View>
      </>
    );
  }
  return (
    <View ref={popover} className="w-full max-w-md shrink overflow-hidden rounded-card border border-outline bg-card">
      {content}
    </View>
  );
}
