import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '@/i18n';
import { useOnline } from '@/lib';
import { Icon, Text } from '@/ui';

export function OfflineStrip(): ReactElement | null {
  const t = useT();
  const { top } = useSafeAreaInsets();
  if (useOnline()) return null;
  return (
    <View role="alert" className="bg-warning-tint" style={{ paddingTop: top }}>
      <View className="min-h-8 flex-row items-center justify-center gap-2">
        <Icon name="cloud-offline-outline" size={16} tone="warning" />
        <Text variant="note" weight="semibold" tone="warning">
          {t('common.offline')}
        </Text>
      </View>
    </View>
  );
}
