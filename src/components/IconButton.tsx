import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import type { Palette } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonColors {
  fill?: keyof Palette;
  content: keyof Palette;
}

const VARIANT_COLORS = {
  surface: { fill: 'surface', content: 'text' },
  /** For a button that sits on a card. */
  inset: { fill: 'background', content: 'text' },
  accent: { fill: 'accent', content: 'onAccent' },
  hero: { fill: 'heroPanel', content: 'onHero' },
  plain: { content: 'secondaryText' },
} satisfies Record<string, IconButtonColors>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  isIconFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  isIconFilled,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  const { fill, content }: IconButtonColors = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        props.disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon icon={icon} size={21} color={content} isFilled={isIconFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  disabled: { opacity: 0.35 },
});
