import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '@/i18n';
import { useTabsClearance } from '@/lib';
import { Button, Text } from '@/ui';

export const FEWEST_COMPARED = 2;
export const MOST_COMPARED = 3;

export function SelectionTray({ ids }: { ids: string[] }): ReactElement {
  const t = useT();
  return (
    <View
      className="mx-4 mt-2 flex-row items-center gap-3 rounded-card border border-line bg-card p-2 pl-4"
      style={{ marginBottom: useTabsClearance() }}
    >
      <Text variant="label" aria-live="polite" maxFontSizeMultiplier={1.4} className="flex-1">
        {ids.length < FEWEST_COMPARED ? t('saved.choose') : t('saved.chosen', { count: ids.length })}
      </Text>
      <Button
        small
        label={t('compare.title')}
        disabled={ids.length < FEWEST_COMPARED}
        href={`/compare?ids=${ids.join(',')}`}
      />
    </View>
  );
}
