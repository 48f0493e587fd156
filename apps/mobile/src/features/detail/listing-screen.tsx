import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { listingPath } from '@/features/listings';
import { useFormats } from '@/i18n';
import { useDesktop } from '@/lib';
import { Screen } from '@/ui';
import { MainActions } from './actions';
import { DesktopPage } from './desktop-page';
import { PhonePage } from './phone-page';
import { useListing } from './use-listing';
import { WithoutListing } from './without-listing';

export function ListingScreen({ id }: { id: string }): ReactElement {
  const formats = useFormats();
  const desktop = useDesktop();
  const { listing, query } = useListing(id);
  if (!listing) return <WithoutListing query={query} />;
  const Page = desktop ? DesktopPage : PhonePage;
  return (
    <Screen bare width="full" title={formats.title(listing)} footer={!desktop && <MainActions listing={listing} />}>
      <Page
        key={id}
        listing={listing}
        query={query}
        onOpenPhoto={(index) => router.navigate(`${listingPath(id)}/photos?at=${index}`)}
      />
    </Screen>
  );
}
