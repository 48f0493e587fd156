import type { ListingCard } from '@haabaan/core/listing';
import { hasBedrooms } from '@haabaan/core/vocabulary';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormats, useT } from '@/i18n';
import type { TypeStep } from '@/theme';
import { Icon, Text, type IconName } from '@/ui';

export function Price({ listing, variant }: { listing: ListingCard; variant: TypeStep }): ReactElement {
  const t = useT();
  const formats = useFormats();
  return (
    <Text variant={variant} tone={listing.status === 'active' ? 'ink' : 'muted'}>
      {formats.baht(listing.priceThb)}
      {listing.rentPeriod && (
        <Text variant="label" tone="muted" className="web:inline-block">
          {t(`home.per_${listing.rentPeriod}`)}
        </Text>
      )}
    </Text>
  );
}

/** Beds, baths and area, leaving out what is unknown. */
export function useFacts(listing: ListingCard): { icon: IconName; text: string }[] {
  const t = useT();
  const formats = useFormats();
  const { bathrooms, areaM2, type } = listing;
  const facts: [IconName, string | null][] = [
    ['bed-outline', formats.bedrooms(listing)],
    ['water-outline', bathrooms && hasBedrooms(type) ? t('home.baths', { count: bathrooms }) : null],
    ['scan-outline', areaM2 ? formats.area(areaM2) : null],
  ];
  return facts.flatMap(([icon, text]) => (text ? [{ icon, text }] : []));
}

export function Facts({ listing }: { listing: ListingCard }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {useFacts(listing).map(({ icon, text }) => (
        <View key={icon} className="flex-row items-center gap-1">
          <Icon name={icon} size={15} tone="muted" />
          <Text variant="label" tone={listing.status === 'active' ? 'ink' : 'muted'}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
