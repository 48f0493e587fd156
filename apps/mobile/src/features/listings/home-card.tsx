import type { ListingCard } from '@haabaan/core/listing';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import { memo, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormats, useT } from '@/i18n';
import { isLargeText } from '@/theme';
import { Icon, Photo, Tap, Text } from '@/ui';
import { Carousel } from './carousel';
import { Facts, Price } from './facts';
import { HeartSlot } from './heart-slot';

interface Props {
  listing: ListingCard;
  /** Replaces the heart. */
  corner?: ReactNode;
  /** An extra line under the facts. */
  note?: ReactNode;
  /** Replaces opening the listing. */
  onPress?: () => void;
  /** Shows one photo, for a card that is itself swiped. */
  singlePhoto?: boolean;
}

export const listingPath = (id: string): string => `/listing/${id}`;

export const HomeCard = memo(function HomeCard({ listing, corner, note, onPress, singlePhoto }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const Heart = useContext(HeartSlot);
  const active = listing.status === 'active';
  const title = formats.title(listing);
  const large = isLargeText();
  const lines = large ? 2 : 1;
  const open = onPress ?? (() => router.push(listingPath(listing.id)));
  return (
    <View testID="listing-card" className="grow overflow-hidden rounded-card bg-card">
      <View className={clsx('aspect-[3/2] w-full', !active && 'opacity-40 web:grayscale')}>
        {singlePhoto ? (
          <Tap still role="none" accessible={false} tabIndex={-1} onPress={open} className="flex-1">
            <Photo path={listing.photos[0]} className="flex-1" />
          </Tap>
        ) : (
          <Carousel key={listing.id} photos={listing.photos} title={title} onPress={open} />
        )}
      </View>
      <View
        className={clsx(
          'pointer-events-none absolute left-3 top-3 rounded-full px-2.5 py-1',
          active ? 'bg-black/60' : 'bg-outline',
        )}
      >
        <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.4}>
          {active ? `${t(`home.${listing.type}`)} · ${t(`home.for_${listing.deal}`)}` : t('home.unavailable')}
        </Text>
      </View>
      <Tap
        still
        href={onPress ? undefined : listingPath(listing.id)}
        onPress={open}
        className="grow gap-1 rounded-b-card p-4 pt-3 web:hover:bg-recess/50"
      >
        <Price listing={listing} variant="title" />
        <Text variant="callout" tone={active ? 'ink' : 'muted'} numberOfLines={lines}>
          {title}
        </Text>
        <View className={clsx(!large && 'flex-row items-baseline gap-2')}>
          <Text variant="label" tone="muted" numberOfLines={lines} className="shrink grow">
            {formats.place(listing)}
          </Text>
          {listing.deal === 'sale' && !!listing.areaM2 && (
            <Text variant="caption" tone="muted">
              {formats.pricePerArea(listing)}
            </Text>
          )}
        </View>
        <View className="grow gap-1 py-1">
          <Facts listing={listing} />
          {note}
        </View>
        <View className="flex-row items-center gap-1.5">
          {active && <Icon name="checkmark-circle-outline" size={14} tone="muted" />}
          <Text variant="caption" tone="muted" numberOfLines={lines} className="flex-1">
            {`${formats.checked(listing.lastCheckedAt)} · ${listing.sourcePortal}`}
          </Text>
        </View>
      </Tap>
      <View className="absolute right-2 top-2">{corner ?? <Heart listing={listing} />}</View>
    </View>
  );
});
