import { filtersToQuery } from '@haabaan/core/filter-query';
import type { ListingFilters } from '@haabaan/core/filters';

const withFilters = (path: string, filters: ListingFilters): string =>
  `${path}?${new URLSearchParams(filtersToQuery(filters))}`;

export const WATCHES_PATH = '/watches';
export const NEW_WATCH_PATH = '/watch/new';
export const editorPath = (id: string): string => `/watch/${id}/edit`;
export const newWatchPath = (filters: ListingFilters): string => withFilters(NEW_WATCH_PATH, filters);
export const searchPath = (filters: ListingFilters): string => withFilters('/', filters);
