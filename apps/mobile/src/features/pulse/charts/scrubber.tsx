import type { KeyboardEvent, ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type PointerEvent,
  type ViewProps,
} from 'react-native';

interface Props {
  /** The whole chart in words. */
  label: string;
  /** The current week in words. */
  valueText: string;
  index: number;
  count: number;
  indexAt: (x: number) => number;
  /** Null when the pointer or the focus leaves. */
  onChange: (index: number | null) => void;
}

/** Lies over a chart and picks a week by finger, pointer, arrow keys or a screen reader's swipe. The page still scrolls. */
export function Scrubber({ label, valueText, index, count, indexAt, onChange }: Props): ReactElement {
  const moveTo = (next: number): void => onChange(Math.min(count - 1, Math.max(0, next)));
  const touch = ({ nativeEvent }: GestureResponderEvent): void => moveTo(indexAt(nativeEvent.locationX));
  const point = ({ nativeEvent }: PointerEvent): void => moveTo(indexAt(nativeEvent.offsetX));
  const onKeyDown = (event: KeyboardEvent): void => {
    const step = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1, Home: -count, End: count }[event.key];
    if (!step) return;
    event.preventDefault();
    moveTo(index + step);
  };
  const website = {
    tabIndex: 0,
    style: [StyleSheet.absoluteFill, { touchAction: 'pan-y', outlineOffset: 4, borderRadius: 4 }],
    onKeyDown,
    onPointerDown: point,
    onPointerMove: point,
    onPointerLeave: ({ nativeEvent }: PointerEvent) => nativeEvent.pointerType === 'mouse' && onChange(null),
    onBlur: () => onChange(null),
  } as ViewProps;
  const phone: ViewProps = {
    accessible: true,
    style: StyleSheet.absoluteFill,
    onTouchStart: touch,
    onTouchMove: touch,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => moveTo(index + (nativeEvent.actionName === 'increment' ? 1 : -1)),
  };
  return (
    <View
      role="slider"
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={index + 1}
      aria-valuetext={valueText}
      {...(Platform.OS === 'web' ? website : phone)}
    />
  );
}
