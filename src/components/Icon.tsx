import { type ComponentType, memo } from 'react';
import type { Palette } from '../theme/palettes';
import { useTheme } from '../theme/theme';

/** A default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = ComponentType<{
  size?: number;
  color?: string;
  fill?: string;
  'aria-hidden'?: boolean;
}>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: keyof Palette;
  isFilled?: boolean;
}

export const Icon = memo(function IconContent({
  icon: Glyph,
  size = 22,
  color = 'text',
  isFilled = false,
}: IconProps) {
  const colorValue = useTheme().colors[color];
  return (
    <Glyph
      size={size}
      color={colorValue}
      fill={isFilled ? colorValue : 'none'}
      aria-hidden
    />
  );
});
