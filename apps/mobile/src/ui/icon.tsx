import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { colors, type ColorRole } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFont = Ionicons.font;

/** Decoration only: whatever holds an icon carries the label. */
export function Icon({
  name,
  size = 20,
  tone = 'ink',
}: {
  name: IconName;
  size?: number;
  tone?: ColorRole;
}): ReactElement {
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
}
