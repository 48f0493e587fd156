import type { Listing, ListingCard } from '@haabaan/core/listing';
import { queryOptions, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { call } from './client';
import { queryClient } from './query-client';

export function listingDetailQuery(id: string): UseQueryOptions<Listing, Error, Listing, string[]> {
  return queryOptions({
    queryKey: ['listing', id],
    queryFn: ({ signal }) => call<Listing>('GET', `/listings/${encodeURIComponent(id)}`, { signal, anonymous: true }),
  });
}

export function similarHomesQuery(id: string): UseQueryOptions<{ items: ListingCard[] }> {
  return {
    queryKey: ['similar', id],
    queryFn: ({ signal }) => call('GET', `/listings/${id}/similar`, { signal, anonymous: true }),
    meta: { stored: false },
  };
}

/** Asks the server to check a listing's links. */
export function reportUnavailable(id: string): Promise<void> {
  return call('POST', `/listings/${id}/report`, { anonymous: true });
}

function cardIn(data: unknown, id: string): ListingCard | undefined {
  if (typeof data !== 'object' || data === null) return undefined;
  if ('sourcePortal' in data) return (data as ListingCard).id === id ? (data as ListingCard) : undefined;
  for (const part of Object.values(data)) {
    const card = cardIn(part, id);
    if (card) return card;
  }
  return undefined;
}

/** A listing's card from the latest answer that holds one, whatever the shape of that answer. */
export function cachedCard(id: string, queryKey: QueryKey = []): ListingCard | undefined {
  const answers = queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .map(({ state }) => state);
  answers.sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt);
  return cardIn(
    answers.map(({ data }) => data),
    id,
  );
}
