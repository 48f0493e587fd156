import type { ReactElement } from 'react';
import { openGate } from '@/auth';
import { useT } from '@/i18n';
import { useOnline } from '@/lib';
import { Blank, Screen } from '@/ui';

export function GuestConcierge({ back }: { back?: string }): ReactElement {
  const t = useT();
  const online = useOnline();
  return (
    <Screen scroll title={t('tabs.concierge')} back={back}>
      <Blank
        icon="chatbubbles-outline"
        title={t('concierge.intro')}
        message={t(online ? 'concierge.introHint' : 'concierge.offline')}
        action={{ label: t('concierge.signIn'), disabled: !online, onPress: () => openGate() }}
      />
    </Screen>
  );
}
