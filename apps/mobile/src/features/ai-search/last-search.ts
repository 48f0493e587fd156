import type { AiSearchAnswer } from '@haabaan/core/ai-search';
import { filtersToQuery } from '@haabaan/core/filter-query';
import type { ListingFilters } from '@haabaan/core/filters';
import { create } from 'zustand';

/** The latest AI search, which the box hands to the header. */
export const useLastSearch = create<{ last?: AiSearchAnswer & { text: string } }>(() => ({}));

export const forgetLastSearch = (): void => useLastSearch.setState({ last: undefined });

export const foundNoFilters = (filters: ListingFilters): boolean => Object.keys(filtersToQuery(filters)).length === 0;
