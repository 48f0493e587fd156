import { useEffect, useEffectEvent, useState, type Ref } from 'react';
import type { View } from 'react-native';
import type { Drag } from './own-touches';

/**
 * Keeps a drag from the browser. Chrome would take it for a fling, though nothing scrolls, and spend the next tap on
 * stopping that fling.
 */
export function useOwnTouches(isOurs: (drag: Drag) => boolean): Ref<View> {
  const [view, setView] = useState<View | null>(null);
  const claims = useEffectEvent(isOurs);
  useEffect(() => {
    const element = view as unknown as HTMLElement | null;
    let [from, scrolled] = [0, false];
    const begin = (event: TouchEvent): void => {
      from = event.touches[0]!.clientY;
      scrolled = event.composedPath().some((node) => (node as Element).scrollTop > 0);
    };
    const claim = (event: TouchEvent): void => {
      if (event.cancelable && claims({ y: event.touches[0]!.clientY - from, scrolled })) event.preventDefault();
    };
    const ending = new AbortController();
    element?.addEventListener('touchstart', begin, { passive: true, signal: ending.signal });
    element?.addEventListener('touchmove', claim, { passive: false, signal: ending.signal });
    return () => ending.abort();
  }, [view]);
  return setView;
}
