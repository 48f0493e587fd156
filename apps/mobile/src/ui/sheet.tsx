import { useEffect, useRef, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView as SheetScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useT } from '@/i18n';
import { useDesktop } from '@/lib';
import { colors, metrics, radii, VEIL_OPACITY } from '@/theme';
import { IconButton } from './button';
import { Dialog } from './dialog';
import { Text } from './text';

interface Props extends PropsWithChildren {
  open: boolean;
  /** Called when the person dismisses it, and not when `open` turns false. */
  onClose: () => void;
  title: string;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
}

function Panel({ title, onClose, footer, children }: Props): ReactElement {
  const t = useT();
  const desktop = useDesktop();
  const Scroller = desktop ? ScrollView : SheetScrollView;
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

function BottomSheet(props: Props): ReactElement {
  const { open } = props;
  // The library's drag handler keeps the callbacks of its first render.
  const latest = useRef(props);
  useEffect(() => void (latest.current = props));
  const sheet = useRef<ActionSheetRef>(null);
  const { height } = useWindowDimensions();
  const calm = useReducedMotion();
  useEffect(() => {
    if (open) sheet.current?.show();
    else if (sheet.current?.isOpen()) sheet.current.hide();
  }, [open]);
  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled
      animated={!calm}
      defaultOverlayOpacity={VEIL_OPACITY}
      onBeforeClose={() => latest.current.open && latest.current.onClose()}
      backdropProps={{ tabIndex: -1, accessible: false }}
      indicatorStyle={{ width: 36, height: 4, marginTop: 8, backgroundColor: colors.outline }}
      containerStyle={{
        backgroundColor: colors.card,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
      }}
    >
      <View className="shrink" style={{ maxHeight: height * 0.88 }}>
        <Panel {...props} />
      </View>
    </ActionSheet>
  );
}

/** A bottom sheet on a phone, and a centred dialog at desktop width. */
export function Sheet(props: Props): ReactElement | null {
  if (!useDesktop()) return <BottomSheet {...props} />;
  return props.open ? (
    <Dialog title={props.title} width={560} onClose={props.onClose}>
      <Panel {...props} />
    </Dialog>
  ) : null;
}
