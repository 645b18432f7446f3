import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black';

export const FONT_ASSETS = { Nunito_700Bold, Nunito_900Black };

export const FONTS = { bold: 'Nunito_700Bold', black: 'Nunito_900Black' };

/** Every Nunito digit and operator has this width, relative to the font size. */
export const DIGIT_WIDTH_RATIO = 0.6;

/** The largest system text scale for text in a control whose size is fixed. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.black, fontSize: 44, lineHeight: 54 },
  key: { fontFamily: FONTS.black, fontSize: 30, lineHeight: 40 },
  title: { fontFamily: FONTS.black, fontSize: 28, lineHeight: 36 },
  number: { fontFamily: FONTS.black, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONTS.black, fontSize: 20, lineHeight: 26 },
  rowTitle: { fontFamily: FONTS.black, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19 },
  footnote: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 17 },
  label: {
    fontFamily: FONTS.black,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};
