import type { ListingCard } from '@haabaan/core/listing';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useFormats, useT } from '@/i18n';
import { Photo, Tap, Text } from '@/ui';
import { Price, useFacts } from './facts';
import { listingPath } from './home-card';

/** A listing in one short row, for the map and for chat. */
export function MiniCard({ listing, trailing }: { listing: ListingCard; trailing?: ReactNode }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const active = listing.status === 'active';
  const facts = [
    t(`home.${listing.type}`),
    ...useFacts(listing).flatMap(({ icon, text }) => (icon === 'water-outline' ? [] : text)),
  ];
  return (
    <View testID="mini-card" className="flex-row items-center overflow-hidden rounded-card bg-card">
      <Tap
        still
        href={listingPath(listing.id)}
        className="min-h-24 flex-1 flex-row rounded-card web:hover:bg-recess/50"
      >
        <Photo path={listing.photos[0]} className={clsx('w-24 web:max-[359px]:w-16', !active && 'opacity-40')} />
        <View className="flex-1 justify-center gap-0.5 px-3 py-2">
          <Price listing={listing} variant="heading" />
          <Text variant="note" numberOfLines={2}>
            {active ? facts.join(' · ') : t('home.unavailable')}
          </Text>
          <Text variant="note" tone="muted" numberOfLines={1}>
            {formats.place(listing)}
          </Text>
        </View>
      </Tap>
      {trailing}
    </View>
  );
}
