/** One family per weight: Android does not select a font file by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Commissioner-Regular',
  semibold: 'Commissioner-SemiBold',
  bold: 'Commissioner-Bold',
};

const { regular, semibold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: bold, fontSize: 36, lineHeight: 42 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34 },
  section: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  item: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof TEXT_STYLES;

/** Text grows with the system setting up to this size, so headlines still fit. */
export const MAX_SCALED_FONT_SIZE = 40;
export const MAX_FONT_SCALE = 2;
/** For text in a bar, segment or tooltip, which cannot grow with it. */
export const COMPACT_FONT_SCALE = 1.3;

/** An upper estimate for Commissioner's digits, in points at font scale 1. */
export function estimateTextWidth(text: string, variant: TextVariant): number {
  return text.length * TEXT_STYLES[variant].fontSize * 0.56;
}
