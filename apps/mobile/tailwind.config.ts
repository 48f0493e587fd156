import type { Config } from 'tailwindcss';
import { colors, radii } from './src/theme/tokens';

export default {
  content: ['./app/**/*.tsx', './src/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module typings
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderRadius: Object.fromEntries(Object.entries(radii).map(([name, size]) => [name, `${size}px`])) },
  },
} satisfies Config;
