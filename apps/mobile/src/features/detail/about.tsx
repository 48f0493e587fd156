import type { ListingCard } from '@haabaan/core/listing';
import type { Facility } from '@haabaan/core/vocabulary';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LocationMap } from '@/features/map';
import { useT } from '@/i18n';
import { Button, Icon, Text, type IconName } from '@/ui';
import { Part } from './part';

const FACILITY_ICONS: Record<Facility, IconName> = {
  pool: 'water-outline',
  gym: 'barbell-outline',
  parking: 'car-outline',
  sea_view: 'boat-outline',
  pet_friendly: 'paw-outline',
  furnished: 'bed-outline',
  security: 'shield-checkmark-outline',
};

export function Facilities({ facilities }: { facilities: Facility[] }): ReactElement | null {
  const t = useT();
  if (facilities.length === 0) return null;
  return (
    <Part title={t('detail.facilities')}>
      <View role="list" className="flex-row flex-wrap gap-2">
        {facilities.map((facility) => (
          <View
            key={facility}
            role="listitem"
            className="min-h-10 flex-row items-center gap-2 rounded-control bg-card px-3"
          >
            <Icon name={FACILITY_ICONS[facility]} size={18} tone="muted" />
            <Text variant="label">{t(`home.${facility}`)}</Text>
          </View>
        ))}
      </View>
    </Part>
  );
}

const FOLDED_LINES = 6;
const LONG_CHARACTERS = 700;

export function Description({ text }: { text: string }): ReactElement {
  const t = useT();
  const [open, setOpen] = useState(false);
  const long = text.length > LONG_CHARACTERS || text.split('\n').length > 2 * FOLDED_LINES;
  return (
    <Part title={t('detail.description')}>
      <Text selectable numberOfLines={long && !open ? FOLDED_LINES : undefined}>
        {text}
      </Text>
      {long && (
        <Button
          small
          kind="quiet"
          label={t(open ? 'detail.readLess' : 'detail.readMore')}
          aria-expanded={open}
          className="-my-2 -ml-3 self-start"
          onPress={() => setOpen(!open)}
        />
      )}
    </Part>
  );
}

export function Whereabouts({ listing }: { listing: ListingCard }): ReactElement {
  const t = useT();
  return (
    <Part title={t('detail.location')}>
      <LocationMap listing={listing} />
      {listing.approximate && (
        <Text variant="label" tone="muted">
          {t('detail.approximate')}
        </Text>
      )}
    </Part>
  );
}
