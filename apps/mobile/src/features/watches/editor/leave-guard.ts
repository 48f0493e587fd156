import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';
import { translate } from '@/i18n';
import { askToConfirm } from '@/ui';

interface Form<Values> {
  unsaved: boolean;
  /** The address that opens it. */
  path: string;
  read: () => Values;
  restore: (values: Values) => void;
}

const WEB = Platform.OS === 'web';

let resumed: { path: string; values: unknown } | undefined;

const mayDiscard = (): Promise<boolean> =>
  askToConfirm({
    title: translate('watches.discardTitle'),
    confirmLabel: translate('watches.discard'),
    cancelLabel: translate('watches.keepEditing'),
    destructive: true,
  });

/** Asks before unsaved changes are left behind. Returns the way to let the screen close unasked. */
export function useLeaveGuard<Values>({ unsaved, path, read, restore }: Form<Values>): () => void {
  const navigation = useNavigation();
  const released = useRef(false);
  const release = (): void => void (released.current = true);

  usePreventRemove(unsaved, async ({ data }) => {
    if (!released.current && !(await mayDiscard())) return;
    release();
    navigation.dispatch(data.action);
  });

  // The browser's Back button cannot be held up, so the question comes afterwards and the form opens again.
  const onClosed = useEffectEvent(async () => {
    if (!WEB || !unsaved || released.current) return;
    const values = read();
    if (await mayDiscard()) return;
    resumed = { path, values };
    router.push(path);
  });
  const onOpened = useEffectEvent(() => {
    if (resumed?.path === path) restore(resumed.values as Values);
    resumed = undefined;
  });
  useEffect(() => {
    onOpened();
    return () => void onClosed();
  }, []);

  useEffect(() => {
    if (!WEB || !unsaved) return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);

  return release;
}
