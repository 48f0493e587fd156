import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openGate, useMember } from '@/auth';
import { useFormats, useT } from '@/i18n';
import { Button, Icon, Text } from '@/ui';

export function IdentityCard(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const member = useMember();
  let detail = t('signIn.why');
  if (member)
    detail = member.sample ? t('profile.sample') : t('profile.since', { date: formats.date(member.createdAt) });
  return (
    <View className="gap-4 rounded-card bg-card p-4">
      <View className="flex-row items-center gap-4">
        <View className="h-14 w-14 items-center justify-center rounded-full bg-tint">
          <Icon name={member ? 'person' : 'person-outline'} size={24} tone="link" />
        </View>
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {member ? member.displayName || t('profile.member') : t('profile.guest')}
          </Text>
          <Text variant="label" tone="muted">
            {detail}
          </Text>
        </View>
      </View>
      {!member && <Button label={t('signIn.title')} onPress={() => openGate()} />}
    </View>
  );
}
