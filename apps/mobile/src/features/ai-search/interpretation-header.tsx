import { filtersToQuery } from '@haabaan/core/filter-query';
import type { ListingFilters } from '@haabaan/core/filters';
import { useQuery } from '@tanstack/react-query';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { searchListings } from '@/api/listings';
import { describeFilters, type FieldsProps } from '@/features/filters';
import { useQuota } from '@/features/quota';
import { useLanguage, useT } from '@/i18n';
import { Chip, IconButton, Text } from '@/ui';
import { forgetLastSearch, foundNoFilters, useLastSearch } from './last-search';

const inQuotes = (phrases: string[]): string => phrases.map((phrase) => `“${phrase}”`).join(', ');
const spelled = (filters: ListingFilters): string => JSON.stringify(filtersToQuery(filters));

/** What the latest AI search was taken to mean. Its chips follow the filters as they are changed. `brief` leaves them out. */
export function InterpretationHeader({
  filters,
  onChange,
  brief,
}: FieldsProps & { brief?: boolean }): ReactElement | null {
  const t = useT();
  const language = useLanguage();
  const quota = useQuota('search');
  const { last } = useLastSearch();
  const asAnswered = last !== undefined && spelled(last.filters) === spelled(filters);
  const counted = useQuery({
    queryKey: ['interpreted-count', spelled(filters)],
    queryFn: async ({ signal }) => (await searchListings(filters, { signal })).total,
    enabled: last !== undefined && !asAnswered,
    gcTime: 0,
    meta: { stored: false },
  });
  if (!last) return null;

  const total = asAnswered ? last.total : counted.data;
  const unknown = last.unknownPlaces.filter((name) => filters.areas.includes(name));
  const misread = foundNoFilters(last.filters);
  const summary = [total !== undefined && !misread && t('aiSearch.matches', { count: total }), quota.label];
  const warning = misread
    ? t('aiSearch.nothing')
    : unknown.length > 0 && t('aiSearch.unknownPlace', { phrases: inQuotes(unknown) });

  return (
    <View
      role="region"
      aria-label={t('aiSearch.understood')}
      testID="interpretation"
      className={clsx('mb-1 mt-2 rounded-card bg-card pl-4 pr-1', !brief && 'pb-2')}
    >
      <View className="flex-row items-center">
        <Text role="status" variant="label" weight="semibold" className="flex-1">
          {summary.filter(Boolean).join(' · ')}
        </Text>
        <IconButton icon="close" tone="muted" label={t('aiSearch.dismiss')} onPress={forgetLastSearch} />
      </View>
      {!misread && !brief && (
        <View className="flex-row flex-wrap gap-x-2 pr-3">
          {describeFilters(filters, language).map(({ key, label, without }) => (
            <Chip
              key={key}
              selected
              label={label}
              trailingIcon="close"
              aria-label={t('aiSearch.remove', { filter: label })}
              onPress={() => onChange(without)}
            />
          ))}
        </View>
      )}
      {!!warning && (
        <Text variant="note" tone="warning" className="py-1 pr-3">
          {warning}
        </Text>
      )}
      {!misread && last.unused.length > 0 && (
        <Text variant="note" tone="muted" className="py-1 pr-3">
          {t('aiSearch.unused', { phrases: inQuotes(last.unused) })}
        </Text>
      )}
    </View>
  );
}
