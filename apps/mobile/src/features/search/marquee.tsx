import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing } from 'react-native';

export interface MarqueeProps {
  /** How far it travels before it starts again. */
  distance: number;
  durationMs: number;
  moving: boolean;
  children: ReactNode;
}

/** Slides a row to the left for ever, off the JavaScript thread. */
export function Marquee({ distance, durationMs, moving, children }: MarqueeProps): ReactElement {
  const translateX = useRef(new Animated.Value(0)).current;
  useEffect(() => {
    if (!moving) return;
    const slide = Animated.loop(
      Animated.timing(translateX, {
        toValue: -distance,
        duration: durationMs,
        easing: Easing.linear,
        useNativeDriver: true,
        isInteraction: false,
      }),
    );
    slide.start();
    return () => slide.stop();
  }, [translateX, distance, durationMs, moving]);
  return <Animated.View style={{ flexDirection: 'row', transform: [{ translateX }] }}>{children}</Animated.View>;
}
