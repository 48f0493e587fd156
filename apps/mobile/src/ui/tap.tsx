import { router } from 'expo-router';
import { useState, type KeyboardEvent, type MouseEvent, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '@/lib';

export interface TapProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  /** A path in the app. On the website this makes a real link, which can open in a new tab. */
  href?: string;
  /** For large surfaces, which dim when pressed but neither shrink nor brighten. */
  still?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const WEB = Platform.OS === 'web';

/** Anything that can be pressed. */
export function Tap({ href, onPress, still, style, role = href ? 'link' : 'button', ...rest }: TapProps): ReactElement {
  const [pressed, setPressed] = useState(false);
  const calm = useReducedMotion() || still;

  const press = (event?: GestureResponderEvent): void => {
    if (href && WEB) {
      const click = event as unknown as MouseEvent;
      if (click.metaKey || click.ctrlKey || click.shiftKey) return;
      click.preventDefault();
    }
    if (onPress) onPress();
    else if (href) router.navigate(href);
  };
  // React Native for Web gives the space bar to buttons only.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || href || role === 'button' || rest.disabled) return;
    event.preventDefault();
    press();
  };

  return (
    <Pressable
      role={role}
      {...(WEB && {
        href: rest.disabled ? undefined : href,
        onKeyDown,
        dataSet: { tap: still || rest.disabled ? 'still' : 'on' },
      })}
      {...rest}
      onPress={press}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[
        style,
        pressed && { opacity: 0.8, transform: [{ scale: calm ? 1 : 0.97 }] },
        rest.disabled && { opacity: 0.45 },
      ]}
    />
  );
}
