import { Children, Fragment, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '@/theme';
import { Icon, type IconName } from './icon';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

/** Rows on one card, under a label. */
export function RowGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  return (
    <View className="gap-2">
      {!!title && (
        <Text variant="note" weight="semibold" tone="muted" level={2} className="px-1">
          {title}
        </Text>
      )}
      <View className="overflow-hidden rounded-card bg-card">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && <View className="ml-4 h-px bg-line" />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

interface Props extends TapProps {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: ColorRole;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
}

export function Row({ label, detail, icon, tone, trailing, ...tap }: Props): ReactElement {
  const pressable = !!(tap.onPress ?? tap.href);
  const content = (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-1.5">
      {icon && <Icon name={icon} tone={tone ?? 'muted'} />}
      <View className="flex-1 py-1">
        <Text tone={tone}>{label}</Text>
        {!!detail && (
          <Text variant="note" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing === undefined ? pressable && <Icon name="chevron-forward" size={18} tone="muted" /> : trailing}
    </View>
  );
  return pressable ? (
    <Tap still className="web:hover:bg-recess" {...tap}>
      {content}
    </Tap>
  ) : (
    content
  );
}
