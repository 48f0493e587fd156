import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Zoom } from './use-zoom';

export interface DeskControls {
  frame: RefObject<View | null>;
  zoom: Zoom;
  onStep: (step: number) => void;
  onClose: () => void;
}

/** A phone has no keys or wheel. */
export function useDeskControls(_controls: DeskControls): void {}
