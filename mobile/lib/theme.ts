export const colors = {
  page: '#050605',
  card: '#0e100e',
  raised: '#171a16',
  line: '#292c24',
  control: '#3b3e35',
  accent: '#d6ad4a',
  accentWash: 'rgba(214, 173, 74, 0.12)',
  accentLine: 'rgba(214, 173, 74, 0.4)',
  onAccent: '#050605',
  text: '#eeeadd',
  secondary: '#a6a294',
  faint: '#8a877c',
  good: '#86b884',
  bad: '#e0665e',
  scrim: 'rgba(0, 0, 0, 0.64)',
  overlay: 'rgba(5, 6, 5, 0.78)',
  transparent: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

export const spacing = {
  xxs: 2,
  xs: 6,
  sm: 8,
  md: 10,
  lg: 12,
  xl: 16,
  gutter: 20,
  xxl: 32,
} as const;

export const radius = { chip: 6, button: 8, card: 10, sheet: 18, round: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const fonts = {
  serif: 'Fraunces_600SemiBold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.serif, fontSize: 36, lineHeight: 43 },
  title: { fontFamily: fonts.serif, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fonts.serif, fontSize: 19, lineHeight: 25 },
  figure: { fontFamily: fonts.serif, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
} as const;
export type TextVariant = keyof typeof typography;

// Titles start large, so they grow less, as in the platforms' own type scales.
const MAX_TITLE_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.3,
  heading: 1.5,
};

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_TITLE_SCALES[variant] ?? 2;
}
