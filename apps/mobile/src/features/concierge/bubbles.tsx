import type { ThreadMessage } from '@haabaan/core/concierge';
import type { ListingCard } from '@haabaan/core/listing';
import { clsx } from 'clsx';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MiniCard } from '@/features/listings';
import { useT } from '@/i18n';
import { useReducedMotion } from '@/lib';
import { Text } from '@/ui';

const BEAT_MS = 300;

export function Bubble({
  role,
  text,
  cited = [],
}: Pick<ThreadMessage, 'role' | 'text'> & { cited?: ListingCard[] }): ReactElement {
  return (
    <View testID={`${role}-message`} className="gap-2">
      <View
        className={clsx(
          'rounded-card px-3.5 py-2.5',
          role === 'user'
            ? 'max-w-[80%] self-end rounded-br-md bg-action'
            : 'max-w-[88%] self-start rounded-bl-md bg-card',
        )}
      >
        <Text selectable variant="callout">
          {text}
        </Text>
      </View>
      {cited.map((listing) => (
        <View key={listing.id} className="w-full max-w-md">
          <MiniCard listing={listing} />
        </View>
      ))}
    </View>
  );
}

export function TypingDots(): ReactElement {
  const t = useT();
  const still = useReducedMotion();
  const [lit, setLit] = useState(0);
  useEffect(() => {
    if (still) return;
    const timer = setInterval(() => setLit((dot) => (dot + 1) % 3), BEAT_MS);
    return () => clearInterval(timer);
  }, [still]);
  return (
    <View
      accessible
      role="status"
      aria-label={t('concierge.typing')}
      className="flex-row gap-1.5 self-start rounded-card rounded-bl-md bg-card p-4"
    >
      {[0, 1, 2].map((dot) => (
        <View
          key={dot}
          className="h-2 w-2 rounded-full bg-muted"
          style={{ opacity: still || dot === lit ? 1 : 0.35 }}
        />
      ))}
    </View>
  );
}
