import type { Listing, ListingCard } from '@haabaan/core/listing';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { cachedCard, listingDetailQuery } from '@/api/listing-detail';
import { SEARCH_KEY } from '@/api/listings';
import { MAP_KEY } from '@/api/map';

/** A card alone, until the rest has come. */
export type KnownListing = ListingCard & Partial<Listing>;

/** A listing at once, from whichever list led here, and in full when the server has answered. */
export function useListing(id: string): { listing: KnownListing | undefined; query: UseQueryResult<Listing> } {
  const client = useQueryClient();
  const query = useQuery({ ...listingDetailQuery(id), refetchOnMount: 'always' });
  const whole = query.data;
  // The card comes last, since a list may have newer word than a page kept from last week.
  const listing = useMemo(() => {
    const card = cachedCard(id);
    return card ? { ...whole, ...card } : whole;
  }, [id, whole, query.dataUpdatedAt]); // eslint-disable-line react-hooks/exhaustive-deps -- an equal answer is still newer

  const gone = whole?.status === 'inactive';
  useEffect(() => {
    if (!gone) return;
    for (const key of [SEARCH_KEY, MAP_KEY]) {
      if (cachedCard(id, [key])) void client.invalidateQueries({ queryKey: [key] });
    }
  }, [gone, id, client]);
  return { listing, query };
}
