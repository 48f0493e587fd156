import { useRef, useState, type ReactElement, type TouchEvent } from 'react';
import { ActivityIndicator, type RefreshControlProps } from 'react-native';
import { colors } from '@/theme';

const PULL_TO_REFRESH = 120;

/** React Native for Web wraps a scroll view in its refresh control, but gives the control no behaviour. */
export function PullControl({ refreshing, onRefresh, children }: RefreshControlProps): ReactElement {
  const start = useRef<{ x: number; y: number }>(null);
  const [pulled, setPulled] = useState(0);

  const begin = ({ currentTarget, touches }: TouchEvent): void => {
    const atTop = currentTarget.firstElementChild?.scrollTop === 0;
    start.current = atTop && touches[0] ? { x: touches[0].clientX, y: touches[0].clientY } : null;
  };
  const move = ({ touches }: TouchEvent): void => {
    if (!start.current || !touches[0]) return;
    const down = touches[0].clientY - start.current.y;
    setPulled(down > Math.abs(touches[0].clientX - start.current.x) ? Math.min(down / PULL_TO_REFRESH, 1) : 0);
  };
  const end = (): void => {
    if (pulled === 1) onRefresh?.();
    setPulled(0);
  };

  const shown = refreshing ? 1 : pulled;
  return (
    <div
      className="relative flex min-h-0 flex-1 flex-col *:overscroll-y-contain"
      onTouchStart={begin}
      onTouchMove={move}
      onTouchEnd={end}
      onTouchCancel={() => setPulled(0)}
    >
      {children}
      {shown > 0 && (
        <div
          aria-hidden
          className="absolute self-center rounded-full bg-recess p-2.5"
          style={{ top: shown * 48 - 24, opacity: shown }}
        >
          <ActivityIndicator animating={refreshing} hidesWhenStopped={false} color={colors.link} />
        </div>
      )}
    </div>
  );
}
