import { Children, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeProps } from 'react-native';
import { colors, lettering, MOST_TEXT_SCALE, type ColorRole, type TypeStep, type Weight } from '@/theme';

interface Props extends NativeProps {
  variant?: TypeStep;
  tone?: ColorRole;
  weight?: Weight;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

// Large type grows less than small type, as it does in the phones' own apps.
const MOST_SCALE: Partial<Record<TypeStep, number>> = { display: 1.25, hero: 1.3, title: 1.5, heading: 1.7 };

export function Text({ variant = 'body', tone = 'ink', weight, level, style, ...rest }: Props): ReactElement {
  const words = Children.toArray(rest.children).filter((child) => typeof child === 'string');
  const most = rest.maxFontSizeMultiplier ?? MOST_SCALE[variant] ?? MOST_TEXT_SCALE;
  return (
    <NativeText
      maxFontSizeMultiplier={most}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[lettering(words.join(''), variant, weight, most), { color: colors[tone] }, style]}
    />
  );
}
