import type { ListingCard } from '@haabaan/core/listing';
import { placeName } from '@haabaan/core/places';
import { hasBedrooms } from '@haabaan/core/vocabulary';
import { clsx } from 'clsx';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useMemberId } from '@/auth';
import { listingPath } from '@/features/listings';
import { FEWEST_COMPARED, MOST_COMPARED, useSaved } from '@/features/saved';
import { useFormats, useLanguage, useT } from '@/i18n';
import { useDesktop } from '@/lib';
import { textScale } from '@/theme';
import { Blank, Loading, Photo, Screen, Tap, Text } from '@/ui';

const UNKNOWN = '–';

/** With less room than this the table scrolls sideways, so that no price breaks across lines. */
function leastWidth(listings: ListingCard[]): number {
  const column = listings.some(({ priceThb }) => priceThb >= 100_000_000) ? 108 : 95;
  return column * textScale() * listings.length;
}

function ColumnHead({ listing }: { listing: ListingCard }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const gone = listing.status === 'inactive';
  return (
    <Tap still href={listingPath(listing.id)} className="gap-2 rounded-control">
      <Photo
        path={listing.photos[0]}
        className={clsx('aspect-[3/2] max-h-56 w-full rounded-control', gone && 'opacity-40')}
      />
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

type Value = string | string[] | null;

/** An amount over its unit, so that three fit across a phone and line up. */
function Amount({ text }: { text: string }): ReactElement {
  const desktop = useDesktop();
  const [amount, ...unit] = text.split(' ');
  return (
    <Text variant={desktop ? 'heading' : 'label'} weight="semibold">
      {amount}
      <Text variant={desktop ? 'label' : 'caption'} tone="muted">
        {`${desktop ? ' ' : '\n'}${unit.join(' ')}`}
      </Text>
    </Text>
  );
}

function Cell({ value, money }: { value: Value; money?: boolean }): ReactElement {
  const lines = [value ?? []].flat();
  return (
    <View role="cell" className="flex-1 gap-1.5">
      {lines.length === 0 && (
        <Text variant="label" tone="muted">
          {UNKNOWN}
        </Text>
      )}
      {lines.map((line) =>
        money ? (
          <Amount key={line} text={line} />
        ) : (
          <Text key={line} variant="label">
            {line}
          </Text>
        ),
      )}
    </View>
  );
}

/** On a phone each label sits above its row, which leaves the whole width to three columns. */
function Table({ listings }: { listings: ListingCard[] }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const language = useLanguage();
  const desktop = useDesktop();
  const rows: [label: string, valueOf: (listing: ListingCard) => Value, money?: boolean][] = [
    [t('compare.price'), formats.price, true],
    [t('compare.pricePerArea'), (listing) => (listing.areaM2 ? formats.pricePerArea(listing) : null), true],
    [t('compare.beds'), formats.bedrooms],
    [
      t('compare.baths'),
      ({ bathrooms, type }) => (bathrooms && hasBedrooms(type) ? t('home.baths', { count: bathrooms }) : null),
    ],
    [t('compare.area'), ({ areaM2 }) => (areaM2 ? formats.area(areaM2) : null)],
    [t('compare.facilities'), ({ facilities }) => facilities.map((name) => t(`home.${name}`))],
    [t('compare.city'), ({ city }) => placeName(city, language)],
  ];
  const row = clsx('flex-row flex-wrap', desktop ? 'gap-x-5' : 'gap-x-2');
  const side = desktop ? 'w-36' : 'w-full';
  return (
    <View
      role="table"
      aria-label={t('compare.title')}
      className={clsx('flex-1 rounded-card bg-card', desktop ? 'px-5 pt-5' : 'px-3 pt-3')}
    >
      <View role="row" className={clsx(row, 'pb-3')}>
        <View role="cell" className={side} />
        {listings.map((listing) => (
          <View key={listing.id} role="columnheader" className="flex-1">
            <ColumnHead listing={listing} />
          </View>
        ))}
      </View>
      {rows.map(([label, valueOf, money]) => (
        <View key={label} role="row" className={clsx(row, 'items-baseline gap-y-1 border-t border-line py-3')}>
          <Text role="rowheader" variant="note" tone="muted" className={side}>
            {label}
          </Text>
          {listings.map((listing) => (
            <Cell key={listing.id} value={valueOf(listing)} money={money} />
          ))}
        </View>
      ))}
    </View>
  );
}

export function CompareScreen(): ReactElement {
  const t = useT();
  const { ids = '' } = useLocalSearchParams();
  const { items, loaded, failing } = useSaved();
  const onItsWay = !!useMemberId() && !loaded && !failing;
  const listings = [...new Set(String(ids).split(','))]
    .flatMap((id) => items.get(id)?.listing ?? [])
    .slice(0, MOST_COMPARED);
  return (
    <Screen title={t('compare.title')} back="/saved" width="wide" scroll>
      {listings.length >= FEWEST_COMPARED ? (
        <ScrollView
          horizontal
          className="grow-0"
          contentContainerStyle={{ width: '100%', minWidth: leastWidth(listings) }}
        >
          <Table listings={listings} />
        </ScrollView>
      ) : onItsWay ? (
        <Loading />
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
