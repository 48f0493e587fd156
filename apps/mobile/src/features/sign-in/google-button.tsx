import { exchangeCodeAsync } from 'expo-auth-session';
import { discovery, useIdTokenAuthRequest } from 'expo-auth-session/providers/google';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useLanguage, useT } from '@/i18n';
import { Button } from '@/ui';

interface Props {
  clientId: string;
  busy: boolean;
  disabled: boolean;
  /** Is given the way to get an ID token, which resolves to null if the person cancels. */
  onPress: (getIdToken: () => Promise<string | null>) => void;
}

/** The only file that knows expo-auth-session's Google provider. */
export function GoogleButton({ clientId, busy, disabled, onPress }: Props): ReactElement {
  const t = useT();
  const [request, , prompt] = useIdTokenAuthRequest({
    clientId,
    language: useLanguage(),
    selectAccount: true,
    // The provider's own exchange reports no failure.
    shouldAutoExchangeCode: false,
    redirectUri: Platform.OS === 'web' ? `${window.location.origin}/oauthredirect` : undefined,
  });

  async function getIdToken(): Promise<string | null> {
    const result = await prompt();
    if (result.type === 'error' && result.params.error !== 'access_denied') throw new Error('Google refused');
    if (result.type !== 'success' || !request) return null;
    // The website is handed the token. A phone is handed a code to trade for it.
    const { id_token: handed, code = '' } = result.params;
    if (handed) return handed;
    const extraParams = { code_verifier: request.codeVerifier ?? '' };
    const { idToken } = await exchangeCodeAsync(
      { clientId, code, redirectUri: request.redirectUri, extraParams },
      discovery,
    );
    if (!idToken) throw new Error('Google gave no ID token');
    return idToken;
  }

  return (
    <Button
      icon="logo-google"
      label={t('signIn.google')}
      busy={busy}
      disabled={disabled || !request}
      onPress={() => onPress(getIdToken)}
    />
  );
}
