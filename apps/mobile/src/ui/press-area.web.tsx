import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { mark } from './mark';
import type { PressAreaProps } from './press-area';

/** The style sheet shows the press, so a touch redraws nothing. */
export function PressArea({ still, ...rest }: PressAreaProps): ReactElement {
  return <Pressable {...mark('tap', still || rest.disabled ? 'still' : 'on')} {...rest} />;
}
