import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '@/theme';

export function PullControl(props: RefreshControlProps): ReactElement {
  return (
    <RefreshControl
      {...props}
      tintColor={colors.muted}
      colors={[colors.link]}
      progressBackgroundColor={colors.recess}
    />
  );
}
