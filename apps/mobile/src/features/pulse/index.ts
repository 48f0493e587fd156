import type { ListingCard } from '@haabaan/core/listing';

export const PriceContext = (_: { listing: ListingCard }): null => null;
