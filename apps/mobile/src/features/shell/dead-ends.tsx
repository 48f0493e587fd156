import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '@/i18n';
import { Blank, Screen } from '@/ui';

export function UnknownPage(): ReactElement {
  const t = useT();
  return (
    <Screen title={t('shell.notFound')} back>
      <Blank
        icon="compass-outline"
        title={t('shell.nothingHere')}
        message={t('shell.notFoundHint')}
        action={{ label: t('shell.toSearch'), href: '/' }}
      />
    </Screen>
  );
}

export function CrashedPage({ retry }: ErrorBoundaryProps): ReactElement {
  const t = useT();
  return (
    <View className="flex-1 bg-page">
      <Blank
        icon="alert-circle-outline"
        title={t('shell.crashed')}
        message={t('shell.crashedHint')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </View>
  );
}
