import { clsx } from 'clsx';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, Pressable, ScrollView, View } from 'react-native';
import { useT } from '@/i18n';
import { useDesktop } from '@/lib';
import { IconButton, mark, Photo, Text } from '@/ui';

interface Props {
  photos: string[];
  title: string;
  onPress: (page: number) => void;
  /** At the top of a listing's own screen: sharper, with the counter clear of the content, and pressed by a pinch too. */
  hero?: boolean;
}

/** Swipeable photos that fill their parent. Only the first is fetched until someone reaches for the next. */
export function Carousel({ photos, title, onPress, hero }: Props): ReactElement {
  const t = useT();
  const desktop = useDesktop();
  const scroller = useRef<ScrollView>(null);
  const width = useRef(0);
  const [index, setIndex] = useState(0);
  const [reached, setReached] = useState(false);
  const pages = photos.length > 0 ? photos : [undefined];

  const arrow = (step: 1 | -1): ReactElement => (
    <IconButton
      kind="overlay"
      icon={step > 0 ? 'chevron-forward' : 'chevron-back'}
      label={t(step > 0 ? 'listings.nextPhoto' : 'listings.previousPhoto')}
      tabIndex={-1}
      onPress={() => scroller.current?.scrollTo({ x: (index + step) * width.current })}
      className={clsx('absolute top-1/2 -mt-[22px] opacity-0 group-hover:opacity-100', step > 0 ? 'right-2' : 'left-2')}
    />
  );

  return (
    <View
      {...mark('ringed')}
      // The pinch that opens the photos must not also zoom the browser's page.
      className={clsx('flex-1', desktop && 'group', hero ? 'web:touch-pan-x web:touch-pan-y' : 'rounded-t-card')}
      onPointerEnter={() => setReached(true)}
      onTouchStart={({ nativeEvent }) => {
        setReached(true);
        if (hero && nativeEvent.touches.length === 2) onPress(index);
      }}
    >
      <ScrollView
        ref={scroller}
        horizontal
        // The website snaps with CSS, since its own paging wraps each page in a box of no width.
        pagingEnabled={Platform.OS !== 'web'}
        className="web:snap-x web:snap-mandatory web:overscroll-x-contain"
        {...(pages.length > 1 && { role: 'group', 'aria-label': t('listings.photos', { title }), tabIndex: 0 })}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        contentContainerStyle={{ width: `${pages.length * 100}%` }}
        onLayout={({ nativeEvent }) => void (width.current = nativeEvent.layout.width)}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
          setReached(true);
          setIndex(Math.round(contentOffset.x / layoutMeasurement.width) || 0);
        }}
      >
        {pages.map((path, page) => (
          <Pressable
            key={page}
            accessible={false}
            tabIndex={-1}
            onPress={() => onPress(page)}
            className="flex-1 bg-recess web:snap-start web:snap-always"
          >
            {Math.abs(page - index) <= Number(reached) && (
              <Photo path={path} size={hero ? 'full' : 'card'} className="flex-1" />
            )}
          </Pressable>
        ))}
      </ScrollView>
      {desktop && index > 0 && arrow(-1)}
      {desktop && index < pages.length - 1 && arrow(1)}
      {pages.length > 1 && (
        <View
          className={clsx(
            'pointer-events-none absolute right-3 rounded-full bg-black/60 px-2.5 py-1',
            hero && !desktop ? 'bottom-10' : 'bottom-3',
          )}
        >
          <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.4}>{`${index + 1}/${pages.length}`}</Text>
        </View>
      )}
    </View>
  );
}
