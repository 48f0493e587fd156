import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Animated, Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { useReducedMotion } from '@/lib';

export interface PressAreaProps extends Omit<PressableProps, 'style' | 'children'> {
  /** For large surfaces, which dim when pressed but neither shrink nor brighten. */
  still?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

// Animated goes around this, so that NativeWind meets only plain styles.
const Plain = (props: PressableProps & { ref?: Ref<View> }): ReactElement => <Pressable {...props} />;
const Springing = Animated.createAnimatedComponent(Plain);

/** Short, and damped so that it never bounces. */
const SPRING = { stiffness: 900, damping: 60, mass: 1, useNativeDriver: true, isInteraction: false };

/** Dims under a finger, and shrinks on a spring. */
export function PressArea({ still, style, ...rest }: PressAreaProps): ReactElement {
  const [pressed, setPressed] = useState(false);
  const [scale] = useState(() => new Animated.Value(1));
  const calm = useReducedMotion() || still;
  const follow = (down: boolean): void => {
    setPressed(down);
    if (!calm) Animated.spring(scale, { ...SPRING, toValue: down ? 0.96 : 1 }).start();
  };
  const props = { ...rest, onPressIn: () => follow(true), onPressOut: () => follow(false) };
  const dimmed = [pressed && { opacity: 0.8 }, style];
  return still ? (
    <Plain {...props} style={dimmed} />
  ) : (
    <Springing {...props} style={[dimmed, { transform: [{ scale }] }]} />
  );
}
