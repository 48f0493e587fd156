import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { listingPath } from '@/features/listings';
import { useFormats, useT } from '@/i18n';
import { goBack, PhotoViewer, Screen } from '@/ui';
import { useListing } from './use-listing';
import { WithoutListing } from './without-listing';

/** A listing's photos, full screen. `at` is the index of the first to show, as the address spells it. */
export function PhotosScreen({ id, at }: { id: string; at?: string }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { listing, query } = useListing(id);
  if (!listing) return <WithoutListing query={query} />;
  if (listing.photos.length === 0) return <Redirect href={listingPath(id)} />;
  return (
    <Screen bare width="full" title={t('listings.photos', { title: formats.title(listing) })}>
      <PhotoViewer
        photos={listing.photos}
        first={Math.trunc(Number(at)) || 0}
        onClose={() => goBack(listingPath(id))}
      />
    </Screen>
  );
}
