import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useT } from '@/i18n';
import { askToConfirm } from '@/ui';

/** Asks before unsaved changes are left behind. Returns the way to let the screen close unasked. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const t = useT();
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: t('watches.discardTitle'),
      confirmLabel: t('watches.discard'),
      cancelLabel: t('watches.keepEditing'),
      destructive: true,
    };
    if (released.current || (await askToConfirm(question))) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved) return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);

  return () => void (released.current = true);
}
