import type { TextStyle } from 'react-native';

export const FONTS = {
  regular: 'IBMPlexSans-Regular',
  medium: 'IBMPlexSans-Medium',
  semiBold: 'IBMPlexSans-SemiBold',
  bold: 'IBMPlexSans-Bold',
};

export const MAX_FONT_SCALE = 2;

interface VariantDefinition extends Pick<
  TextStyle,
  'letterSpacing' | 'textTransform'
> {
  fontFamily: string;
  size: number;
  /** Text that is already large grows less than body text. */
  maxScale?: number;
}

const VARIANTS = {
  title: {
    fontFamily: FONTS.bold,
    size: 30,
    maxScale: 1.2,
    letterSpacing: -0.5,
  },
  heading: { fontFamily: FONTS.bold, size: 20, maxScale: 1.5 },
  subheading: { fontFamily: FONTS.semiBold, size: 17, maxScale: 1.6 },
  label: { fontFamily: FONTS.semiBold, size: 16, maxScale: 1.75 },
  body: { fontFamily: FONTS.regular, size: 15 },
  control: { fontFamily: FONTS.semiBold, size: 14 },
  caption: { fontFamily: FONTS.regular, size: 13 },
  overline: {
    fontFamily: FONTS.bold,
    size: 12,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  tag: { fontFamily: FONTS.semiBold, size: 11.5 },
} satisfies Record<string, VariantDefinition>;

export type TextVariant = keyof typeof VARIANTS;

export function buildTextStyle(
  variant: TextVariant,
  fontScale: number,
): TextStyle {
  const {
    size,
    maxScale = MAX_FONT_SCALE,
    ...style
  }: VariantDefinition = VARIANTS[variant];
  const fontSize = size * Math.min(fontScale, maxScale);
  return { ...style, fontSize, lineHeight: Math.round(fontSize * 1.32) };
}

export function buildTextStyles(fontScale: number) {
  const variants = Object.keys(VARIANTS) as TextVariant[];
  return Object.fromEntries(
    variants.map(variant => [variant, buildTextStyle(variant, fontScale)]),
  ) as Record<TextVariant, TextStyle>;
}
