import { MAX_QUERY_LENGTH, quotaSchema } from '@haabaan/core/ai-search';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { searchByText } from '@/api/ai-search';
import { CallFailure } from '@/api/client';
import { openGate, useMemberId } from '@/auth';
import type { FieldsProps } from '@/features/filters';
import { useQuota } from '@/features/quota';
import { useLanguage, useT } from '@/i18n';
import { useOnline } from '@/lib';
import { colors } from '@/theme';
import { Button, Field, IconButton, RetryRow, Text } from '@/ui';
import { forgetLastSearch, foundNoFilters, useLastSearch } from './last-search';

export function AiSearchBox({ filters, onChange }: FieldsProps): ReactElement {
  const t = useT();
  const language = useLanguage();
  const online = useOnline();
  const memberId = useMemberId();
  const { resets, record } = useQuota('search');
  const [text, setText] = useState('');
  useEffect(() => forgetLastSearch, [memberId]);

  const search = useMutation({
    mutationFn: searchByText,
    onSuccess(answer, asked) {
      record(answer.quota);
      useLastSearch.setState({ last: { ...answer, text: asked.text } });
      // A text that says neither rent nor buy leaves the toggle as it is.
      if (!foundNoFilters(answer.filters)) onChange({ ...answer.filters, deal: answer.filters.deal ?? filters.deal });
    },
    onError(error) {
      const quota = error instanceof CallFailure && quotaSchema.safeParse(error.body.quota).data;
      if (quota) record(quota);
    },
  });
  const usable = online && !resets;
  const submit = (): void => {
    if (usable && text.trim() && !search.isPending) search.mutate({ text: text.trim(), language });
  };
  const edit = (next: string): void => {
    setText(next);
    if (search.isError) search.reset();
  };
  const answered = useLastSearch(({ last }) => last?.text === text.trim());

  let trailing;
  if (search.isPending) {
    trailing = <ActivityIndicator aria-label={t('aiSearch.working')} color={colors.muted} style={{ width: 44 }} />;
  } else if (usable && answered) {
    trailing = (
      <IconButton
        icon="close-circle"
        tone="muted"
        label={t('aiSearch.clear')}
        className="-my-px"
        onPress={() => edit('')}
      />
    );
  } else if (usable && text.trim()) {
    trailing = (
      <IconButton
        icon="arrow-forward-circle"
        tone="link"
        label={t('aiSearch.submit')}
        className="-my-px"
        onPress={submit}
      />
    );
  }
  const closedBecause = online ? t('aiSearch.usedUp') : t('aiSearch.offline');

  return (
    <View className="gap-1.5">
      <Field
        round
        icon="sparkles-outline"
        label={t('aiSearch.label')}
        placeholder={usable ? t('aiSearch.example') : closedBecause}
        value={usable ? text : ''}
        editable={usable}
        maxLength={MAX_QUERY_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={edit}
        onSubmitEditing={submit}
        trailing={trailing}
      />
      {!!resets && (
        <View className="items-start">
          <Text role="status" variant="note" tone="muted" className="px-3">
            {t('aiSearch.usedUpHint', { resets })}
          </Text>
          {!memberId && (
            <Button small kind="quiet" label={t('aiSearch.signIn')} disabled={!online} onPress={() => openGate()} />
          )}
        </View>
      )}
      {search.isError && search.error instanceof CallFailure && search.error.code !== 'quota' && usable && (
        <RetryRow message={t('aiSearch.failed')} onRetry={submit} />
      )}
    </View>
  );
}
