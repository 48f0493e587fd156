import type { ReactElement } from 'react';
import { useT } from '@/i18n';
import { Button, Notice } from '@/ui';
import { registerForAlerts } from './gateway';
import { openSettings } from './permission';
import { useKnownPermission } from './permission-state';

/** `waiting` says that a watch would notify, as one made on another device does before this one has been asked. */
export function PermissionBanner({ waiting }: { waiting: boolean }): ReactElement | null {
  const t = useT();
  const { status } = useKnownPermission();
  if (status === 'denied') {
    return (
      <Notice kind="warning" icon="notifications-off-outline" message={t('alerts.denied')}>
        <Button small kind="quiet" label={t('alerts.settings')} onPress={openSettings} />
      </Notice>
    );
  }
  if (status !== 'undetermined' || !waiting) return null;
  return (
    <Notice icon="notifications-outline" message={t('alerts.unasked')}>
      <Button small kind="quiet" label={t('alerts.turnOn')} onPress={registerForAlerts} />
    </Notice>
  );
}
