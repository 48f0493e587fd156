import { filtersToQuery } from '@haabaan/core/filter-query';
import { filtersSchema, type ListingFilters } from '@haabaan/core/filters';
import type { ListingCard, ListingPage } from '@haabaan/core/listing';
import { keepPreviousData, useInfiniteQuery, useQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useMemo, type ComponentProps } from 'react';
import { SEARCH_KEY, searchListings } from '@/api/listings';
import type { BrowseList } from '@/features/listings';
import { useOnline, useSettled } from '@/lib';
import type { Search } from './search-state';

interface Results {
  listings: ListingCard[];
  total: number | undefined;
  query: ComponentProps<typeof BrowseList>['query'];
}

export function useResults({ filters, sort }: Search): Results {
  const client = useQueryClient();
  const queryKey = [SEARCH_KEY, filtersToQuery(filters), sort];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => searchListings(filters, { sort, cursor: pageParam || undefined, signal }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
  const pages = query.data?.pages;
  const listings = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  // A refresh starts from the top, so it need not fetch every page that was scrolled through.
  const refetch = (): Promise<unknown> => {
    client.setQueryData<InfiniteData<ListingPage>>(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: [''] },
    );
    return query.refetch();
  };
  return { listings, total: pages?.[0]?.total, query: { ...query, refetch } };
}

/** How many listings a draft would find, or undefined while that is not known. */
export function useMatchCount(draft: ListingFilters, wanted: boolean): number | undefined {
  const filters = useSettled(draft, 200);
  const enabled = useOnline() && wanted && filtersSchema.safeParse(filters).success;
  const { data } = useQuery({
    queryKey: ['match-count', filtersToQuery(filters)],
    queryFn: async ({ signal }) => (await searchListings(filters, { signal })).total,
    enabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { stored: false },
  });
  return enabled ? data : undefined;
}
