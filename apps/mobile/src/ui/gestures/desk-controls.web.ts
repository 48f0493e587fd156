import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { DeskControls } from './desk-controls';

const KEY_PAN = 80;

/** Arrows turn the page or move a zoomed photo; plus, minus and the wheel zoom; Escape closes. */
export function useDeskControls({ frame, zoom, onStep, onClose }: DeskControls): void {
  const focused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const sideways = (step: number): void => (zoom.zoomed ? zoom.moveBy(-step * KEY_PAN, 0) : onStep(step));
    const zoomBy = (factor: number): void => zoom.zoomTo(zoom.scale() * factor, { eased: true });
    const act = {
      ArrowLeft: () => sideways(-1),
      ArrowRight: () => sideways(1),
      ArrowUp: () => zoom.moveBy(0, KEY_PAN),
      ArrowDown: () => zoom.moveBy(0, -KEY_PAN),
      '+': () => zoomBy(2),
      '=': () => zoomBy(2),
      '-': () => zoomBy(0.5),
      Escape: onClose,
    }[event.key];
    if (!act || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    act();
  });
  const onWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    const { left, top } = (event.currentTarget as HTMLElement).getBoundingClientRect();
    // A trackpad's pinch comes as a wheel with Control held, in far smaller steps.
    const factor = Math.exp(-event.deltaY / (event.ctrlKey ? 100 : 400));
    zoom.zoomTo(zoom.scale() * factor, { x: event.clientX - left, y: event.clientY - top });
  });

  useEffect(() => {
    if (!focused) return;
    const ending = new AbortController();
    const { signal } = ending;
    window.addEventListener('keydown', (event) => onKey(event), { signal });
    (frame.current as HTMLElement | null)?.addEventListener('wheel', (event) => onWheel(event), {
      signal,
      passive: false,
    });
    return () => ending.abort();
  }, [focused, frame]);
}
