import { useEffect, useRef, type ReactElement } from 'react';
import type { MarqueeProps } from './marquee';

/** The browser's compositor runs this, where Animated would run script on every frame. */
export function Marquee({ distance, durationMs, moving, children }: MarqueeProps): ReactElement {
  const row = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (!moving) return;
    const slide = row.current?.animate(
      { translate: ['0', `${-distance}px`] },
      { duration: durationMs, iterations: Infinity },
    );
    return () => slide?.cancel();
  }, [distance, durationMs, moving]);
  return (
    <div ref={row} className="flex">
      {children}
    </div>
  );
}
