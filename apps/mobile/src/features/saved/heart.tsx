import type { ListingCard } from '@haabaan/core/listing';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { whenSignedIn } from '@/auth';
import { translate, useT } from '@/i18n';
import { IconButton, showToast } from '@/ui';
import { savedEngine, useSaved } from './saved-state';

const UNDO_MS = 4000;

function buzz(): void {
  if (Platform.OS !== 'web') impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}

/** Removes a saved listing, and offers to put it back where it was. */
export function removeWithUndo(listingId: string): void {
  const [engine, item] = [savedEngine(), useSaved.getState().items.get(listingId)];
  if (!engine || !item) return;
  buzz();
  engine.remove(listingId);
  showToast(translate('saved.removed'), {
    durationMs: UNDO_MS,
    action: { label: translate('common.undo'), onPress: () => engine.restore(item) },
  });
}

function save(listing: ListingCard): void {
  buzz();
  savedEngine()?.save(listing);
}

/** It follows one listing only, so a tap redraws no other card. */
export function Heart({
  listing,
  kind = 'overlay',
}: {
  listing: ListingCard;
  kind?: 'overlay' | 'filled';
}): ReactElement {
  const t = useT();
  const saved = useSaved((view) => view.items.has(listing.id));
  return (
    <IconButton
      kind={kind}
      icon={saved ? 'heart' : 'heart-outline'}
      tone={saved ? 'heart' : 'ink'}
      label={t(saved ? 'saved.remove' : 'saved.save')}
      onPress={() => (saved ? removeWithUndo(listing.id) : whenSignedIn(() => save(listing)))}
    />
  );
}
