import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AgitationStrip } from '../../components/combination/AgitationStrip';
import {
  type ActiveSession,
  getStep,
  getStepDurationMs,
  getStepElapsedMs,
} from '../../domain/timer/session';
import { listStepAgitations } from '../../domain/timer/stepSchedule';
import { createStylesHook } from '../../theme/theme';
import { useTickingTime } from './useTickingTime';

const HEIGHT = 18;
/** Includes a black border that is wide enough to cover a mark beneath. */
const MARKER_SIZE = 22;

const StaticStrip = memo(AgitationStrip);

/** The step's agitations, dimmed up to a marker at the present. */
export function StepTimeline({ session }: { session: ActiveSession }) {
  const styles = useStyles();
  const { plan, progress } = session;
  const step = getStep(plan, progress.stepIndex);
  const durationMs = getStepDurationMs(session);
  // A mark over the whole step would only be a bright bar.
  const events = useMemo(
    () =>
      listStepAgitations(step, durationMs / 1000).filter(
        event => event.seconds < durationMs / 1000,
      ),
    [step, durationMs],
  );
  const elapsedMs = getStepElapsedMs(progress, useTickingTime(progress));
  const position = `${(100 * elapsedMs) / durationMs}%` as const;
  return (
    <View aria-hidden style={styles.timeline}>
      <StaticStrip
        events={events}
        stepSeconds={durationMs / 1000}
        height={HEIGHT}
      />
      <View style={[styles.past, { width: position }]} />
      <View style={[styles.marker, { left: position }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    timeline: { marginHorizontal: 4, marginTop: 2, justifyContent: 'center' },
    past: {
      position: 'absolute',
      height: HEIGHT,
      opacity: 0.62,
      backgroundColor: colors.background,
    },
    marker: {
      position: 'absolute',
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      marginLeft: -MARKER_SIZE / 2,
      borderRadius: MARKER_SIZE / 2,
      borderWidth: 4.5,
      borderColor: colors.background,
      backgroundColor: colors.text,
    },
  }),
);
