import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { Card } from './Card';

const ROW_OPACITIES = [1, 0.75, 0.5, 0.25];

/** Skeleton rows for a list that is loading. */
export function LoadingRows() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {ROW_OPACITIES.map(opacity => (
        <Card key={opacity} style={[styles.row, { opacity }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    list: { gap: 10 },
    row: { flexDirection: 'row', alignItems: 'center' },
    tile: {
      width: 46,
      height: 56,
      borderRadius: 10,
      backgroundColor: colors.track,
    },
    lines: { flex: 1, gap: 10 },
    line: {
      width: '70%',
      height: 12,
      borderRadius: RADII.pill,
      backgroundColor: colors.track,
    },
    shortLine: { width: '45%' },
  }),
);
