import type { ElementType, PropsWithChildren, ReactElement, ReactNode } from 'react';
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

/** A bottom sheet on a phone. A centred dialog at desktop width, or if the website could not fetch the sheet. */
export function Sheet(props: Props): ReactElement | null {
  const desktop = useDesktop();
  const parts = useGestureParts(props.open && !desktop);
  if (desktop || parts === null) {
    return props.open ? (
      <Dialog title={props.title} width={560} onClose={props.onClose}>
        <Panel {...props} Scroller={ScrollView} />
      </Dialog>
    ) : null;
  }
  return parts ? (
    <parts.BottomSheet open={props.open} onClose={props.onClose}>
      {(Scroller) => <Panel {...props} Scroller={Scroller} />}
    </parts.BottomSheet>
  ) : null;
}
