import type { ListingCard } from '@haabaan/core/listing';
import { hasBedrooms } from '@haabaan/core/vocabulary';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Price } from '@/features/listings';
import { useFormats, useT } from '@/i18n';
import { useDesktop } from '@/lib';
import { isLargeText } from '@/theme';
import { Icon, Text, type IconName } from '@/ui';

interface Props {
  listing: ListingCard;
}

export function GoneNotice({ listing: { inactiveAt, inactiveReason } }: Props): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  if (!inactiveAt) return null;
  return (
    <View role="status" className="flex-row gap-3 rounded-card bg-warning-tint p-4">
      <Icon name="alert-circle" size={24} tone="warning" />
      <View className="flex-1">
        <Text weight="semibold">{t('home.unavailable')}</Text>
        <Text variant="label">
          {t(`detail.gone_${inactiveReason ?? 'removed'}`, { date: formats.date(inactiveAt) })}
        </Text>
      </View>
    </View>
  );
}

export function AskingPrice({ listing }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const perArea = listing.deal === 'sale' && !!listing.areaM2 && formats.pricePerArea(listing);
  return (
    <View className="gap-1">
      <Text variant="label" tone="muted">
        {[t(`home.for_${listing.deal}`), perArea].filter(Boolean).join(' · ')}
      </Text>
      <Price listing={listing} variant="hero" />
    </View>
  );
}

export function Checked({ listing }: Props): ReactElement | null {
  const formats = useFormats();
  if (listing.status !== 'active') return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="checkmark-circle-outline" size={16} tone="success" />
      <Text variant="label" tone="muted" className="flex-1">
        {`${formats.checked(listing.lastCheckedAt)} · ${listing.sourcePortal}`}
      </Text>
    </View>
  );
}

export function Headline({ listing }: Props): ReactElement {
  const formats = useFormats();
  return (
    <View className="gap-1.5">
      <Text variant={useDesktop() ? 'hero' : 'heading'} level={1} tone={listing.status === 'active' ? 'ink' : 'muted'}>
        {formats.title(listing)}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <Icon name="location-outline" size={16} tone="muted" />
        <Text variant="label" tone="muted" className="flex-1">
          {formats.place(listing)}
        </Text>
      </View>
    </View>
  );
}

export function KeyFacts({ listing }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { type, bedrooms, bathrooms, areaM2 } = listing;
  const facts: { icon: IconName; name: string; value: string | number | null; shown: boolean }[] = [
    { icon: 'home-outline', name: t('detail.type'), value: t(`home.${type}`), shown: true },
    {
      icon: 'bed-outline',
      name: t('detail.bedrooms'),
      value: bedrooms === 0 ? t('home.studio') : bedrooms,
      shown: hasBedrooms(type),
    },
    { icon: 'water-outline', name: t('detail.bathrooms'), value: bathrooms, shown: hasBedrooms(type) || !!bathrooms },
    { icon: 'scan-outline', name: t('detail.area'), value: areaM2 ? formats.area(areaM2) : null, shown: true },
  ];
  return (
    <View className="flex-row flex-wrap gap-y-4 rounded-card bg-card py-4">
      {facts
        .filter(({ shown }) => shown)
        .map(({ icon, name, value }, index) => (
          <View
            key={icon}
            accessible
            className={clsx(
              'grow items-center px-1.5',
              isLargeText() ? 'min-w-[50%]' : index > 0 && 'border-l border-line',
            )}
          >
            <Icon name={icon} tone="muted" />
            <View className="min-h-8 justify-center">
              <Text
                variant="callout"
                weight={value === null ? 'regular' : 'semibold'}
                tone={value === null ? 'muted' : 'ink'}
              >
                {String(value ?? t('detail.notStated'))}
              </Text>
            </View>
            <Text variant="caption" tone="muted">
              {name}
            </Text>
          </View>
        ))}
    </View>
  );
}
