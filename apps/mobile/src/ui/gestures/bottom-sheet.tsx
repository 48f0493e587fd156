import { useEffect, useReducer, useRef, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { useReducedMotion } from '@/lib';
import { colors, radii, VEIL_OPACITY } from '@/theme';
import { useOwnTouches, type Drag } from './own-touches';

interface Props {
  open: boolean;
  onClose: () => void;
  /** Is given the scroll view that hands a drag over to the sheet. */
  children: (Scroller: typeof ScrollView) => ReactNode;
}

const pullsDown = ({ y, scrolled }: Drag): boolean => y > 0 && !scrolled;

export function BottomSheet(props: Props): ReactElement {
  const { open } = props;
  // The library's drag handler keeps the callbacks of its first render.
  const latest = useRef(props);
  useEffect(() => void (latest.current = props));
  const sheet = useRef<ActionSheetRef>(null);
  const { height } = useWindowDimensions();
  const calm = useReducedMotion();
  const pullDown = useOwnTouches(pullsDown);
  // The library ignores a request to open while it is closing, so the end of each closing asks again.
  const [closings, countClosing] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    if (open) sheet.current?.show();
    else if (sheet.current?.isOpen()) sheet.current.hide();
  }, [open, closings]);
  return (
    <ActionSheet
      ref={sheet}
      testIDs={{ sheet: 'sliding-sheet' }}
      gestureEnabled
      drawUnderStatusBar={false}
      animated={!calm}
      defaultOverlayOpacity={VEIL_OPACITY}
      onBeforeClose={() => latest.current.open && latest.current.onClose()}
      onClose={countClosing}
      backdropProps={{ tabIndex: -1, accessible: false }}
      indicatorStyle={{ width: 36, height: 4, marginTop: 8, backgroundColor: colors.outline }}
      containerStyle={{
        backgroundColor: colors.card,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
      }}
    >
      <View ref={pullDown} className="shrink" style={{ maxHeight: height * 0.88 }}>
        {props.children(ScrollView)}
      </View>
    </ActionSheet>
  );
}
