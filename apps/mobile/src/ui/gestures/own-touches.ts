import type { Ref } from 'react';
import type { View } from 'react-native';

/** A phone's gesture already has its touches to itself. */
export function useOwnTouches(_dragging: { value: boolean }): Ref<View> {
  return null;
}
