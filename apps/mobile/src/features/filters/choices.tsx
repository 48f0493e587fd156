import type { ListingFilters } from '@haabaan/core/filters';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '@/i18n';
import { Button, Chip, Text } from '@/ui';

export interface FieldsProps {
  filters: ListingFilters;
  onChange: (filters: ListingFilters) => void;
}

export function Group({
  title,
  single,
  children,
}: PropsWithChildren<{ title: string; single?: boolean }>): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="callout" weight="semibold">
        {title}
      </Text>
      <View role={single ? 'radiogroup' : 'group'} aria-label={title} className="flex-row flex-wrap gap-x-2">
        {children}
      </View>
    </View>
  );
}

interface Props<Value> {
  title: string;
  options: readonly Value[];
  name: (value: Value) => string;
  chosen: readonly Value[];
  onChange: (chosen: Value[]) => void;
  /** Offered only after "Show all". */
  rare?: readonly Value[];
}

const SHOWN_AT_FIRST = 10;

/** Any number of choices. A long list starts short, but never hides what is chosen. */
export function Choices<Value extends string>({
  title,
  options,
  name,
  chosen,
  onChange,
  rare = [],
}: Props<Value>): ReactElement {
  const t = useT();
  const [expanded, setExpanded] = useState(false);
  const all = [...new Set([...options, ...rare, ...chosen])];
  const shown = all.filter(
    (value, index) => expanded || (index < SHOWN_AT_FIRST && options.includes(value)) || chosen.includes(value),
  );
  return (
    <Group title={title}>
      {shown.map((value) => (
        <Chip
          key={value}
          role="checkbox"
          label={name(value)}
          selected={chosen.includes(value)}
          onPress={() =>
            onChange(chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value])
          }
        />
      ))}
      {shown.length < all.length && (
        <Button
          small
          kind="quiet"
          label={t('filters.showAll', { count: all.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </Group>
  );
}
