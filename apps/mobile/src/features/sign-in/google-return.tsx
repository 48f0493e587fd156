import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useT } from '@/i18n';
import { goBack, Loading, Screen } from '@/ui';

/** Where Google sends people back. The website's pop-up hands its answer to the page that opened it, which closes it. */
export function GoogleReturn(): ReactElement {
  const t = useT();
  useEffect(() => {
    const handedOver = Platform.OS === 'web' && window.opener && maybeCompleteAuthSession().type === 'success';
    if (!handedOver) goBack();
  }, []);
  return (
    <Screen title={t('signIn.title')}>
      <Loading />
    </Screen>
  );
}
