import { Children, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeProps } from 'react-native';
import { colors, lettering, type ColorRole, type TypeStep, type Weight } from '@/theme';

interface Props extends NativeProps {
  variant?: TypeStep;
  tone?: ColorRole;
  weight?: Weight;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', tone = 'ink', weight, level, style, ...rest }: Props): ReactElement {
  const words = Children.toArray(rest.children).filter((child) => typeof child === 'string');
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[lettering(words.join(''), variant, weight), { color: colors[tone] }, style]}
    />
  );
}
