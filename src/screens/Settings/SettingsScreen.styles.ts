import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

export const useStyles = createStylesHook(({ colors, isLargeText }) =>
  StyleSheet.create({
    runColors: {
      flexDirection: isLargeText ? 'column' : 'row',
      gap: 6,
      paddingVertical: 12,
    },
    runColor: isLargeText
      ? { flexDirection: 'row', alignItems: 'center', gap: 12 }
      : { flex: 1, gap: 4 },
    runSampleRing: {
      padding: 2,
      borderRadius: RADII.field + 2,
      borderWidth: 2.5,
      borderColor: 'transparent',
    },
    runSample: {
      minWidth: 68,
      height: 60,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.field - 2,
    },
    runSampleDigits: { fontSize: 26 },
    selectedRing: { borderColor: colors.accent },
    centered: { flexShrink: 1, textAlign: isLargeText ? 'left' : 'center' },
    controlBelowRow: { paddingBottom: 12 },
    accents: { flexDirection: 'row', justifyContent: 'space-between' },
    accent: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
    },
  }),
);
