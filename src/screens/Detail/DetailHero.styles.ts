import { StyleSheet } from 'react-native';
import { GUTTER, RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { FONTS } from '../../theme/typography';

export const useStyles = createStylesHook(({ colors, isLargeText }) =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: 10,
      paddingBottom: 10,
      borderBottomLeftRadius: 0,
      borderBottomRightRadius: 0,
    },
    toolbarTitle: { flex: 1 },
    actions: { flexDirection: 'row', gap: 8 },
    hero: {
      marginBottom: 10,
      paddingHorizontal: GUTTER,
      paddingBottom: GUTTER,
      borderBottomLeftRadius: RADII.hero,
      borderBottomRightRadius: RADII.hero,
      backgroundColor: colors.hero,
    },
    // Joins the hero to the toolbar while iOS bounces past the top.
    overscrollFill: {
      position: 'absolute',
      bottom: '100%',
      left: 0,
      right: 0,
      height: 1000,
      backgroundColor: colors.hero,
    },
    subtitle: { marginTop: 2, fontFamily: FONTS.medium },
    statistics: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 8,
      marginTop: 14,
      paddingHorizontal: 8,
      paddingVertical: 10,
      borderRadius: RADII.field,
      backgroundColor: colors.heroPanel,
    },
    // Four statistics that exceed one line wrap as two and two.
    statisticPair: {
      flexGrow: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      maxWidth: '100%',
      minWidth: isLargeText ? '100%' : 0,
      gap: 8,
    },
    statistic: {
      flexGrow: 1,
      minWidth: isLargeText ? '40%' : 0,
      alignItems: 'center',
    },
  }),
);
