import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, radii } from '@/theme';
import { Icon } from '../icon';
import { useOwnTouches } from './own-touches';

const FAR_ENOUGH = 110;
/** How far ahead a flick is followed, in seconds. */
const FLICK = 0.08;
const GLIDE = { duration: 160 };

interface Props extends PropsWithChildren {
  testID: string;
  onSwiped: () => void;
}

/** A card that a finger can push off to the left. Everyone else has its heart. */
export function SwipeAway({ testID, onSwiped, children }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const dragging = useSharedValue(false);
  const ownTouches = useOwnTouches(() => dragging.value);
  const front = useAnimatedStyle(() => ({ transform: [{ translateX: offset.value }] }));
  const behind = useAnimatedStyle(() => ({ opacity: Math.min(1, -offset.value / FAR_ENOUGH) }));

  const pan = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX(-12)
    .failOffsetY([-12, 12])
    .onStart(() => {
      dragging.value = true;
    })
    .onUpdate(({ translationX, pointerType }) => {
      if (pointerType !== PointerType.MOUSE) offset.value = Math.min(0, translationX);
    })
    .onEnd(({ velocityX }, completed) => {
      dragging.value = false;
      const gone = completed && offset.value < -FAR_ENOUGH / 3 && offset.value + velocityX * FLICK < -FAR_ENOUGH;
      offset.value = withTiming(gone ? -width : 0, GLIDE, () => {
        if (gone) scheduleOnRN(onSwiped);
      });
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View testID={testID} collapsable={false} style={{ flexGrow: 1, overflow: 'hidden', borderRadius: radii.card }}>
        <Animated.View style={[{ position: 'absolute', inset: 0, backgroundColor: colors['danger-fill'] }, behind]}>
          <View className="flex-1 items-end justify-center pr-8">
            <Icon name="heart-dislike-outline" size={28} />
          </View>
        </Animated.View>
        <Animated.View style={[{ flexGrow: 1 }, front]}>
          <View ref={ownTouches} className="grow">
            {children}
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
