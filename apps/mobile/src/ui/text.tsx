import { Children, isValidElement, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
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

function wordsIn(children: ReactNode): string {
  return Children.toArray(children)
    .map((child) => (isValidElement<PropsWithChildren>(child) ? wordsIn(child.props.children) : child))
    .join('');
}

export function Text({ variant = 'body', tone = 'ink', weight, level, style, ...rest }: Props): ReactElement {
  const most = rest.maxFontSizeMultiplier ?? MOST_SCALE[variant] ?? MOST_TEXT_SCALE;
  return (
    <NativeText
      maxFontSizeMultiplier={most}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[lettering(wordsIn(rest.children), variant, weight, most), { color: colors[tone] }, style]}
    />
  );
}
