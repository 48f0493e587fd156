import { useCallback, type Ref } from 'react';
import type { View } from 'react-native';

/**
 * Keeps a drag from the browser. Chrome would take it for a fling, though nothing scrolls, and spend the next tap on
 * stopping that fling.
 */
export function useOwnTouches(dragging: { value: boolean }): Ref<View> {
  return useCallback(
    (view: View | null) => {
      const element = view as unknown as HTMLElement | null;
      const claim = (event: TouchEvent): void => {
        if (dragging.value && event.cancelable) event.preventDefault();
      };
      element?.addEventListener('touchmove', claim, { passive: false });
      return () => element?.removeEventListener('touchmove', claim);
    },
    [dragging],
  );
}
