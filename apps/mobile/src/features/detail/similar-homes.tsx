import type { ListingCard } from '@haabaan/core/listing';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { similarHomesQuery } from '@/api/listing-detail';
import { HomeCard } from '@/features/listings';
import { useT } from '@/i18n';
import { useDesktop } from '@/lib';
import { metrics } from '@/theme';
import { Part } from './part';

export function SimilarHomes({ listing }: { listing: ListingCard }): ReactElement | null {
  const t = useT();
  const desktop = useDesktop();
  const homes = useQuery(similarHomesQuery(listing.id)).data?.items;
  if (!homes?.length) return null;
  // A gone listing shows them sooner, in the narrower column beside its side panel.
  const column = listing.status === 'active' ? 'w-1/3 p-2' : 'w-1/2 p-2';
  const cards = homes.map((home) => (
    <View key={home.id} className={desktop ? column : 'w-[280px]'}>
      <HomeCard listing={home} singlePhoto />
    </View>
  ));
  return (
    <Part title={t(listing.status === 'active' ? 'detail.similar' : 'detail.similarOnOffer')}>
      {desktop ? (
        <View className="-m-2 flex-row flex-wrap">{cards}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={{ marginHorizontal: -metrics.margin }}
          contentContainerStyle={{ gap: 12, paddingHorizontal: metrics.margin }}
        >
          {cards}
        </ScrollView>
      )}
    </Part>
  );
}
