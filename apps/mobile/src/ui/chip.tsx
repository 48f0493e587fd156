import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

interface Props extends TapProps {
  label: string;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** A 36-high pill in a 44-high target, so wrapped rows need no vertical gap. Give it `role` checkbox or radio for a choice. */
export function Chip({ label, selected = false, icon, trailingIcon, className, ...rest }: Props): ReactElement {
  const tone = selected ? 'link' : 'ink';
  const isChoice = rest.role === 'checkbox' || rest.role === 'radio';
  return (
    <Tap
      {...rest}
      aria-checked={isChoice ? selected : undefined}
      className={clsx('min-h-11 max-w-full justify-center rounded-full py-1', className)}
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-[26px] border px-3.5',
          selected ? 'border-accent bg-tint' : 'border-recess bg-recess',
        )}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={2} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} tone={selected ? 'link' : 'muted'} />}
      </View>
    </Tap>
  );
}

interface SegmentedProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One of a few choices, side by side. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row self-start">
      <View className="absolute inset-x-0 inset-y-1 rounded-full bg-recess" />
      {options.map((option) => (
        <Tap
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className="min-h-11 rounded-full py-1"
        >
          <View className={clsx('min-h-9 justify-center rounded-full px-4', option.value === value && 'bg-action')}>
            <Text variant="label" weight="semibold" tone={option.value === value ? 'ink' : 'muted'}>
              {option.label}
            </Text>
          </View>
        </Tap>
      ))}
    </View>
  );
}
