import { createContext, useContext } from 'react';
import { buildPalette, type ColorScheme, type Palette } from './palettes';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  /** The app's and the system's font scale combined, from 1 to 2. */
  fontScale: number;
  /** True when side-by-side text should be stacked instead. */
  isLargeText: boolean;
  /** True inside Run, where only the darkroom colour may appear. */
  isDarkroom: boolean;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: buildPalette('light', 'orange'),
  fontScale: 1,
  isLargeText: false,
  isDarkroom: false,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that builds the style sheet once per theme. */
export function createStylesHook<Styles extends object>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? createStyles(theme);
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
