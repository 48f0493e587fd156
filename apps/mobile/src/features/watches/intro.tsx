import type { ReactElement } from 'react';
import { openGate } from '@/auth';
import { useT } from '@/i18n';
import { useOnline } from '@/lib';
import { Blank, Screen } from '@/ui';

export function Intro(action: { label: string; disabled: boolean; onPress: () => void }): ReactElement {
  const t = useT();
  return (
    <Blank icon="notifications-outline" title={t('watches.intro')} message={t('watches.introHint')} action={action} />
  );
}

export function GuestIntro({ back }: { back?: string }): ReactElement {
  const t = useT();
  return (
    <Screen scroll title={t('tabs.watches')} back={back}>
      <Intro label={t('watches.signIn')} disabled={!useOnline()} onPress={() => openGate()} />
    </Screen>
  );
}
