import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { useReducedMotion } from '@/lib';
import { colors, radii, VEIL_OPACITY } from '@/theme';

interface Props {
  open: boolean;
  onClose: () => void;
  /** Is given the scroll view that hands a drag over to the sheet. */
  children: (Scroller: typeof ScrollView) => ReactNode;
}

export function BottomSheet(props: Props): ReactElement {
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
        {props.children(ScrollView)}
      </View>
    </ActionSheet>
  );
}
