import { type PropsWithChildren, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { clamp } from '../domain/numbers';
import { usePreference } from '../hooks/usePreference';
import { buildDarkroomPalette, buildPalette } from '../theme/palettes';
import { type Theme, ThemeContext, useTheme } from '../theme/theme';
import { MAX_FONT_SCALE } from '../theme/typography';

const LARGE_TEXT_SCALE = 1.3;

export function AppThemeProvider({ children }: PropsWithChildren) {
  const [themeMode] = usePreference('themeMode');
  const [accent] = usePreference('accent');
  const [appFontScale] = usePreference('fontScale');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const systemFontScale = useWindowDimensions().fontScale;

  const scheme = themeMode === 'system' ? systemScheme : themeMode;
  const fontScale = clamp(appFontScale * systemFontScale, 1, MAX_FONT_SCALE);
  const theme = useMemo<Theme>(
    () => ({
      scheme,
      colors: buildPalette(scheme, accent),
      fontScale,
      isLargeText: fontScale >= LARGE_TEXT_SCALE,
      isDarkroom: false,
    }),
    [scheme, accent, fontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Renders every shared component below it in the darkroom colour. */
export function DarkroomThemeProvider({ children }: PropsWithChildren) {
  const appTheme = useTheme();
  const [color] = usePreference('color');
  const [brightness] = usePreference('brightness');
  const theme = useMemo<Theme>(
    () => ({
      ...appTheme,
      scheme: 'dark',
      colors: buildDarkroomPalette(color, brightness),
      isDarkroom: true,
    }),
    [appTheme, color, brightness],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
