import { Anuphan_400Regular } from '@expo-google-fonts/anuphan/400Regular';
import { Anuphan_600SemiBold } from '@expo-google-fonts/anuphan/600SemiBold';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Platform } from 'react-native';
import { scaleToApply, textScale } from './text-scale';
import { typeScale, type TypeStep, type Weight } from './tokens';

export const typefaces = {
  Anuphan_400Regular,
  Anuphan_600SemiBold,
  DMSans_400Regular,
  DMSans_600SemiBold,
  DMSans_700Bold,
};

type Faces = Record<Weight, keyof typeof typefaces>;
const LATIN: Faces = { regular: 'DMSans_400Regular', semibold: 'DMSans_600SemiBold', bold: 'DMSans_700Bold' };
const THAI: Faces = { regular: 'Anuphan_400Regular', semibold: 'Anuphan_600SemiBold', bold: 'Anuphan_600SemiBold' };

// Thai stacks vowels and tone marks above and below the line.
const THAI_LEADING = 1.6;

export const MOST_TEXT_SCALE = 2;

/** Whether text is so enlarged that things side by side on a phone should stack. */
export const isLargeText = (): boolean => textScale() > 1.3;

export interface Lettering {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

/** The face and measures for a text, chosen by its own script and not by the interface's language. */
export function lettering(text: string, step: TypeStep, weight?: Weight, mostScale = MOST_TEXT_SCALE): Lettering {
  const scale = Math.min(scaleToApply(), mostScale);
  const [fontSize, lineHeight, usualWeight] = typeScale[step];
  const thai = /[\u0e00-\u0e7f]/.test(text);
  const face = (thai ? THAI : LATIN)[weight ?? usualWeight];
  return {
    fontFamily: Platform.OS === 'web' ? `${face}, system-ui, sans-serif` : face,
    fontSize: fontSize * scale,
    lineHeight: (thai ? Math.ceil(fontSize * THAI_LEADING) : lineHeight) * scale,
  };
}
