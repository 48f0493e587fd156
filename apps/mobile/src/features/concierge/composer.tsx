import { MAX_QUESTION_LENGTH } from '@haabaan/core/concierge';
import { useState, type KeyboardEvent, type ReactElement } from 'react';
import { Platform, View, type TextInputKeyPressEvent } from 'react-native';
import { useQuota } from '@/features/quota';
import { useT } from '@/i18n';
import { useDesktop, useOnline } from '@/lib';
import { Field, FieldError, IconButton, Text } from '@/ui';
import type { Sending } from './sending';

const TALLEST = 132;
const WEB = Platform.OS === 'web';

export function Composer({ sending }: { sending: Sending }): ReactElement {
  const t = useT();
  const online = useOnline();
  const desktop = useDesktop();
  const { label, resets } = useQuota('chat');
  const { text, edit, send, waiting, failed } = sending;
  // A phone's input grows by itself, and a browser's does not.
  const [height, setHeight] = useState<number>();
  const usable = online && !resets;
  const closedBecause = online ? t('concierge.usedUp') : t('concierge.offline');

  const sendOnEnter = (event: TextInputKeyPressEvent): void => {
    const { key, shiftKey, nativeEvent } = event as unknown as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || nativeEvent.isComposing) return;
    event.preventDefault();
    if (usable) send();
  };

  return (
    <View className="gap-1.5">
      {failed && !resets && <FieldError message={t('concierge.notSent')} />}
      <View className="flex-row items-end gap-2">
        <Field
          round
          multiline
          className="flex-1"
          label={t('concierge.message')}
          placeholder={usable ? t('concierge.placeholder') : closedBecause}
          value={text}
          editable={usable}
          maxLength={MAX_QUESTION_LENGTH}
          onChangeText={edit}
          style={{ maxHeight: TALLEST, height: text ? height : undefined }}
          {...(WEB && {
            rows: 1,
            autoFocus: desktop,
            onKeyPress: desktop ? sendOnEnter : undefined,
            onContentSizeChange: ({ nativeEvent }) => setHeight(nativeEvent.contentSize.height),
          })}
        />
        <IconButton
          kind="primary"
          icon="arrow-up"
          label={t('concierge.send')}
          disabled={!usable || !text.trim() || !!waiting}
          onPress={() => send()}
        />
      </View>
      <View className="flex-row gap-3 px-3">
        <Text variant="caption" tone={resets ? 'warning' : 'muted'} className="flex-1">
          {[label || ' ', resets].filter(Boolean).join(' · ')}
        </Text>
        {text.length > MAX_QUESTION_LENGTH * 0.9 && (
          <Text variant="caption" tone="muted">{`${text.length}/${MAX_QUESTION_LENGTH}`}</Text>
        )}
      </View>
    </View>
  );
}
