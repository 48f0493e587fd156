import { filterQueryFields, filterQuerySchema, filtersToQuery } from '@haabaan/core/filter-query';
import { NO_FILTERS, SORTS, type ListingFilters, type Sort } from '@haabaan/core/filters';
import { router, useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { preferences } from '@/storage';

export interface Search {
  filters: ListingFilters;
  sort: Sort;
}

type Params = Record<string, unknown>;

const LAST_SEARCH = 'last-search';
const FIRST_SEARCH = JSON.stringify({ deal: 'rent' });
const NAMES = [...Object.keys(filterQueryFields), 'sort'];

/** A link that is partly wrong keeps the filters that can be read. */
export function searchFromParams(params: Params): Search {
  const refused = filterQuerySchema.safeParse(params).error?.issues.map((issue) => issue.path[0]);
  if (refused)
    return searchFromParams(Object.fromEntries(Object.entries(params).filter(([name]) => !refused.includes(name))));
  return {
    filters: { ...NO_FILTERS, ...filterQuerySchema.parse(params) },
    sort: SORTS.find((sort) => sort === params.sort) ?? 'newest',
  };
}

/** Names every parameter, so that those no longer set leave the address. */
function show({ filters, sort }: Search): void {
  const query: Record<string, string | undefined> = {
    ...filtersToQuery(filters),
    sort: sort === 'newest' ? undefined : sort,
  };
  // An address without parameters would mean the last search, so a search for everything names its sort.
  if (!Object.values(query).some(Boolean)) query.sort = sort;
  router.setParams(Object.fromEntries(NAMES.map((name) => [name, query[name]])));
}

interface SearchState {
  search: Search;
  change: (part: Partial<Search>) => void;
  /** The screen is in view with the search that a first visit gets. */
  untouched: boolean;
}

/** The search lives in the address. An address without one, as at a launch, resumes the last. */
export function useSearch(): SearchState {
  const params = useLocalSearchParams();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const given = NAMES.filter((name) => params[name]);
  const unnamed = given.length === 0;
  const text = unnamed
    ? (preferences.getString(LAST_SEARCH) ?? FIRST_SEARCH)
    : JSON.stringify(Object.fromEntries(given.map((name) => [name, params[name]])));
  const search = useMemo(() => searchFromParams(JSON.parse(text)), [text]);

  useEffect(() => {
    if (!focused) return;
    preferences.set(LAST_SEARCH, text);
    if (!unnamed || text === FIRST_SEARCH) return;
    // A resumed search goes into the address, to be copied and shared. A navigator still mounting would drop it.
    const timer = setTimeout(() => navigation.setParams(JSON.parse(text)));
    return () => clearTimeout(timer);
  }, [focused, text, unnamed, navigation]);

  const untouched = focused && unnamed && text === FIRST_SEARCH;
  return { search, untouched, change: (part) => show({ ...search, ...part }) };
}
