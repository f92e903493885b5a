import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Palette } from '../theme/palettes';
import { createStylesHook } from '../theme/theme';
import { buildTextStyles, type TextVariant } from '../theme/typography';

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
  const { variants, colors } = useStyles();
  return (
    <Text
      // The theme's font scale already includes the system's.
      allowFontScaling={false}
      android_hyphenationFrequency="normal"
      style={[variants[variant], colors[color], style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors, fontScale }) => ({
  variants: StyleSheet.create(buildTextStyles(fontScale)),
  colors: StyleSheet.create(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [name, { color }]),
    ),
  ),
}));
