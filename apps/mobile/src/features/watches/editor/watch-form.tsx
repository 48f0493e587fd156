import { filtersSchema, type ListingFilters } from '@haabaan/core/filters';
import { MAX_WATCH_NAME_LENGTH, MAX_WATCHES, watchDraftSchema, type Watch } from '@haabaan/core/watches';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { DealToggle, FilterFields } from '@/features/filters';
import { useT } from '@/i18n';
import { useOnline } from '@/lib';
import { Button, Field, FieldError, Row, RowGroup, Screen, Text, Toggle } from '@/ui';
import { editorPath, NEW_WATCH_PATH, WATCHES_PATH } from '../paths';
import { useLeaveGuard } from './leave-guard';
import { useWatchActions } from './use-watch-actions';

/** The filters are one value, because the filter panel's fields change several at once. */
interface Values {
  name: string;
  notify: boolean;
  filters: ListingFilters;
}

const resolver = zodResolver(
  z.preprocess<unknown, typeof watchDraftSchema, Values>(
    ({ filters, ...rest }) => ({ ...filters, ...rest }),
    watchDraftSchema,
  ),
);

interface Props {
  start: Values;
  /** Left out for a new watch. */
  watch?: Watch;
  /** The member has no room for another. */
  full?: boolean;
}

export function WatchForm({ start, watch, full }: Props): ReactElement {
  const t = useT();
  const online = useOnline();
  // A stored watch may be newer than the list's copy was. What the member has changed stays.
  const { control, handleSubmit, formState, getValues, reset } = useForm({
    values: start,
    resetOptions: { keepDirtyValues: true, keepDirty: true },
    resolver,
    mode: 'all',
  });
  const { field: name, fieldState } = useController({ control, name: 'name' });
  const { field: notify } = useController({ control, name: 'notify' });
  const { field: filters } = useController({ control, name: 'filters' });
  const { isDirty, isValid } = formState;
  const release = useLeaveGuard({
    unsaved: isDirty,
    path: watch ? editorPath(watch.id) : NEW_WATCH_PATH,
    read: () => getValues(),
    restore: (values) => reset(values, { keepDefaultValues: true, keepDirtyValues: false, keepDirty: false }),
  });
  const actions = useWatchActions(watch, release);
  const fields = { filters: filters.value, onChange: filters.onChange };
  const busy = actions.saving || actions.removing;

  // The field at fault may be off the screen, so the footer says why Save is dimmed.
  let obstacle: string | undefined;
  if (!online) obstacle = t('watches.offline');
  else if (full && !busy) obstacle = t('watches.full', { max: MAX_WATCHES });
  else if (!name.value.trim()) obstacle = t('watches.needsName');
  else if (!filters.value.deal) obstacle = t('watches.needsDeal');
  else if (!filtersSchema.safeParse(filters.value).success) obstacle = t('watches.needsPrice');

  const footer = (
    <View className="gap-2">
      {obstacle ? (
        <Text variant="note" tone="muted">
          {obstacle}
        </Text>
      ) : (
        actions.failure && <FieldError message={actions.failure} />
      )}
      <View className="flex-row gap-3">
        {watch && (
          <Button
            kind="secondary"
            icon="trash-outline"
            label={t('common.delete')}
            busy={actions.removing}
            disabled={!online || busy}
            onPress={actions.remove}
          />
        )}
        <Button
          className="flex-1"
          label={t('common.save')}
          busy={actions.saving}
          disabled={!isValid || !!obstacle || busy}
          onPress={handleSubmit(actions.save)}
        />
      </View>
    </View>
  );

  return (
    <Screen scroll title={t(watch ? 'watches.editTitle' : 'watches.new')} back={WATCHES_PATH} footer={footer}>
      <Field
        label={t('watches.name')}
        placeholder={t('watches.namePlaceholder')}
        maxLength={MAX_WATCH_NAME_LENGTH}
        returnKeyType="done"
        value={name.value}
        onChangeText={name.onChange}
        onBlur={name.onBlur}
        error={fieldState.invalid ? t('watches.nameMissing', { max: MAX_WATCH_NAME_LENGTH }) : undefined}
      />
      <DealToggle {...fields} />
      <FilterFields {...fields} />
      <RowGroup>
        <Row
          label={t('watches.notify')}
          detail={t('watches.notifyHint')}
          trailing={<Toggle label={t('watches.notify')} value={notify.value} onChange={notify.onChange} />}
        />
      </RowGroup>
    </Screen>
  );
}
