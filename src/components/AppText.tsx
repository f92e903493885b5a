import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Palette } from '../theme/palettes';
import { createStylesHook, useTheme } from '../theme/theme';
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
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Text
      // The theme's font scale already includes the system's.
      allowFontScaling={false}
      android_hyphenationFrequency="normal"
      style={[styles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ fontScale }) =>
  StyleSheet.create(buildTextStyles(fontScale)),
);
