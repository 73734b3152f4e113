import { Platform, type TextStyle } from 'react-native';

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 6, md: 12, lg: 20, xl: 24, pill: 999 } as const;

export const size = { touch: 44, control: 52, column: 560 } as const;

export const entrance = {
  damping: 18,
  stiffness: 220,
  mass: 0.8,
  useNativeDriver: Platform.OS !== 'web',
} as const;

// A browser draws before the fonts arrive, so it needs something to draw with.
const face = (name: string): string =>
  Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

export const fonts = {
  display: face('Outfit_700Bold'),
  heading: face('Outfit_600SemiBold'),
  text: face('Figtree_400Regular'),
  strong: face('Figtree_600SemiBold'),
  arabic: face('AmiriQuran_400Regular'),
} as const;

export const typeScale = {
  giant: { fontFamily: fonts.display, fontSize: 88, lineHeight: 100 },
  display: { fontFamily: fonts.display, fontSize: 42, lineHeight: 48 },
  headline: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.heading, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.heading, fontSize: 18, lineHeight: 24 },
  reading: { fontFamily: fonts.text, fontSize: 18, lineHeight: 29 },
  body: { fontFamily: fonts.text, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: fonts.text, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.text, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: fonts.strong,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typeScale;

export const READING_SIZES = ['small', 'medium', 'large', 'largest'] as const;
export type ReadingSize = (typeof READING_SIZES)[number];

interface TextMetrics {
  fontSize: number;
  lineHeight: number;
}

function reading(arabic: number, text: number): Record<'arabic' | 'text', TextMetrics> {
  return {
    // Any tighter and Amiri Quran's stacked marks are clipped.
    arabic: { fontSize: arabic, lineHeight: Math.ceil(arabic * 2.6) },
    text: { fontSize: text, lineHeight: Math.round(text * 1.6) },
  };
}

export const readingScale = {
  small: reading(22, 15),
  medium: reading(27, 17),
  large: reading(32, 20),
  largest: reading(40, 23),
} satisfies Record<ReadingSize, unknown>;
