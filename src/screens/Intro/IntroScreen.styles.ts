import { StyleSheet } from 'react-native';
import { GUTTER, RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

export const useStyles = createStylesHook(
  ({ colors, fontScale, isLargeText }) =>
    StyleSheet.create({
      skip: { alignSelf: 'flex-end', marginRight: 8 },
      page: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 12,
        paddingHorizontal: isLargeText ? GUTTER : 28,
      },
      illustration: {
        width: isLargeText ? '40%' : '72%',
        aspectRatio: 1,
        marginBottom: 12,
      },
      // Three lines on every page keep the illustrations level during a swipe.
      message: { minHeight: 60 * fontScale },
      centered: { textAlign: 'center' },
      dots: {
        flexDirection: 'row',
        justifyContent: 'center',
        gap: 6,
        marginBottom: 12,
      },
      dot: {
        width: 8,
        height: 8,
        borderRadius: RADII.pill,
        backgroundColor: colors.track,
      },
      activeDot: { width: 30, backgroundColor: colors.accent },
    }),
);
