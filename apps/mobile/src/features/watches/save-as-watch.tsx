import type { ListingFilters } from '@haabaan/core/filters';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { whenSignedIn } from '@/auth';
import { useT } from '@/i18n';
import { useOnline } from '@/lib';
import { Button } from '@/ui';
import { newWatchPath } from './paths';

export function SaveAsWatch({ filters }: { filters: ListingFilters }): ReactElement {
  const t = useT();
  return (
    <Button
      small
      kind="quiet"
      icon="notifications-outline"
      cramped="label"
      label={t('watches.saveAs')}
      disabled={!useOnline()}
      onPress={() => whenSignedIn(() => router.push(newWatchPath(filters)))}
    />
  );
}
