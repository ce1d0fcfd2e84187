import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, page: 48 } as const;
export const radii = { sm: 6, md: 10, lg: 14, xl: 20, pill: 999 } as const;

/** `glove` is for whatever is pressed for every load. */
export const touchSize = { min: 44, glove: 56 } as const;

export const WIDE_FROM = 840;
export const maxWidths = { form: 560, list: 720, table: 1040 } as const;
export type PageWidth = keyof typeof maxWidths;

const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const typeScale = {
  hero: { ...tabular, fontFamily: fonts.bold, fontSize: 40, lineHeight: 48, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  figure: { ...tabular, fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  amount: { ...tabular, fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  action: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  /** A caption set tight, for a name that wraps in a tile. */
  tight: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 17 },
  tightStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 17 },
  tag: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typeScale;
