import type { ListingCard } from '@haabaan/core/listing';
import { priceMoveSinceSaved } from '@haabaan/core/saved';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { HomeCard } from '@/features/listings';
import { useFormats, useT } from '@/i18n';
import { useDesktop } from '@/lib';
import { Icon, IconButton, Text, useGestureParts } from '@/ui';
import { removeWithUndo } from './heart';
import { useSaved } from './saved-state';

function PriceMove({ listingId }: { listingId: string }): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const move = useSaved(({ items }) => {
    const item = items.get(listingId);
    return item?.listing.status === 'active' ? priceMoveSinceSaved(item) : 0;
  });
  if (move === 0) return null;
  const [direction, tone] = move < 0 ? (['down', 'success'] as const) : (['up', 'warning'] as const);
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={`trending-${direction}`} size={15} tone={tone} />
      <Text variant="note" tone={tone} className="flex-1">
        {t(`saved.${direction}`, { amount: formats.baht(Math.abs(move)) })}
      </Text>
    </View>
  );
}

export const SavedCard = memo(function SavedCard({ listing }: { listing: ListingCard }): ReactElement {
  // The card shows at once, and can be swiped as soon as the gestures' script has come.
  const desktop = useDesktop();
  const parts = useGestureParts(!desktop);
  const card = <HomeCard singlePhoto listing={listing} note={<PriceMove listingId={listing.id} />} />;
  if (desktop || !parts) return card;
  return (
    // The list reuses cells, and one that was swiped away must not stay away for its next listing.
    <parts.SwipeAway key={listing.id} testID={`swipe-${listing.id}`} onSwiped={() => removeWithUndo(listing.id)}>
      {card}
    </parts.SwipeAway>
  );
});

interface ChoiceProps {
  listing: ListingCard;
  chosen: boolean;
  onToggle: () => void;
}

/** The card while choosing what to compare: its heart becomes a tick. */
export function ChoiceCard({ listing, chosen, onToggle }: ChoiceProps): ReactElement {
  const formats = useFormats();
  const tick = (
    <IconButton
      role="checkbox"
      aria-checked={chosen}
      kind={chosen ? 'primary' : 'overlay'}
      icon={chosen ? 'checkmark' : 'ellipse-outline'}
      label={`${formats.title(listing)}, ${formats.price(listing)}`}
      onPress={onToggle}
    />
  );
  return (
    <HomeCard
      singlePhoto
      listing={listing}
      corner={tick}
      note={<PriceMove listingId={listing.id} />}
      onPress={onToggle}
    />
  );
}
