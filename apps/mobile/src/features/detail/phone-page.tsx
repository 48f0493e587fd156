import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Carousel } from '@/features/listings';
import { Heart } from '@/features/saved';
import { useFormats, useT } from '@/i18n';
import { radii } from '@/theme';
import { goBack, IconButton, PassThrough, Text, useTopInset } from '@/ui';
import { ShareButton } from './actions';
import { ListingBody, type PageProps } from './listing-body';
import { AskingPrice, Checked, GoneNotice, Headline, KeyFacts } from './overview';
import { Provenance } from './provenance';
import { SimilarHomes } from './similar-homes';

const BAR_HEIGHT = 60;

export function PhonePage({ listing, query, onOpenPhoto }: PageProps): ReactElement {
  const t = useT();
  const formats = useFormats();
  const top = useTopInset();
  const { width, height } = useWindowDimensions();
  const [solid, setSolid] = useState(false);
  const gone = listing.status === 'inactive';
  const hasPhotos = listing.photos.length > 0;
  const photoHeight = top + (hasPhotos ? Math.min(width * 0.9, height * 0.5) : 180);

  return (
    <View className="flex-1">
      <PassThrough
        className={clsx('absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 px-3', solid && 'bg-card')}
        style={{ paddingTop: top, height: top + BAR_HEIGHT }}
      >
        <IconButton kind="overlay" icon="chevron-back" label={t('common.back')} onPress={() => goBack()} />
        <Text
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          aria-hidden
          className="pointer-events-none flex-1"
        >
          {solid ? formats.price(listing) : ''}
        </Text>
        <ShareButton listing={listing} />
        <Heart listing={listing} />
      </PassThrough>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setSolid(nativeEvent.contentOffset.y > photoHeight - top - BAR_HEIGHT - radii.sheet)
        }
      >
        <View className={clsx(gone && 'opacity-60 web:grayscale')} style={{ height: photoHeight }}>
          <Carousel
            hero
            photos={listing.photos}
            title={formats.title(listing)}
            onPress={(index) => hasPhotos && onOpenPhoto(index)}
          />
        </View>
        <View className="-mt-7 gap-8 rounded-t-sheet bg-page px-4 pb-8 pt-5">
          <View className="gap-4">
            <GoneNotice listing={listing} />
            <View className="gap-1.5">
              <AskingPrice listing={listing} />
              <Headline listing={listing} />
              <Checked listing={listing} />
            </View>
            <KeyFacts listing={listing} />
          </View>
          {gone && <SimilarHomes listing={listing} />}
          <ListingBody listing={listing} query={query} />
          <Provenance listing={listing} />
          {!gone && <SimilarHomes listing={listing} />}
        </View>
      </ScrollView>
    </View>
  );
}
