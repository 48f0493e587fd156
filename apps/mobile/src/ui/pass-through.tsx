import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

// React Native for Web can write `box-none` only from a style sheet, not from an inline style.
const styles = StyleSheet.create({ open: { pointerEvents: 'box-none' } });

/** A layer whose children take touches while the space around them does not. */
export function PassThrough({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.open, style]} />;
}
