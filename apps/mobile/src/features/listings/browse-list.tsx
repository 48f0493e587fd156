import type { ListingCard } from '@haabaan/core/listing';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { useT } from '@/i18n';
import { useDesktop, useOnline, useTabsClearance } from '@/lib';
import { colors, textScale } from '@/theme';
import { Loading, mark, RetryRow } from '@/ui';
import { HomeCard } from './home-card';
import { PullToRefresh } from './pull-to-refresh';

/** The part of a TanStack query, plain or infinite, that the list needs. */
interface Source {
  isPending: boolean;
  isError: boolean;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface Props {
  listings: readonly ListingCard[];
  query: Source;
  empty: ReactElement;
  /** Scrolls with the cards. */
  header?: ReactElement;
  renderCard?: (listing: ListingCard) => ReactElement;
  /** What the list is of. When it changes, the list goes back to its top. */
  subject?: unknown;
}

const NARROWEST_CELL = 278;
// Half the gap between cards: each cell and the list itself are padded by it, since FlashList ignores `gap`.
const HALF_GAP = 8;

const columnsIn = (width: number): number =>
  Math.max(1, Math.floor((width - 2 * HALF_GAP) / (NARROWEST_CELL * Math.min(textScale(), 1.35))));

function Placeholders({ columns }: { columns: number }): ReactElement {
  const t = useT();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="flex-row flex-wrap">
      {Array.from({ length: columns * 2 }, (_, index) => (
        <View key={index} style={{ width: `${100 / columns}%`, padding: HALF_GAP }}>
          <View className="overflow-hidden rounded-card bg-card web:motion-safe:animate-pulse">
            <View className="aspect-[3/2] w-full bg-recess" />
            <View className="gap-3 p-4">
              <View className="h-6 w-1/2 rounded-full bg-recess" />
              <View className="h-4 w-4/5 rounded-full bg-recess" />
              <View className="h-4 w-2/5 rounded-full bg-recess" />
              <View className="h-4 w-3/5 rounded-full bg-recess" />
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}

/** The one list of listings: as many columns as fit, with loading, paging, refreshing and the Retry row. */
export function BrowseList({ listings, query, empty, header, renderCard, subject }: Props): ReactElement {
  const t = useT();
  const online = useOnline();
  const clearance = useTabsClearance();
  // A phone's list is as wide as the window. A desktop's waits to be measured, or its cards would jump into columns.
  const [desktop, window] = [useDesktop(), useWindowDimensions()];
  const [columns, setColumns] = useState(desktop ? 0 : columnsIn(window.width));
  const failed = query.isError && !query.isFetching && online;
  const list = useRef<FlashListRef<ListingCard>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);

  // The list tells of its end only once, perhaps while a refresh is under way, so the wish for more is kept.
  const [endSeen, setEndSeen] = useState<string>();
  const end = listings.at(-1)?.id;
  const { hasNextPage, fetchNextPage } = query;
  const moreDue = hasNextPage && endSeen === end && online && !query.isFetching && !query.isError;
  useEffect(() => {
    if (moreDue) void fetchNextPage?.();
  }, [moreDue, end, fetchNextPage]);

  let footer = null;
  if (failed && query.isFetchNextPageError) footer = <RetryRow onRetry={() => fetchNextPage?.()} className="m-2" />;
  else if (hasNextPage && online && !failed)
    footer = <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} className="m-6" />;

  let blank: ReactElement | null = empty;
  if (failed) blank = null;
  else if (query.isPending || query.isError) blank = online ? <Placeholders columns={columns} /> : <Loading />;

  return (
    <View
      {...mark('cells')}
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setColumns(columnsIn(layout.width))}
    >
      {columns > 0 && (
        <FlashList
          ref={list}
          testID="browse-list"
          data={listings}
          numColumns={columns}
          keyExtractor={(listing) => listing.id}
          renderItem={({ item, index }) => (
            <View {...mark('cell', index)} className="grow" style={{ padding: HALF_GAP }}>
              {renderCard ? renderCard(item) : <HomeCard listing={item} />}
            </View>
          )}
          ListHeaderComponent={
            <View style={{ paddingHorizontal: HALF_GAP }}>
              {header}
              {failed && !query.isFetchNextPageError && <RetryRow onRetry={query.refetch} className="my-2" />}
            </View>
          }
          ListEmptyComponent={blank}
          ListFooterComponent={footer}
          onEndReached={() => setEndSeen(end)}
          onEndReachedThreshold={2}
          drawDistance={600}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={<PullToRefresh onRefresh={query.refetch} />}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: HALF_GAP, paddingBottom: clearance }}
        />
      )}
    </View>
  );
}
