import { StyleSheet, type TextProps } from 'react-native';
import { AppText } from '../../components/AppText';
import { FONTS } from '../../theme/typography';

export const LINE_HEIGHT_RATIO = 1.3;
/** The mean width of a letter, by which a long text is shrunk to fit. */
export const LETTER_WIDTH_EM = 0.56;

interface RunTextProps extends TextProps {
  /** Final: Run applies the font scale itself, as far as its layout has room. */
  size: number;
  weight?: keyof typeof FONTS;
}

export function RunText({
  size,
  weight = 'semiBold',
  style,
  ...props
}: RunTextProps) {
  return (
    <AppText
      numberOfLines={1}
      style={[
        styles.text,
        {
          fontFamily: FONTS[weight],
          fontSize: size,
          lineHeight: Math.ceil(size * LINE_HEIGHT_RATIO),
        },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'] } });
