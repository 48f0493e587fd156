import type { ListingCard } from '@haabaan/core/listing';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { SERVER_URL } from '@/api/client';
import { useSite } from '@/api/listings';
import { useAskConcierge } from '@/features/concierge';
import { listingPath } from '@/features/listings';
import { translate, useFormats, useLanguage, useT } from '@/i18n';
import { useDesktop, useOnline } from '@/lib';
import { Button, IconButton, showToast } from '@/ui';
import { openSource, shareLink } from './outward';

export function visitSource(url: string): void {
  openSource(url).catch(() => showToast(translate('detail.linkFailed')));
}

export function ShareButton({ listing }: { listing: ListingCard }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const origin = useSite().data?.publicUrl ?? SERVER_URL;
  // The link's preview is in the sender's language.
  const url = `${origin}${listingPath(listing.id)}${useLanguage() === 'th' ? '?lang=th' : ''}`;
  const title = `${formats.price(listing)} · ${formats.title(listing)}`;
  return (
    <IconButton
      kind={useDesktop() ? 'filled' : 'overlay'}
      icon={Platform.OS === 'android' ? 'share-social-outline' : 'share-outline'}
      label={t('detail.share')}
      onPress={() => void shareLink(title, url).catch(() => showToast(url, { durationMs: 15_000 }))}
    />
  );
}

/** Side by side at the foot of a phone, and stacked in a desktop's side panel. */
export function MainActions({ listing, stacked }: { listing: ListingCard; stacked?: boolean }): ReactElement {
  const t = useT();
  const online = useOnline();
  const ask = useAskConcierge();
  const url = listing.inactiveReason === 'dead_link' ? null : listing.sourceUrl;
  const size = clsx(!stacked && 'flex-1 !px-2');
  return (
    <View className={clsx('gap-2', !stacked && 'flex-row')}>
      <Button
        kind="secondary"
        icon="chatbubble-outline"
        cramped="icon"
        label={t(stacked || !url ? 'detail.askAbout' : 'detail.ask')}
        aria-label={t('detail.askAbout')}
        disabled={!online}
        className={size}
        onPress={() => ask(listing.id)}
      />
      {!!url && (
        <Button
          kind={listing.status === 'active' ? 'primary' : 'secondary'}
          icon="open-outline"
          cramped="icon"
          label={t('detail.viewAtSource')}
          disabled={!online}
          className={size}
          onPress={() => visitSource(url)}
        />
      )}
    </View>
  );
}
