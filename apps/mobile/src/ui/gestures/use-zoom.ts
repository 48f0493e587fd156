import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { clamp, useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MOST_ZOOM = 5;

export interface Size {
  width: number;
  height: number;
}

/** The three functions run on either thread. */
export interface Zoom {
  style: AnimatedStyle<ViewStyle>;
  zoomed: boolean;
  scale: () => number;
  /** Zooms so that the photo stays still under a point of the frame, by default its middle. */
  zoomTo: (scale: number, options?: { x?: number; y?: number; eased?: boolean }) => void;
  moveBy: (x: number, y: number) => void;
}

/** The zoom and position of a photo fitted in a frame. Its edges never come further in than the frame's. */
export function useZoom({ width, height }: Size, aspect: number): Zoom {
  const [zoomed, setZoomed] = useState(false);
  const goal = useSharedValue({ scale: 1, x: 0, y: 0 });
  const shown = useSharedValue({ scale: 1, x: 0, y: 0 });
  const photoWidth = Math.min(width, height * aspect);

  const place = (scale: number, x: number, y: number, eased: boolean): void => {
    'worklet';
    const across = Math.max(0, (photoWidth * scale - width) / 2);
    const down = Math.max(0, ((photoWidth / aspect) * scale - height) / 2);
    const next = { scale, x: clamp(x, -across, across), y: clamp(y, -down, down) };
    if (scale > 1 !== goal.get().scale > 1) scheduleOnRN(setZoomed, scale > 1);
    goal.set(next);
    shown.set(eased ? withTiming({ ...next }, { duration: 200 }) : { ...next });
  };

  return {
    zoomed,
    style: useAnimatedStyle(() => {
      const { scale, x, y } = shown.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
    scale: () => {
      'worklet';
      return goal.get().scale;
    },
    zoomTo: (wanted, options = {}) => {
      'worklet';
      const now = goal.get();
      const scale = clamp(wanted, 1, MOST_ZOOM);
      const [x, y] = [(options.x ?? width / 2) - width / 2, (options.y ?? height / 2) - height / 2];
      const growth = scale / now.scale;
      place(scale, x - (x - now.x) * growth, y - (y - now.y) * growth, !!options.eased);
    },
    moveBy: (x, y) => {
      'worklet';
      const now = goal.get();
      place(now.scale, now.x + x, now.y + y, false);
    },
  };
}
