/** One family per weight: Android resolves a font by file name, iOS by PostScript name. */
export const fontFamilies = {
  latin: {
    regular: 'Poppins-Regular',
    medium: 'Poppins-Medium',
    semibold: 'Poppins-SemiBold',
    bold: 'Poppins-Bold',
  },
  arabic: {
    regular: 'IBMPlexSansArabic-Regular',
    medium: 'IBMPlexSansArabic-Medium',
    semibold: 'IBMPlexSansArabic-SemiBold',
    bold: 'IBMPlexSansArabic-Bold',
  },
};

export const textVariants = {
  display: {fontSize: 28, lineHeight: 36, weight: 'bold'},
  title: {fontSize: 20, lineHeight: 28, weight: 'bold'},
  heading: {fontSize: 16, lineHeight: 24, weight: 'semibold'},
  body: {fontSize: 15, lineHeight: 22, weight: 'regular'},
  label: {fontSize: 14, lineHeight: 20, weight: 'medium'},
  caption: {fontSize: 13, lineHeight: 18, weight: 'regular'},
  badge: {fontSize: 12, lineHeight: 18, weight: 'semibold'},
};

/** Below this ratio of line height to font size, the dots under a final yeh (U+064A) are clipped. */
export const ARABIC_LINE_HEIGHT_RATIO = 1.7;

export const MAX_FONT_SCALE = 2;
