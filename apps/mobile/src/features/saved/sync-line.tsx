import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '@/i18n';
import { useOnline } from '@/lib';
import { Icon, Text, type IconName } from '@/ui';
import { useSaved } from './saved-state';

export function SyncLine(): ReactElement {
  const t = useT();
  const online = useOnline();
  const { waiting, loaded, failing } = useSaved();
  let [icon, text]: [IconName, string] = ['cloud-done-outline', t('saved.synced')];
  if (waiting > 0) [icon, text] = ['cloud-upload-outline', t('saved.waiting', { count: waiting })];
  else if (!online || failing) [icon, text] = ['cloud-offline-outline', t('saved.lastCopy')];
  else if (!loaded) [icon, text] = ['cloud-outline', t('common.loading')];
  return (
    <View aria-live="polite" className="shrink flex-row items-center gap-1.5">
      <Icon name={icon} size={15} tone="muted" />
      <Text variant="note" tone="muted" className="shrink">
        {text}
      </Text>
    </View>
  );
}
