import { filtersToQuery } from '@haabaan/core/filter-query';
import type { ListingFilters, Sort } from '@haabaan/core/filters';
import type { ListedPlaces, ListingPage, PhotoSize, Portals } from '@haabaan/core/listing';
import type { Site } from '@haabaan/core/site';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { call, SERVER_URL } from './client';

/** The first part of the query key of every search's results. */
export const SEARCH_KEY = 'search';

export function photoAddress(path: string, size: PhotoSize): string {
  // Without this a missing photo is answered with a stand-in, which a phone's image cache would keep for good.
  const fallback = Platform.OS === 'web' ? '' : '&fallback=none';
  return `${SERVER_URL}${path}?size=${size}${fallback}`;
}

export function searchListings(
  filters: ListingFilters,
  { sort, cursor, signal }: { sort?: Sort; cursor?: string; signal?: AbortSignal },
): Promise<ListingPage> {
  return call('GET', '/listings', { query: { ...filtersToQuery(filters), sort, cursor }, signal, anonymous: true });
}

function usePublic<Answer>(name: string): UseQueryResult<Answer> {
  return useQuery(
    queryOptions({ queryKey: [name], queryFn: () => call<Answer>('GET', `/${name}`, { anonymous: true }) }),
  );
}

export const useSite = (): UseQueryResult<Site> => usePublic('site');
export const usePortals = (): UseQueryResult<Portals> => usePublic('portals');
export const useListedPlaces = (): UseQueryResult<ListedPlaces> => usePublic('places');
