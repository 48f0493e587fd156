import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Heart } from '@/features/saved';
import { useT } from '@/i18n';
import { metrics } from '@/theme';
import { Button, goBack } from '@/ui';
import { MainActions, ShareButton } from './actions';
import { ListingBody, type PageProps } from './listing-body';
import { AskingPrice, Checked, GoneNotice, Headline, KeyFacts } from './overview';
import { PhotoMosaic } from './photo-mosaic';
import { Provenance } from './provenance';
import { SimilarHomes } from './similar-homes';

export function DesktopPage({ listing, query, onOpenPhoto }: PageProps): ReactElement {
  const t = useT();
  const gone = listing.status === 'inactive';
  return (
    <ScrollView>
      <View className="w-full gap-8 self-center px-6 pb-16 pt-2" style={{ maxWidth: metrics.widePage }}>
        <View className="gap-2">
          <Button
            small
            kind="quiet"
            icon="chevron-back"
            label={t('common.back')}
            className="-ml-3 self-start"
            onPress={() => goBack()}
          />
          <GoneNotice listing={listing} />
          <PhotoMosaic photos={listing.photos} greyed={gone} onOpen={onOpenPhoto} />
        </View>
        <View className="flex-row items-start gap-10">
          <View className="flex-1 gap-8">
            <View className="gap-5">
              <View className="flex-row items-start gap-2">
                <View className="flex-1">
                  <Headline listing={listing} />
                </View>
                <ShareButton listing={listing} />
                <Heart kind="filled" listing={listing} />
              </View>
              <KeyFacts listing={listing} />
            </View>
            {gone && <SimilarHomes listing={listing} />}
            <ListingBody listing={listing} query={query} />
          </View>
          <View className="top-4 w-[360px] gap-6 web:sticky">
            <View className="gap-4 rounded-card bg-card p-5">
              <View className="gap-2">
                <AskingPrice listing={listing} />
                <Checked listing={listing} />
              </View>
              <MainActions stacked listing={listing} />
            </View>
            <Provenance listing={listing} />
          </View>
        </View>
        {!gone && <SimilarHomes listing={listing} />}
      </View>
    </ScrollView>
  );
}
