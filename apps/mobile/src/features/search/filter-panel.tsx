import { filtersSchema, NO_FILTERS, type ListingFilters } from '@haabaan/core/filters';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useListedPlaces } from '@/api/listings';
import { FILTER_SECTIONS, FilterFields, type FieldsProps, type FilterSection } from '@/features/filters';
import { useT } from '@/i18n';
import { Button, Sheet } from '@/ui';
import { useMatchCount } from './results';

const CLEARED: Record<FilterSection, Partial<ListingFilters>> = {
  place: { cities: [], areas: [] },
  type: { types: [] },
  price: { priceMin: null, priceMax: null },
  bedrooms: { bedroomsMin: null, bedroomsMax: null },
  facilities: { facilities: [] },
};

/** The sheet in which filters are edited as a draft, and the way to open it, whole or at one section. */
export function useFilterPanel({ filters, onChange }: FieldsProps): [ReactElement, (only?: FilterSection) => void] {
  const t = useT();
  const [open, setOpen] = useState(false);
  const [sections, setSections] = useState<readonly FilterSection[]>(FILTER_SECTIONS);
  const [draft, setDraft] = useState(NO_FILTERS);
  // Asked for ahead, so that the areas do not push the other fields down in an open panel.
  useListedPlaces();
  const valid = filtersSchema.safeParse(draft).success;
  const count = useMatchCount(draft, open);

  const panel = (
    <Sheet
      open={open}
      onClose={() => setOpen(false)}
      title={t('filters.title')}
      footer={
        <View className="flex-row gap-3">
          <Button
            kind="secondary"
            className="!px-4"
            label={t('filters.reset')}
            onPress={() => setDraft(Object.assign({ ...draft }, ...sections.map((section) => CLEARED[section])))}
          />
          <Button
            className="flex-1 !px-3"
            disabled={!valid}
            label={valid && count !== undefined ? t('filters.applyCount', { count }) : t('filters.apply')}
            onPress={() => {
              setOpen(false);
              onChange(draft);
            }}
          />
        </View>
      }
    >
      <FilterFields filters={draft} onChange={setDraft} sections={sections} />
    </Sheet>
  );
  const show = (only?: FilterSection): void => {
    setDraft(filters);
    setSections(only ? [only] : FILTER_SECTIONS);
    setOpen(true);
  };
  return [panel, show];
}
