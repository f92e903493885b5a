import { Text, type TextProps } from 'react-native';
import type { Palette } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { buildTextStyle, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Palette;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: AppTextProps) {
  const { colors, fontScale } = useTheme();
  return (
    <Text
      // The theme's font scale already includes the system's.
      allowFontScaling={false}
      android_hyphenationFrequency="normal"
      style={[
        buildTextStyle(variant, fontScale),
        { color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}
