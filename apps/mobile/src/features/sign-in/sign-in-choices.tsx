import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { fetchSampleIdToken, useSignInOptions } from '@/api/account';
import { signInWith, useGate } from '@/auth';
import { translate, useT } from '@/i18n';
import { useOnline } from '@/lib';
import { Button, FieldError, Notice, onDemand, RetryRow, Text } from '@/ui';

const GoogleButton = onDemand(
  async () => (await import('./google-button')).GoogleButton,
  (_, failure) => <>{failure || <Button disabled icon="logo-google" label={translate('signIn.google')} />}</>,
);

interface Attempt {
  way: string;
  getIdToken: () => Promise<string | null>;
}

async function attemptSignIn({ getIdToken }: Attempt): Promise<void> {
  const idToken = await getIdToken();
  if (idToken && useGate.getState().open) await signInWith(idToken);
}

export function SignInChoices(): ReactElement {
  const t = useT();
  const online = useOnline();
  const options = useSignInOptions();
  const attempt = useMutation({ mutationFn: attemptSignIn });
  const offline = !online && <Notice kind="warning" icon="cloud-offline-outline" message={t('signIn.offline')} />;
  if (!options.data) {
    if (offline) return offline;
    return options.isError ? <RetryRow onRetry={options.refetch} /> : <Button busy label={t('common.loading')} />;
  }

  const { googleClientId, sampleAccounts } = options.data;
  // The server names the website's client id. A phone's is part of its build.
  const clientId =
    googleClientId &&
    Platform.select({
      ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
      default: googleClientId,
    });
  const stateOf = (way: string): { busy: boolean; disabled: boolean } => ({
    busy: attempt.isPending && attempt.variables.way === way,
    disabled: attempt.isPending || !online,
  });

  return (
    <View className="gap-3">
      {offline}
      {!!clientId && (
        <GoogleButton
          clientId={clientId}
          {...stateOf('google')}
          onPress={(getIdToken) => attempt.mutate({ way: 'google', getIdToken })}
        />
      )}
      {sampleAccounts.length > 0 && (
        <Text variant="label" tone="warning">
          {t('signIn.samples')}
        </Text>
      )}
      {sampleAccounts.map((name, index) => (
        <Button
          key={name}
          kind={index === 0 ? 'primary' : 'secondary'}
          label={t('signIn.sample', { name })}
          {...stateOf(name)}
          onPress={() => attempt.mutate({ way: name, getIdToken: () => fetchSampleIdToken(name) })}
        />
      ))}
      {!clientId && sampleAccounts.length === 0 && (
        <Notice kind="warning" icon="construct-outline" message={t('signIn.notSetUp')} />
      )}
      {attempt.isError && <FieldError message={t('signIn.failed')} />}
    </View>
  );
}
