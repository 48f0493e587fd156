import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSignInOptions } from '@/api/account';
import { closeGate, useGate, useMemberId } from '@/auth';
import { useT } from '@/i18n';
import { Icon, Sheet, Text } from '@/ui';
import { useAccountUpkeep } from './account-upkeep';
import { SignInChoices } from './sign-in-choices';

/** Mounted once, so it also looks after the account that it signs in to. */
export function SignInSheet(): ReactElement {
  const t = useT();
  const { open, expired } = useGate();
  const memberId = useMemberId();
  // Asked for ahead, since a sheet that grows once it is open moves its buttons from under a finger.
  useSignInOptions();
  useAccountUpkeep();
  useEffect(() => {
    if (open && memberId) closeGate();
  }, [open, memberId]);

  return (
    <Sheet open={open} onClose={closeGate} title={t('signIn.title')}>
      <View className="gap-5">
        <Text variant="callout">{t(expired ? 'signIn.expired' : 'signIn.why')}</Text>
        <SignInChoices />
        <View className="flex-row gap-2">
          <View className="pt-0.5">
            <Icon name="lock-closed-outline" size={14} tone="muted" />
          </View>
          <Text variant="note" tone="muted" className="flex-1">
            {t('signIn.privacy')}
          </Text>
        </View>
      </View>
    </Sheet>
  );
}
