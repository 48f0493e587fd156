import type { Figures } from '@haabaan/core/pulse';
import type { Deal } from '@haabaan/core/vocabulary';
import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '@/i18n';
import type { TypeStep } from '@/theme';
import { Icon, Text } from '@/ui';
import { signedPercent, usePhrases } from './phrases';

// Dearer is the direction that a renter or buyer has to watch.
const DIRECTIONS = {
  up: ['arrow-up', 'warning'],
  down: ['arrow-down', 'success'],
  level: ['arrow-forward', 'muted'],
} as const;

/** A change as an arrow, a sign and a colour. */
export function Change({ percent, variant = 'label' }: { percent: number; variant?: TypeStep }): ReactElement {
  const t = useT();
  const direction = percent > 0 ? 'up' : percent < 0 ? 'down' : 'level';
  const [icon, tone] = DIRECTIONS[direction];
  const spoken = t(`pulse.${direction}`, { amount: `${Math.abs(percent).toFixed(1)}%` });
  return (
    <View accessible role="img" aria-label={spoken} className="flex-row items-center gap-0.5">
      <Icon name={icon} size={14} tone={tone} />
      <Text variant={variant} weight="semibold" tone={tone}>
        {signedPercent(percent)}
      </Text>
    </View>
  );
}

export function Panel({
  title,
  className,
  children,
}: PropsWithChildren<{ title?: string; className?: string }>): ReactElement {
  return (
    <View className={clsx('gap-3 rounded-card bg-card p-4', className)}>
      {!!title && (
        <Text variant="heading" level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

/** Says in plain words when the median moved because the homes on offer changed. */
export function MixNote({ figures, deal }: { figures: Figures; deal: Deal }): ReactElement | null {
  const text = usePhrases().mix(figures, deal);
  if (!text) return null;
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon name="shuffle" size={16} tone="link" />
      </View>
      <Text variant="note" tone="muted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
