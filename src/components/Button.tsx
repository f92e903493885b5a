import { ActivityIndicator, StyleSheet } from 'react-native';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import type { Palette } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonColors {
  fill?: keyof Palette;
  content: keyof Palette;
}

const VARIANT_COLORS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'accentTint', content: 'accentText' },
  destructive: { fill: 'error', content: 'onError' },
  plain: { content: 'accentText' },
  plainDestructive: { content: 'error' },
} satisfies Record<string, ButtonColors>;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconComponent;
  isIconFilled?: boolean;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isIconFilled,
  isCompact = false,
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { colors, isDarkroom, isLargeText } = useTheme();
  const enabledColors: ButtonColors = VARIANT_COLORS[variant];
  const { fill, content }: ButtonColors = disabled
    ? { fill: enabledColors.fill && 'track', content: 'secondaryText' }
    : enabledColors;

  // A filled button would emit too much light in the darkroom.
  const contentColor = isDarkroom ? 'text' : content;
  const surfaceStyle = isDarkroom
    ? [
        styles.darkroom,
        { borderColor: variant === 'primary' ? colors.text : colors.border },
      ]
    : fill && { backgroundColor: colors[fill] };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, isCompact && styles.compact, surfaceStyle, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isBusy && !isLargeText && (
        <Icon
          icon={icon}
          size={isCompact ? 18 : 20}
          color={contentColor}
          isFilled={isIconFilled}
        />
      )}
      <AppText
        variant={isCompact ? 'control' : 'subheading'}
        color={contentColor}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: 6 },
  darkroom: { minHeight: 64, borderWidth: 2 },
  label: { flexShrink: 1, textAlign: 'center' },
});
