import type { TextStyle } from 'react-native';

export const fontFamilies = {
  title: 'BarlowCondensed_800ExtraBold_Italic',
  score: 'BarlowCondensed_800ExtraBold',
  condensed: 'BarlowCondensed_700Bold',
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
} as const;

const title: TextStyle = { fontFamily: fontFamilies.title, textTransform: 'uppercase' };
const score: TextStyle = { fontFamily: fontFamilies.score, fontVariant: ['tabular-nums'] };
const condensed: TextStyle = {
  fontFamily: fontFamilies.condensed,
  textTransform: 'uppercase',
  letterSpacing: 0.4,
};

export const typography = {
  display: { ...title, fontSize: 56, lineHeight: 64 },
  title: { ...title, fontSize: 34, lineHeight: 40 },
  heading: { ...title, fontSize: 24, lineHeight: 29 },
  subheading: { ...title, fontSize: 20, lineHeight: 24 },
  scoreHero: { ...score, fontSize: 104, lineHeight: 116 },
  scoreLarge: { ...score, fontSize: 40, lineHeight: 48 },
  scoreMedium: { ...score, fontSize: 28, lineHeight: 34 },
  score: { ...score, fontSize: 22, lineHeight: 26 },
  button: { ...condensed, fontSize: 20, lineHeight: 24 },
  buttonSmall: { ...condensed, fontSize: 18, lineHeight: 22 },
  tag: { ...condensed, fontSize: 15, lineHeight: 18 },
  lead: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 25 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
