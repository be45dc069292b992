import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
  black: 'Nunito_900Black',
} as const;

const { bold, extraBold, black } = FONT_FAMILIES;
const fontVariant: TextStyle['fontVariant'] = ['tabular-nums'];

export const TEXT_STYLES = {
  display: { fontFamily: black, fontSize: 40, lineHeight: 46, fontVariant },
  title: { fontFamily: black, fontSize: 28, lineHeight: 34 },
  score: { fontFamily: black, fontSize: 25, lineHeight: 30, fontVariant },
  headline: { fontFamily: extraBold, fontSize: 21, lineHeight: 27 },
  heading: { fontFamily: extraBold, fontSize: 17, lineHeight: 23 },
  time: { fontFamily: extraBold, fontSize: 15, lineHeight: 20, fontVariant },
  subtitle: { fontFamily: bold, fontSize: 14, lineHeight: 19 },
  chip: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: bold, fontSize: 11, lineHeight: 15 },
  period: { fontFamily: extraBold, fontSize: 10, lineHeight: 14 },
  rowName: { fontWeight: '600', fontSize: 16, lineHeight: 21 },
  body: { fontSize: 16, lineHeight: 22 },
  callout: { fontSize: 15, lineHeight: 21 },
  metadata: { fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
