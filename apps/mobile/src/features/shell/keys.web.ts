import { useEffect } from 'react';

const ARROWS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };
const SCROLLING = ['ArrowUp', 'ArrowDown', 'PageUp', 'PageDown', 'Home', 'End', ' '];

const shownIn = (root: ParentNode, selector: string): HTMLElement[] =>
  [...root.querySelectorAll<HTMLElement>(selector)].filter(
    (node) => node.offsetParent && getComputedStyle(node).visibility === 'visible',
  );

function moveAmongChoices(event: KeyboardEvent, target: HTMLElement): void {
  const group = target.closest('[role="radiogroup"], [role="tablist"]');
  if (!group) return;
  const choices = shownIn(group, '[tabindex="0"]');
  event.preventDefault();
  choices.at((choices.indexOf(target) + ARROWS[event.key]!) % choices.length)?.focus();
}

/** A list reuses its cells in any order, so Tab follows their numbers and not the document. */
function tabThroughCells(event: KeyboardEvent, target: HTMLElement): void {
  const list = target.closest('[data-cells]');
  if (!list) return;
  const numberOf = (node: Element): number => Number(node.closest<HTMLElement>('[data-cell]')?.dataset.cell);
  const isInCell = (node: Element): boolean => list.contains(node) && numberOf(node) >= 0;
  const stops = shownIn(document, 'a[href], button, input, textarea, [tabindex]').filter(
    (node) => node === target || (node.tabIndex >= 0 && !node.matches(':disabled')),
  );
  const inOrder = stops.filter(isInCell).sort((a, b) => numberOf(a) - numberOf(b));
  const ordered = stops.map((node) => (isInCell(node) ? inOrder.shift()! : node));
  const next = ordered[ordered.indexOf(target) + (event.shiftKey ? -1 : 1)];
  if (!next) return;
  event.preventDefault();
  next.focus({ preventScroll: true });
  // The whole card, and not only the part that has the focus.
  (next.closest('[data-cell]') ?? next).scrollIntoView({ block: 'nearest' });
}

/** The page itself never scrolls. From a screen's heading, the keys go to whatever scrolls in that screen. */
function lendKeysToScroller(target: HTMLElement): void {
  if (!target.matches('body, h1, [data-screen], nav a')) return;
  const scroller = shownIn(document, '[data-screen] div').find(
    (node) => node.scrollHeight > node.clientHeight && getComputedStyle(node).overflowY === 'auto',
  );
  if (!scroller) return;
  if (!scroller.hasAttribute('tabindex')) scroller.tabIndex = -1;
  scroller.focus({ preventScroll: true });
}

function onKeyDown(event: KeyboardEvent): void {
  const { key, target, altKey, ctrlKey, metaKey } = event;
  if (altKey || ctrlKey || metaKey || !(target instanceof HTMLElement)) return;
  if (key === 'Tab') tabThroughCells(event, target);
  if (key in ARROWS) moveAmongChoices(event, target);
  if (SCROLLING.includes(key)) lendKeysToScroller(target);
}

/** What a keyboard expects of a web page and React Native for Web leaves out. */
export function useKeys(): void {
  useEffect(() => {
    addEventListener('keydown', onKeyDown, { capture: true });
    return () => removeEventListener('keydown', onKeyDown, { capture: true });
  }, []);
}
