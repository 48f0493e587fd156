import { clsx } from 'clsx';
import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui';

/** One titled part of the page. */
export function Part({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="gap-3">
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A card with a hairline between its rows. */
export function Ruled({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="rounded-card bg-card px-4">
      {Children.toArray(children).map((row, index) => (
        <View
          key={index}
          className={clsx(
            'min-h-12 flex-row flex-wrap items-center gap-x-3 py-2.5',
            index > 0 && 'border-t border-line',
          )}
        >
          {row}
        </View>
      ))}
    </View>
  );
}
