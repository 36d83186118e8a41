import type { TextStyle } from 'react-native';

export const TITLE_FONT_FAMILY = 'PatrickHand_400Regular';

/** The limit on scaling for headers and bars, which would otherwise crowd out the content. */
export const MAX_HEADER_FONT_SCALE = 1.3;

export const typography = {
  // The title font's descenders are clipped at a smaller line height.
  display: { fontFamily: TITLE_FONT_FAMILY, fontSize: 36, lineHeight: 48 },
  title: { fontFamily: TITLE_FONT_FAMILY, fontSize: 28, lineHeight: 37 },
  heading: { fontFamily: TITLE_FONT_FAMILY, fontSize: 24, lineHeight: 32 },
  reader: { fontSize: 17, lineHeight: 27 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
