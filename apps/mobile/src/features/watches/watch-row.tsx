import type { Watch } from '@haabaan/core/watches';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { matchesPath } from '@/features/alerts';
import { useLanguage, useT } from '@/i18n';
import { useOnline } from '@/lib';
import { Button, Icon, showToast, Tap, Text, Toggle } from '@/ui';
import { editorPath } from './paths';
import { updateWatch } from './queries';
import { summaryOf } from './summary';

export function WatchRow({ watch }: { watch: Watch }): ReactElement {
  const t = useT();
  const language = useLanguage();
  const online = useOnline();
  const { id, name, unseenCount } = watch;
  const turn = useMutation({
    mutationFn: (active: boolean) => updateWatch(id, { active }),
    scope: { id: `watch ${id}` },
    onError: () => showToast(t('watches.notSaved')),
  });
  const active = turn.isPending ? turn.variables : watch.active;

  return (
    <View testID="watch-row" className="rounded-card bg-card">
      <Tap still href={matchesPath(id)} className="gap-1 rounded-t-card p-4 web:hover:bg-recess">
        <View className="min-h-7 flex-row items-center gap-2">
          <Text weight="semibold" tone={active ? 'ink' : 'muted'} numberOfLines={2} className="min-w-0 flex-1">
            {name}
          </Text>
          {unseenCount > 0 && (
            <View className="rounded-full bg-action px-2.5 py-1">
              <Text variant="caption" weight="semibold">
                {t('watches.unseen', { count: unseenCount })}
              </Text>
            </View>
          )}
          <Icon name="chevron-forward" size={18} tone="muted" />
        </View>
        <Text variant="note" tone="muted" numberOfLines={3}>
          {summaryOf(watch, language)}
        </Text>
      </Tap>
      <View className="flex-row items-center gap-3 border-t border-line py-1 pl-4 pr-1">
        <Toggle label={t('watches.switchNamed', { name })} value={active} disabled={!online} onChange={turn.mutate} />
        <Text variant="note" tone="muted" className="flex-1">
          {t(active ? (watch.notify ? 'watches.on' : 'watches.silent') : 'watches.off')}
        </Text>
        <Button
          small
          kind="quiet"
          label={t('watches.edit')}
          aria-label={t('watches.editNamed', { name })}
          href={editorPath(id)}
          disabled={!online}
        />
      </View>
    </View>
  );
}
