import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { create } from 'zustand';
import { useTabsClearance } from '@/lib';
import { Button } from './button';
import { PassThrough } from './pass-through';
import { Text } from './text';

interface Options {
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

const USUAL_DURATION_MS = 4000;

const useShown = create<{ toast?: Options & { message: string } }>(() => ({}));
const dismiss = (): void => useShown.setState({ toast: undefined });

/** Shows a short message in place of any earlier one. */
export function showToast(message: string, options: Options = {}): void {
  useShown.setState({ toast: { message, ...options } });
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
      {toast && (
        <View className="min-h-[52px] w-full max-w-md flex-row items-center rounded-control border border-outline bg-recess pl-4 pr-1">
          <Text variant="callout" className="flex-1 py-2 pr-3">
            {toast.message}
          </Text>
          {toast.action && (
            <Button
              small
              kind="quiet"
              label={toast.action.label}
              onPress={() => {
                dismiss();
                toast.action?.onPress();
              }}
            />
          )}
        </View>
      )}
    </PassThrough>
  );
}
