import {
  useEffect,
  useEffectEvent,
  useState,
  type ElementType,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useT } from '@/i18n';
import { useDesktop } from '@/lib';
import { metrics } from '@/theme';
import { IconButton } from './button';
import { Dialog } from './dialog';
import { useGestureParts } from './gestures';
import { Text } from './text';

interface Props extends PropsWithChildren {
  open: boolean;
  /** Called when the person dismisses it, and not when `open` turns false. */
  onClose: () => void;
  title: string;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
}

function Panel({ title, onClose, footer, children, Scroller }: Props & { Scroller: ElementType }): ReactElement {
  const t = useT();
  const desktop = useDesktop();
  const margin = desktop ? 24 : metrics.margin;
  // The library's modal takes no label, so on the website it is named from inside.
  const nameDialog = (node: View | null): void => {
    if (Platform.OS === 'web') (node as HTMLElement | null)?.closest('[aria-modal]')?.setAttribute('aria-label', title);
  };
  return (
    <>
      <View
        ref={nameDialog}
        className="flex-row items-center"
        style={{ paddingLeft: margin, paddingRight: margin - 10, paddingTop: desktop ? 14 : 0 }}
      >
        <Text variant="heading" level={2} className="flex-1">
          {title}
        </Text>
        <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
      </View>
      <Scroller
        keyboardShouldPersistTaps="handled"
        style={{ flexGrow: 0, flexShrink: 1 }}
        contentContainerStyle={{ padding: margin, paddingTop: 8 }}
      >
        {children}
      </Scroller>
      {footer && (
        <View className="border-t border-line py-3" style={{ paddingHorizontal: margin }}>
          {footer}
        </View>
      )}
    </>
  );
}

/** The browser's Back leaves the screen, and must not leave its sheet over the next one. */
function useCloseOnBack({ open, onClose }: Props): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!open || Platform.OS !== 'web') return;
    const leave = (): void => close();
    addEventListener('popstate', leave);
    return () => removeEventListener('popstate', leave);
  }, [open]);
}

/** A bottom sheet on a phone, and a centred dialog at desktop width. */
export function Sheet(props: Props): ReactElement | null {
  const { open, title, onClose } = props;
  const desktop = useDesktop();
  const parts = useGestureParts(open && !desktop);
  useCloseOnBack(props);

  // On a poor signal the sliding sheet's script may not have come. A plain one opens at once, and stays until closed.
  const [plain, setPlain] = useState(false);
  if (plain !== (open && (plain || !parts))) setPlain(!plain);

  if (desktop || plain || !parts) {
    return open ? (
      <Dialog title={title} width={600} docked={!desktop} onClose={onClose}>
        <Panel {...props} Scroller={ScrollView} />
      </Dialog>
    ) : null;
  }
  return (
    <parts.BottomSheet open={open} onClose={onClose}>
      {(Scroller) => <Panel {...props} Scroller={Scroller} />}
    </parts.BottomSheet>
  );
}
