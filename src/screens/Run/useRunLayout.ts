import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

const COMPACT_HEIGHT = 700;
const MAX_CONTENT_WIDTH = 520;

/** Large enough for a wet finger. */
export const MIN_CONTROL_HEIGHT = 64;

/** Run never scrolls, so its sizes follow the screen and never the state. */
export function useRunLayout() {
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { fontScale } = useTheme();
  const height = window.height - top - bottom;
  const isCompact = height < COMPACT_HEIGHT;
  const gutter = isCompact ? 12 : GUTTER;
  // Every step of the font scale has an effect, within the room that Run has.
  const textScale = 1 + (fontScale - 1) * (isCompact ? 0.25 : 0.5);
  return {
    isCompact,
    height,
    contentWidth: Math.min(window.width - 2 * gutter, MAX_CONTENT_WIDTH),
    gap: isCompact ? 6 : 10,
    /** Applies as much of the font scale as the screen has room for. */
    scaleText: (size: number) => size * textScale,
  };
}
