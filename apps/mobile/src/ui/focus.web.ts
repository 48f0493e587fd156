import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import type { Holder } from './focus';

const nodeOf = (holder: Holder): HTMLElement | null => holder.current as HTMLElement | null;
const focusIsLost = (): boolean => document.activeElement === document.body;

let byKeyboard = false;
let used = false;
for (const type of ['keydown', 'pointerdown']) {
  addEventListener(type, () => ([byKeyboard, used] = [type === 'keydown', true]), { capture: true });
}

let frontScreen: HTMLElement | null = null;

/** Focuses something that Tab does not stop at, so that the next Tab goes on from there. */
function land(node: HTMLElement | null | undefined): void {
  if (!node) return;
  if (!node.hasAttribute('tabindex')) node.tabIndex = -1;
  node.focus({ preventScroll: true });
}

/** Moves the focus to the start of the screen in front. */
export function focusScreen(): void {
  land(frontScreen?.querySelector<HTMLElement>('[data-heading] h1') ?? frontScreen);
}

export function focusInside(holder: Holder): void {
  const node = nodeOf(holder);
  land(node?.querySelector<HTMLElement>('[tabindex="0"]') ?? node);
}

/** A new screen takes the focus, as a new page would. One that is returned to gives it to the control that led away. */
export function useScreenFocus(screen: Holder, inFront: boolean): void {
  const last = useRef<HTMLElement>(null);
  useEffect(() => {
    const node = nodeOf(screen);
    if (!node || !inFront) return;
    frontScreen = node;
    const held = document.activeElement;
    if (used && !node.contains(held) && !held?.closest('[aria-modal], [role="tablist"]')) {
      last.current?.focus({ preventScroll: true });
      if (!node.contains(document.activeElement)) focusScreen();
    }
    // Not a field, which would raise a phone's keyboard.
    const remember = ({ target }: Event): void => void (last.current = (target as Element).closest('a, button'));
    node.addEventListener('focusin', remember);
    return () => node.removeEventListener('focusin', remember);
  }, [screen, inFront]);
}

/** Something opened by keyboard takes the focus, closes on Escape, and hands the focus back. */
export function usePopoverFocus(popover: Holder, onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useLayoutEffect(() => {
    const [node, opener] = [nodeOf(popover), document.activeElement as HTMLElement];
    if (byKeyboard) land(node);
    node?.addEventListener('keydown', ({ key }) => key === 'Escape' && close());
    return () => void (byKeyboard && node?.contains(document.activeElement) && opener.focus({ preventScroll: true }));
  }, [popover]);
}

/** Catches the focus when a key press has removed the control that held it, and passes it to the screen on leaving. */
export function useStrayFocus(holder: Holder): void {
  useEffect(() => {
    if (byKeyboard && focusIsLost()) focusInside(holder);
    return () => void (byKeyboard && focusIsLost() && focusScreen());
  }, [holder]);
}
