import { DEALS, FACILITIES, HOME_TYPES } from '@haabaan/core/vocabulary';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLanguage, useT } from '@/i18n';
import { Chip, Segmented } from '@/ui';
import { Choices, Group, type FieldsProps } from './choices';
import { bedroomsLabel, FILTER_SECTIONS, type FilterSection } from './describe';
import { PlaceFields } from './place-fields';
import { PriceFields } from './price-fields';

/** Rent or Buy. A change drops the price band, since no rent is a sale price. */
export function DealToggle({ filters, onChange }: FieldsProps): ReactElement {
  const t = useT();
  return (
    <Segmented
      label={t('filters.deal')}
      options={DEALS.map((deal) => ({ value: deal, label: t(`home.${deal}`) }))}
      value={filters.deal}
      onChange={(deal) => {
        if (deal !== filters.deal)
          onChange({ ...filters, deal, ...(filters.deal && { priceMin: null, priceMax: null }) });
      }}
    />
  );
}

function BedroomFields({ filters, onChange }: FieldsProps): ReactElement {
  const t = useT();
  const language = useLanguage();
  const options = [
    { label: t('filters.any'), bedroomsMin: null, bedroomsMax: null },
    { label: t('home.studio'), bedroomsMin: 0, bedroomsMax: 0 },
    ...[1, 2, 3, 4].map((least) => ({ label: `${least}+`, bedroomsMin: least, bedroomsMax: null })),
  ];
  const current = bedroomsLabel(filters, language);
  const chosen = options.find((option) => bedroomsLabel({ ...filters, ...option }, language) === current);
  return (
    <Group single title={t('filters.bedrooms')}>
      {options.map(({ label, ...range }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          selected={label === chosen?.label}
          onPress={() => onChange({ ...filters, ...range })}
        />
      ))}
      {/* AI search and links can ask for a range that no chip offers. */}
      {!chosen && current && <Chip role="radio" selected label={current} />}
    </Group>
  );
}

/** The filter panel's fields, controlled. They show their own errors; `filtersSchema` says whether they can be used. */
export function FilterFields({
  sections = FILTER_SECTIONS,
  ...fields
}: FieldsProps & { sections?: readonly FilterSection[] }): ReactElement {
  const t = useT();
  const { filters, onChange } = fields;
  return (
    <View className="gap-5">
      {sections.includes('place') && <PlaceFields {...fields} />}
      {sections.includes('type') && (
        <Choices
          title={t('filters.type')}
          options={HOME_TYPES}
          name={(type) => t(`home.${type}`)}
          chosen={filters.types}
          onChange={(types) => onChange({ ...filters, types })}
        />
      )}
      {sections.includes('price') && <PriceFields {...fields} />}
      {sections.includes('bedrooms') && <BedroomFields {...fields} />}
      {sections.includes('facilities') && (
        <Choices
          title={t('filters.facilities')}
          options={FACILITIES}
          name={(facility) => t(`home.${facility}`)}
          chosen={filters.facilities}
          onChange={(facilities) => onChange({ ...filters, facilities })}
        />
      )}
    </View>
  );
}
