import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { PriceContext } from '@/features/pulse';
import { useT } from '@/i18n';
import { useOnline } from '@/lib';
import { Loading, Notice, RetryRow } from '@/ui';
import { Description, Facilities, Whereabouts } from './about';
import { PriceHistory } from './price-history';
import { AlsoListed } from './provenance';
import type { KnownListing } from './use-listing';

export interface PageProps {
  listing: KnownListing;
  query: UseQueryResult;
  onOpenPhoto: (index: number) => void;
}

/** The parts that follow the key facts, in the same order on a phone and a desktop. */
export function ListingBody({ listing, query }: Omit<PageProps, 'onOpenPhoto'>): ReactElement {
  const t = useT();
  const online = useOnline();
  const { description, adverts, priceHistory } = listing;
  let waiting = null;
  if (online && query.isError && !query.isFetching) waiting = <RetryRow onRetry={query.refetch} />;
  else if (!adverts)
    waiting = online ? <Loading /> : <Notice icon="cloud-offline-outline" message={t('detail.moreOnline')} />;
  return (
    <>
      <Facilities facilities={listing.facilities} />
      {waiting}
      {!!description && <Description text={description} />}
      {listing.status === 'active' && <PriceContext listing={listing} />}
      {!!priceHistory?.length && <PriceHistory history={priceHistory} />}
      {adverts && <AlsoListed adverts={adverts} />}
      <Whereabouts listing={listing} />
    </>
  );
}
