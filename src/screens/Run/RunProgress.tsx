import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../../domain/numbers';
import {
  type ActiveSession,
  getStepDurationMs,
  getStepElapsedMs,
} from '../../domain/timer/session';
import { createStylesHook } from '../../theme/theme';
import { useTickingTime } from './useTickingTime';

/** One segment per step, filled up to the present. */
export function RunProgress({ session }: { session: ActiveSession }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { plan, progress } = session;
  const elapsedMs = getStepElapsedMs(progress, useTickingTime(progress));
  const completedSteps =
    progress.stepIndex + elapsedMs / getStepDurationMs(session);
  return (
    <View
      accessible
      role="img"
      aria-label={t('run.stepOf', {
        number: progress.stepIndex + 1,
        total: plan.steps.length,
      })}
      style={styles.segments}
    >
      {plan.steps.map((_step, index) => (
        <View key={index} style={styles.segment}>
          <View
            style={[
              styles.fill,
              { width: `${100 * clamp(completedSteps - index, 0, 1)}%` },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    segments: { flexDirection: 'row', gap: 4 },
    segment: {
      flex: 1,
      borderRadius: 3,
      overflow: 'hidden',
      backgroundColor: colors.track,
    },
    fill: { height: 5, backgroundColor: colors.text },
  }),
);
