import type { TextStyle, ViewStyle } from 'react-native';

export const palette = {
  /** For the logo, bars and orb only: its contrast with white is too low for text. */
  brand: '#E87E35',
  brandStrong: '#B4530F',
  brandTint: '#FFF3E0',
  /** Text on `brandTint`. */
  brandInk: '#9A4509',
  green: '#2E7D52',
  greenTint: '#E6F2EB',
  blue: '#1E5AA8',
  blueTint: '#E5EDF8',
  purple: '#7B5CB8',
  purpleTint: '#EFEAF8',
  red: '#C62828',
  redTint: '#FBEAEA',
  /** The hero when its figures are not live. */
  slate: '#4B4B5C',
  text: '#1A1A2E',
  secondary: '#666666',
  onSolid: '#FFFFFF',
  onSolidFaint: 'rgba(255, 255, 255, 0.22)',
  page: '#F9F9F9',
  card: '#FFFFFF',
  divider: '#F0F0F0',
  outline: '#E0E0E0',
  /** The earlier window's bars, beside the brand's. */
  earlierBar: '#B9B9C4',
  scrim: 'rgba(0, 0, 0, 0.5)',
} as const;

export type Ink = keyof typeof palette;

/** An icon's colour and the tint of the circle behind it. */
export const accents = {
  orange: { ink: palette.brandStrong, tint: palette.brandTint },
  green: { ink: palette.green, tint: palette.greenTint },
  blue: { ink: palette.blue, tint: palette.blueTint },
  purple: { ink: palette.purple, tint: palette.purpleTint },
  red: { ink: palette.red, tint: palette.redTint },
  onSolid: { ink: palette.onSolid, tint: palette.onSolidFaint },
} as const;

export type Accent = keyof typeof accents;

export const space = { xs: 4, sm: 8, gap: 12, md: 16, gutter: 20, lg: 24, xl: 32 } as const;
export const radius = { button: 12, card: 16, sheet: 24, round: 999 } as const;
export const TOUCH_TARGET = 44;

export const fonts = { regular: 'PlexArabicRegular', bold: 'PlexArabicSemiBold' } as const;

export const textStyles = {
  amount: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 44 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 34 },
  figure: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 28 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  verdict: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 20 },
  label: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export const cardSurface = {
  backgroundColor: palette.card,
  borderRadius: radius.card,
  boxShadow: '0 1px 3px rgba(26, 26, 46, 0.08)',
} as const satisfies ViewStyle;
