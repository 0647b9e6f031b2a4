export const FONTS = {
  regular: 'Inter_400Regular',
  bold: 'Inter_700Bold',
  black: 'Inter_900Black',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.black, fontSize: 34, lineHeight: 39, letterSpacing: -1.2 },
  title: { fontFamily: FONTS.black, fontSize: 28, lineHeight: 33, letterSpacing: -0.9 },
  heading: { fontFamily: FONTS.black, fontSize: 20, lineHeight: 25, letterSpacing: -0.6 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.4 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.3 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19, letterSpacing: -0.3 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.2 },
};
