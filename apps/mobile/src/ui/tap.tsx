import { router } from 'expo-router';
import type { KeyboardEvent, MouseEvent, ReactElement } from 'react';
import { Platform, type GestureResponderEvent } from 'react-native';
import { PressArea, type PressAreaProps } from './press-area';

export interface TapProps extends Omit<PressAreaProps, 'onPress'> {
  onPress?: () => void;
  /** A path in the app. On the website this makes a real link, which can open in a new tab. */
  href?: string;
}

const WEB = Platform.OS === 'web';

/** Anything that can be pressed. */
export function Tap({ href, onPress, style, role = href ? 'link' : 'button', ...rest }: TapProps): ReactElement {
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
    <PressArea
      role={role}
      {...(WEB && { href: rest.disabled ? undefined : href, onKeyDown })}
      {...rest}
      onPress={press}
      style={[style, rest.disabled && { opacity: 0.45 }]}
    />
  );
}
