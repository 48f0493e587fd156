import type { ListingFilters } from '@haabaan/core/filters';
import type { Language } from '@haabaan/core/vocabulary';
import { MAX_WATCH_NAME_LENGTH } from '@haabaan/core/watches';
import { describeFilters } from '@/features/filters';

const labelsOf = (filters: ListingFilters, language: Language): string[] =>
  describeFilters(filters, language).map(({ label }) => label);

export const summaryOf = (filters: ListingFilters, language: Language): string =>
  labelsOf(filters, language).join(' · ');

/** The deal, places and types, for as many as fit in a name. */
export function suggestedName(filters: ListingFilters, language: Language): string {
  const { deal, cities, areas, types } = filters;
  const labels = labelsOf({ deal, cities: areas.length > 0 ? [] : cities, areas, types, facilities: [] }, language);
  while (labels.join(' · ').length > MAX_WATCH_NAME_LENGTH) labels.pop();
  return labels.join(' · ');
}
