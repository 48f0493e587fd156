import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { photoAddress } from '@/api/listings';
import { useT } from '@/i18n';
import { Photo } from '../photo';
import { useOwnTouches } from './own-touches';
import type { Zoom } from './use-zoom';

interface Props {
  photos: string[];
  index: number;
  width: number;
  zoom: Zoom;
  onStep: (step: number) => void;
}

const DOUBLE_TAP_ZOOM = 2.5;

/** Photos side by side. One finger turns the page, or moves a zoomed photo; a pinch or a double tap zooms. */
export function PhotoStage({ photos, index, width, zoom, onStep }: Props): ReactElement {
  const t = useT();
  const { scale, zoomTo, moveBy } = zoom;
  const last = photos.length - 1;
  const position = useSharedValue(index);
  const turning = useSharedValue(false);
  useEffect(() => position.set(withTiming(index, { duration: 220 })), [index, position]);
  const strip = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));

  const ownTouches = useOwnTouches(() => true);

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange, focalX, focalY }) => zoomTo(scale() * scaleChange, { x: focalX, y: focalY }));
  const pan = Gesture.Pan()
    .withTestId('pan')
    .averageTouches(true)
    .onStart(() => turning.set(scale() === 1))
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1 && turning.get()) {
        turning.set(false);
        position.set(withTiming(index));
      }
      if (turning.get()) position.set(position.get() - changeX / width);
      else moveBy(changeX, changeY);
    })
    .onEnd(({ translationX, velocityX }) => {
      if (!turning.get()) return;
      const thrown = translationX + velocityX / 5;
      const step = Math.abs(thrown) > Math.min(width / 4, 160) ? -Math.sign(thrown) : 0;
      if (step !== 0 && index + step >= 0 && index + step <= last) scheduleOnRN(onStep, step);
      else position.set(withTiming(index));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => zoomTo(scale() > 1 ? 1 : DOUBLE_TAP_ZOOM, { x, y, eased: true }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <View ref={ownTouches} className="flex-1" />
        <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, strip]}>
          {photos.map(
            (path, page) =>
              Math.abs(page - index) <= 1 && (
                <View
                  key={page}
                  aria-hidden={page !== index}
                  className="absolute inset-y-0 overflow-hidden"
                  style={{ left: page * width, width }}
                >
                  <Animated.View
                    testID={page === index ? 'shown-photo' : undefined}
                    style={[StyleSheet.absoluteFill, zoom.style]}
                  >
                    <Photo
                      path={path}
                      size="full"
                      fit="contain"
                      alt={t('detail.photo', { number: page + 1, total: photos.length })}
                      className="flex-1"
                    />
                    {page === index && zoom.zoomed && (
                      <Image
                        source={{ uri: photoAddress(path, 'high') }}
                        contentFit="contain"
                        allowDownscaling={false}
                        accessibilityLabel=""
                        style={StyleSheet.absoluteFill}
                      />
                    )}
                  </Animated.View>
                </View>
              ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
