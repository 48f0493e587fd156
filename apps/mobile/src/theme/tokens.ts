/** Every colour, by role. Tailwind's classes (`bg-card`, `border-line`) are made from this. */
export const colors = {
  page: '#0A0A0A',
  card: '#171717',
  recess: '#262626',
  line: '#262626',
  outline: '#404040',
  ink: '#FAFAFA',
  muted: '#A3A3A3',
  accent: '#3B82F6',
  /** Blue for text, light enough to read on the tint. */
  link: '#7DB1FB',
  /** Blue under white text. */
  action: '#2563EB',
  tint: '#172554',
  danger: '#F87171',
  'danger-fill': '#DC2626',
  'danger-tint': '#450A0A',
  success: '#22C55E',
  'success-tint': '#052E16',
  warning: '#F59E0B',
  'warning-tint': '#451A03',
  heart: '#EF4444',
  black: '#000000',
} as const;
export type ColorRole = keyof typeof colors;

export const radii = { control: 14, card: 20, sheet: 28 } as const;

/** Size, line height and weight of Latin text. */
export const typeScale = {
  display: [34, 38, 'bold'],
  hero: [28, 33, 'bold'],
  title: [22, 27, 'semibold'],
  heading: [18, 23, 'semibold'],
  body: [16, 24, 'regular'],
  callout: [15, 22, 'regular'],
  label: [14, 20, 'regular'],
  note: [13, 18, 'regular'],
  caption: [12, 16, 'regular'],
} as const;
export type TypeStep = keyof typeof typeScale;
export type Weight = (typeof typeScale)[TypeStep][2];

export const metrics = {
  margin: 16,
  target: 44,
  tabPill: 60,
  /** From this window width the website has its desktop layout. */
  desktop: 900,
  narrowPage: 720,
  widePage: 1200,
} as const;

export const VEIL_OPACITY = 0.6;
