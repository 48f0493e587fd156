import type { ReactElement } from 'react';
import { useT } from '@/i18n';
import { Blank, Screen } from '@/ui';

export function WatchesTab(): ReactElement {
  const t = useT();
  return (
    <Screen title={t('tabs.watches')}>
      <Blank
        icon="notifications-outline"
        title={t('watches.absent')}
        message={t('watches.meanwhile')}
        action={{ label: t('shell.toSearch'), href: '/' }}
      />
    </Screen>
  );
}
