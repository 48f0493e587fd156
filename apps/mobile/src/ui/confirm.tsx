import type { ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { useT } from '@/i18n';
import { Button } from './button';
import { Dialog } from './dialog';
import { Text } from './text';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const useQuestion = create<{ asked?: Question & { resolve: (yes: boolean) => void } }>(() => ({}));

function answer(yes: boolean): void {
  useQuestion.getState().asked?.resolve(yes);
  useQuestion.setState({ asked: undefined });
}

/** Asks a yes-or-no question. iOS shows one modal at a time, so ask from a screen and not from an open sheet. */
export function askToConfirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useQuestion.setState({ asked: { ...question, resolve } }));
}

export function ConfirmHost(): ReactElement | null {
  const t = useT();
  const { asked } = useQuestion();
  if (!asked) return null;
  return (
    <Dialog title={asked.title} width={400} onClose={() => answer(false)}>
      <View className="gap-2 p-6">
        <Text variant="heading" level={2}>
          {asked.title}
        </Text>
        {!!asked.message && (
          <Text variant="callout" tone="muted">
            {asked.message}
          </Text>
        )}
        <View className="mt-4 flex-row flex-wrap gap-3">
          <Button
            className="grow"
            kind="secondary"
            label={asked.cancelLabel ?? t('common.cancel')}
            onPress={() => answer(false)}
          />
          <Button
            className="grow"
            kind={asked.destructive ? 'danger' : 'primary'}
            label={asked.confirmLabel}
            onPress={() => answer(true)}
          />
        </View>
      </View>
    </Dialog>
  );
}
