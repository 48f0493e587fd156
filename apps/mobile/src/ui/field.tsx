import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors, lettering, MOST_TEXT_SCALE } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props extends TextInputProps {
  label: string;
  /** A round search or chat box, whose label only screen readers get. */
  round?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  error?: string;
  /** Marks the field when its message is shown elsewhere. */
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Text role="alert" variant="note" tone="danger">
      {message}
    </Text>
  );
}

export function Field({
  label,
  round,
  icon,
  trailing,
  error,
  invalid = !!error,
  className,
  style,
  ...input
}: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  // A line height on a one-line input pushes its text off centre on iOS.
  const { lineHeight, ...font } = lettering(input.value || input.placeholder || '', 'body');
  return (
    <View className={clsx('gap-1.5', className)}>
      {!round && (
        <Text variant="note" tone="muted" aria-hidden>
          {label}
        </Text>
      )}
      <View
        className={clsx(
          'flex-row items-center gap-2 border bg-recess pl-3.5',
          round ? 'min-h-11 rounded-[22px]' : 'min-h-12 rounded-control',
          invalid ? 'border-danger' : focused ? 'border-link' : 'border-recess',
          !trailing && 'pr-3.5',
          input.editable === false && 'opacity-60',
        )}
      >
        {icon && <Icon name={icon} size={18} tone="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          aria-disabled={input.editable === false}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MOST_TEXT_SCALE}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          className="min-h-[42px] min-w-0 flex-1 py-2 text-ink"
          style={[font, input.multiline && { lineHeight }, style]}
        />
        {trailing}
      </View>
      {!!error && <FieldError message={error} />}
    </View>
  );
}
