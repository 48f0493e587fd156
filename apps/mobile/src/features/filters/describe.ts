import type { ListingFilters } from '@haabaan/core/filters';
import { withSeparators } from '@haabaan/core/money';
import { placeName } from '@haabaan/core/places';
import type { Language } from '@haabaan/core/vocabulary';
import { formatters, translators } from '@/i18n';

export const FILTER_SECTIONS = ['place', 'type', 'price', 'bedrooms', 'facilities'] as const;
export type FilterSection = (typeof FILTER_SECTIONS)[number];

export interface FilterPhrase {
  key: string;
  section: FilterSection | 'deal';
  label: string;
  /** The same filters with this one taken away. */
  without: ListingFilters;
}

function priceLabel({ priceMin, priceMax }: ListingFilters, language: Language): string | null {
  const { baht } = formatters[language];
  if (priceMax == null) return priceMin == null ? null : `≥ ${baht(priceMin)}`;
  return priceMin == null ? `≤ ${baht(priceMax)}` : `${withSeparators(priceMin)}–${baht(priceMax)}`;
}

export function bedroomsLabel(
  { bedroomsMin: least, bedroomsMax: most }: ListingFilters,
  language: Language,
): string | null {
  const t = translators[language];
  if (most == null) return least == null ? null : t('filters.bedsAtLeast', { count: least });
  if (most === 0) return t('home.studio');
  if (least === most) return t('home.beds', { count: most });
  return least ? t('filters.bedsBetween', { least, most }) : t('filters.bedsAtMost', { count: most });
}

/** One short phrase for each filter that is set: Rent, Phuket, ≤ 30,000 THB, 2+ bed. */
export function describeFilters(filters: ListingFilters, language: Language): FilterPhrase[] {
  const t = translators[language];
  const phrase = (
    section: FilterPhrase['section'],
    label: string | null,
    cleared: Partial<ListingFilters>,
  ): FilterPhrase[] =>
    label ? [{ key: `${section} ${label}`, section, label, without: { ...filters, ...cleared } }] : [];
  const each = <List extends 'cities' | 'areas' | 'types' | 'facilities'>(
    section: FilterSection,
    list: List,
    name: (item: ListingFilters[List][number]) => string,
  ): FilterPhrase[] =>
    filters[list].flatMap((item) =>
      phrase(section, name(item), { [list]: filters[list].filter((other) => other !== item) }),
    );

  return [
    ...phrase('deal', filters.deal ? t(`home.${filters.deal}`) : null, { deal: null }),
    ...each('place', 'cities', (city) => placeName(city, language)),
    ...each('place', 'areas', (area) => placeName(area, language)),
    ...each('type', 'types', (type) => t(`home.${type}`)),
    ...phrase('price', priceLabel(filters, language), { priceMin: null, priceMax: null }),
    ...phrase('bedrooms', bedroomsLabel(filters, language), { bedroomsMin: null, bedroomsMax: null }),
    ...each('facilities', 'facilities', (facility) => t(`home.${facility}`)),
  ];
}
