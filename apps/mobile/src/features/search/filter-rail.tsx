import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { DealToggle, describeFilters, FILTER_SECTIONS, type FieldsProps, type FilterSection } from '@/features/filters';
import { useLanguage, useT } from '@/i18n';
import { useDesktop } from '@/lib';
import { Chip, IconButton, Text } from '@/ui';

interface Props extends FieldsProps {
  onOpen: (only?: FilterSection) => void;
}

export function FilterButton({ filters, onOpen }: Omit<Props, 'onChange'>): ReactElement {
  const t = useT();
  const count = describeFilters({ ...filters, deal: null }, useLanguage()).length;
  return (
    <IconButton
      kind="filled"
      icon="options-outline"
      label={count ? t('search.filtersSet', { count }) : t('filters.title')}
      onPress={() => onOpen()}
    >
      {count > 0 && (
        <View className="absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-action px-1">
          <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1}>
            {count}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

/** Rent/Buy, then a pill for each group of filters that shows what is chosen in it. */
export function FilterRail({ filters, onChange, onOpen }: Props): ReactElement {
  const t = useT();
  const phrases = describeFilters(filters, useLanguage());
  const desktop = useDesktop();
  const pills = (
    <>
      <DealToggle filters={filters} onChange={onChange} />
      {FILTER_SECTIONS.map((section) => {
        const name = t(`filters.${section}`);
        const chosen = phrases.filter((phrase) => phrase.section === section).map((phrase) => phrase.label);
        const label = chosen.length > 2 ? `${chosen[0]} +${chosen.length - 1}` : chosen.join(', ');
        return (
          <Chip
            key={section}
            label={label || name}
            aria-label={label ? `${name}: ${label}` : name}
            selected={!!label}
            trailingIcon="chevron-down"
            onPress={() => onOpen(section)}
          />
        );
      })}
    </>
  );
  // A mouse cannot swipe the rail, so on a desktop it wraps.
  if (desktop) return <View className="flex-row flex-wrap items-center gap-x-2 px-4">{pills}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
      contentContainerClassName="items-center gap-2 px-4"
    >
      {pills}
    </ScrollView>
  );
}
