import type { Ref } from 'react';
import type { View } from 'react-native';

export interface Drag {
  /** How far down the finger has moved. */
  y: number;
  /** Whether it began on something that is scrolled down. */
  scrolled: boolean;
}

/** A phone's gesture already has its touches to itself. */
export function useOwnTouches(_isOurs: (drag: Drag) => boolean): Ref<View> {
  return null;
}
