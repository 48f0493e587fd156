import type { ListingFilters } from '@haabaan/core/filters';

export const ResultsMap = (_: { filters: ListingFilters }): null => null;
