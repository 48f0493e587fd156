import type { ThreadMessage, TranscriptPage } from '@haabaan/core/concierge';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { MiniCard } from '@/features/listings';
import { useQuota } from '@/features/quota';
import { useT } from '@/i18n';
import { useOnline } from '@/lib';
import { Chip, Text } from '@/ui';
import { Bubble, TypingDots } from './bubbles';
import type { Sending } from './sending';

const OPENERS = ['tryVillas', 'tryCondos', 'tryPrices'] as const;
const LISTING_OPENERS = ['tryDetails', 'tryWorth', 'trySimilar'] as const;

function Openers({ aboutListing, onAsk }: { aboutListing: boolean; onAsk: (text: string) => void }): ReactElement {
  const t = useT();
  const online = useOnline();
  const { resets } = useQuota('chat');
  return (
    <View className="items-start">
      <Text variant="heading" level={2}>
        {t(aboutListing ? 'concierge.aboutListing' : 'concierge.intro')}
      </Text>
      <Text variant="callout" tone="muted" className="pb-3 pt-1">
        {t('concierge.introHint')}
      </Text>
      {(aboutListing ? LISTING_OPENERS : OPENERS).map((name) => (
        <Chip
          key={name}
          label={t(`concierge.${name}`)}
          disabled={!online || !!resets}
          onPress={() => onAsk(t(`concierge.${name}`))}
        />
      ))}
    </View>
  );
}

interface Props {
  pages: TranscriptPage[];
  messages: ThreadMessage[];
  sending: Sending;
  /** Above the first message. */
  earlier: ReactNode;
}

export function Transcript({ pages, messages, sending, earlier }: Props): ReactElement {
  const t = useT();
  const scroller = useRef<ScrollView>(null);
  const latestTop = useRef(0);
  const restedAt = useRef<string>(undefined);
  const listings = new Map(
    [...pages].reverse().flatMap((page) => page.listings.map((listing) => [listing.id, listing] as const)),
  );
  const context = listings.get(pages[0]?.thread.contextListingId ?? '');
  const cut = sending.waiting ? messages.length : Math.max(0, messages.length - 2);
  const bubble = ({ id, role, text, citedListingIds }: ThreadMessage): ReactElement => (
    <Bubble key={id} role={role} text={text} cited={citedListingIds.flatMap((each) => listings.get(each) ?? [])} />
  );
  // A reply with five cards is taller than a phone, so the view rests at its question and not at its end.
  const showLatest = (): void =>
    scroller.current?.scrollTo({ y: cut === 0 ? 0 : latestTop.current - 8, animated: false });
  const latest = sending.waiting ? 'waiting' : messages.at(-1)?.id;

  return (
    <ScrollView
      ref={scroller}
      role="log"
      aria-label={t('concierge.messages')}
      focusable
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      onLayout={showLatest}
    >
      <View className="gap-3 px-4 pb-4 pt-2">
        {context && (
          <View className="w-full max-w-md">
            <MiniCard listing={context} />
          </View>
        )}
        {earlier}
        {messages.length === 0 && !sending.waiting && <Openers aboutListing={!!context} onAsk={sending.send} />}
        {messages.slice(0, cut).map(bubble)}
        <View
          // Mounted anew for each exchange, which makes it report where it is.
          key={latest}
          className="gap-3"
          onLayout={({ nativeEvent }) => {
            latestTop.current = nativeEvent.layout.y;
            // Earlier messages that load above also move it, and must leave the view where it is.
            if (pages.length === 1 || sending.waiting || restedAt.current !== latest) showLatest();
            restedAt.current = latest;
          }}
        >
          {messages.slice(cut).map(bubble)}
          {!!sending.waiting && <Bubble role="user" text={sending.waiting} />}
          {sending.typing && <TypingDots />}
        </View>
      </View>
    </ScrollView>
  );
}
