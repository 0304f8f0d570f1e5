/** One family per weight: on Android, `fontWeight` with a custom font selects the system font. */
const FONTS = {
  regular: 'Metropolis-Regular',
  medium: 'Metropolis-Medium',
  semiBold: 'Metropolis-SemiBold',
  bold: 'Metropolis-Bold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.bold, fontSize: 32 },
  title: { fontFamily: FONTS.bold, fontSize: 24 },
  heading: { fontFamily: FONTS.bold, fontSize: 20 },
  subheading: { fontFamily: FONTS.bold, fontSize: 18 },
  body: { fontFamily: FONTS.medium, fontSize: 16 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16 },
  caption: { fontFamily: FONTS.regular, fontSize: 14 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 14 },
  label: { fontFamily: FONTS.semiBold, fontSize: 12 },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

export const LINE_HEIGHT_RATIO = 1.3;

/** The largest system text size that the layouts accommodate, as a multiple of the default. */
export const MAX_FONT_SCALE = 2;
