import type { ListingCard } from '@haabaan/core/listing';
import { placeName } from '@haabaan/core/places';
import { hasBedrooms } from '@haabaan/core/vocabulary';
import { clsx } from 'clsx';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listingPath } from '@/features/listings';
import { FEWEST_COMPARED, MOST_COMPARED, useSaved } from '@/features/saved';
import { useFormats, useLanguage, useT } from '@/i18n';
import { Blank, Photo, Screen, Tap, Text } from '@/ui';

const UNKNOWN = '–';

function ColumnHead({ listing }: { listing: ListingCard }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const gone = listing.status === 'inactive';
  return (
    <Tap still href={listingPath(listing.id)} className="flex-1 gap-2 rounded-control">
      <Photo path={listing.photos[0]} className={clsx('aspect-[3/2] w-full rounded-control', gone && 'opacity-40')} />
      <Text variant="label" weight="semibold" numberOfLines={3}>
        {formats.title(listing)}
      </Text>
      {gone && (
        <Text variant="caption" tone="warning">
          {t('home.unavailable')}
        </Text>
      )}
    </Tap>
  );
}

/** Each label sits above its row, which leaves a phone's whole width to three columns. */
function Table({ listings }: { listings: ListingCard[] }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const language = useLanguage();
  const rows: [string, (listing: ListingCard) => string | null][] = [
    [t('compare.price'), formats.price],
    [t('compare.pricePerArea'), formats.pricePerArea],
    [t('compare.beds'), formats.bedrooms],
    [
      t('compare.baths'),
      ({ bathrooms, type }) => (bathrooms && hasBedrooms(type) ? t('home.baths', { count: bathrooms }) : null),
    ],
    [t('compare.area'), ({ areaM2 }) => (areaM2 ? formats.area(areaM2) : null)],
    [t('compare.facilities'), ({ facilities }) => facilities.map((name) => t(`home.${name}`)).join('\n')],
    [t('compare.city'), ({ city }) => placeName(city, language)],
  ];
  return (
    <View role="table" aria-label={t('compare.title')} className="rounded-card bg-card px-3">
      <View role="row" className="flex-row flex-wrap">
        <View role="cell" className="h-3 w-full" />
        {listings.map((listing) => (
          <View key={listing.id} role="columnheader" className="flex-1 px-1 pb-3">
            <ColumnHead listing={listing} />
          </View>
        ))}
      </View>
      {rows.map(([label, valueOf]) => (
        <View key={label} role="row" className="flex-row flex-wrap border-t border-line py-3">
          <Text role="rowheader" variant="note" tone="muted" className="w-full px-1 pb-1">
            {label}
          </Text>
          {listings.map((listing) => (
            <Text key={listing.id} role="cell" variant="label" className="flex-1 px-1">
              {valueOf(listing) || UNKNOWN}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

export function CompareScreen(): ReactElement {
  const t = useT();
  const { ids = '' } = useLocalSearchParams();
  const items = useSaved((view) => view.items);
  const listings = [...new Set(String(ids).split(','))]
    .flatMap((id) => items.get(id)?.listing ?? [])
    .slice(0, MOST_COMPARED);
  return (
    <Screen title={t('compare.title')} back="/saved" scroll>
      {listings.length >= FEWEST_COMPARED ? (
        <Table listings={listings} />
      ) : (
        <Blank
          icon="git-compare-outline"
          title={t('saved.choose')}
          message={t('compare.how')}
          action={{ label: t('saved.title'), href: '/saved' }}
        />
      )}
    </Screen>
  );
}
