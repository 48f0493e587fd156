import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { create } from 'zustand';
import { useTabsClearance } from '@/lib';
import { Button } from './button';
import { useStrayFocus } from './focus';
import { PassThrough } from './pass-through';
import { Text } from './text';

interface Options {
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

const USUAL_DURATION_MS = 4000;

type Shown = Options & { id: number; message: string };

let count = 0;
const useShown = create<{ toast?: Shown }>(() => ({}));
const dismiss = (): void => useShown.setState({ toast: undefined });

/** Shows a short message in place of any earlier one. */
export function showToast(message: string, options: Options = {}): void {
  useShown.setState({ toast: { id: ++count, message, ...options } });
}

function ToastAction({ label, onPress }: NonNullable<Options['action']>): ReactElement {
  const holder = useRef<View>(null);
  useStrayFocus(holder);
  return (
    <View ref={holder}>
      <Button
        small
        kind="quiet"
        label={label}
        onPress={() => {
          dismiss();
          onPress();
        }}
      />
    </View>
  );
}

function Toast({ message, action }: Shown): ReactElement {
  return (
    <View className="min-h-[52px] w-full max-w-md flex-row items-center rounded-control border border-outline bg-recess pl-4 pr-1">
      <Text variant="callout" className="flex-1 py-2 pr-3">
        {message}
      </Text>
      {action && <ToastAction {...action} />}
    </View>
  );
}

export function ToastHost(): ReactElement {
  const { toast } = useShown();
  const bottom = useTabsClearance();
  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismiss, toast.durationMs ?? USUAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <PassThrough role="status" aria-live="polite" className="absolute inset-x-4 items-center" style={{ bottom }}>
      {toast && <Toast key={toast.id} {...toast} />}
    </PassThrough>
  );
}
