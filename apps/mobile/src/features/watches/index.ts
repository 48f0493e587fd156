import type { ListingFilters } from '@haabaan/core/filters';

export const SaveAsWatch = (_: { filters: ListingFilters }): null => null;
export { WatchesTab } from './watches-tab';
