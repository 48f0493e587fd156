import type { RefObject } from 'react';
import type { View } from 'react-native';

export type Holder = RefObject<View | null>;

// A phone's screen reader follows screens and overlays by itself. The website's twin does the work.
export function focusScreen(): void {}
export function focusInside(_holder: Holder): void {}
export function useScreenFocus(_screen: Holder, _inFront: boolean): void {}
export function usePopoverFocus(_popover: Holder, _onClose: () => void): void {}
export function useStrayFocus(_holder: Holder): void {}
