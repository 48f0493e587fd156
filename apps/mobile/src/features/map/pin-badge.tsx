import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '@/ui';
import type { MapPin } from './surface';

export function PinBadge({ pin: { kind, text, selected } }: { pin: MapPin }): ReactElement {
  if (kind === 'vicinity') return <View className="h-28 w-28 rounded-full border border-accent bg-accent/20" />;
  if (kind === 'home') {
    return (
      <View className="h-11 w-11 items-center justify-center rounded-full bg-accent/30">
        <View className="h-8 w-8 items-center justify-center rounded-full border-2 border-ink bg-action">
          <Icon name="home" size={14} />
        </View>
      </View>
    );
  }
  const counted = kind === 'count';
  const light = counted === !!selected;
  return (
    <View className="h-11 min-w-11 items-center justify-center">
      <View className={clsx('rounded-full', counted && 'bg-accent/30 p-1')}>
        <View
          className={clsx(
            'items-center justify-center rounded-full',
            counted ? 'h-8 min-w-8 px-1.5' : 'h-7 border border-page px-2.5',
            light ? 'bg-ink' : 'bg-action',
          )}
        >
          <Text
            variant="note"
            weight="bold"
            tone={light ? 'page' : 'ink'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {text}
          </Text>
        </View>
      </View>
    </View>
  );
}
