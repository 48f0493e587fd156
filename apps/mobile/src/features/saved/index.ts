import type { ListingCard } from '@haabaan/core/listing';

export const Heart = (_: { listing: ListingCard }): null => null;
export const SavedSync = (): null => null;
