import { useSyncExternalStore } from 'react';
import { Dimensions, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { metrics } from '@/theme';

function onResize(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether this is the website in a wide window. */
export function useDesktop(): boolean {
  return useSyncExternalStore(
    onResize,
    () => Platform.OS === 'web' && Dimensions.get('window').width >= metrics.desktop,
  );
}

/** How far the floating tabs sit above the bottom edge. */
export function useTabsOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, 12);
}

/** The room to leave under content, or under a floating control, so that the tabs hide none of it. */
export function useTabsClearance(): number {
  const offset = useTabsOffset();
  return useDesktop() ? 24 : offset + metrics.tabPill + 12;
}
