import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { eraseAccount } from '@/auth';
import { translate, useT } from '@/i18n';
import { useOnline } from '@/lib';
import { Button, Field, Notice, Sheet, showToast } from '@/ui';

const WORD = 'DELETE';

function Confirmation(): ReactElement {
  const t = useT();
  const online = useOnline();
  const [typed, setTyped] = useState('');
  const erase = useMutation({ mutationFn: eraseAccount, onSuccess: () => showToast(translate('profile.deleted')) });
  return (
    <View className="gap-4">
      <Notice kind="danger" icon="warning-outline" message={t('profile.deleteWarning')} />
      <Field
        label={t('profile.typeWord', { word: WORD })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        error={erase.isError ? t('profile.deleteFailed') : undefined}
      />
      <Button
        kind="danger"
        label={t('profile.deleteNow')}
        busy={erase.isPending}
        disabled={typed.trim() !== WORD || !online}
        onPress={() => erase.mutate()}
      />
    </View>
  );
}

export function DeleteAccountSheet({ open, onClose }: { open: boolean; onClose: () => void }): ReactElement {
  const t = useT();
  return (
    <Sheet open={open} onClose={onClose} title={t('profile.deleteTitle')}>
      <Confirmation />
    </Sheet>
  );
}
