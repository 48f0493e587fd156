import { PixelRatio } from 'react-native';

/** How much larger than usual the person wants text. */
export const textScale = (): number => PixelRatio.getFontScale();

/** A phone enlarges text by itself. */
export const scaleToApply = (): number => 1;
