import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../domain/duration';
import { getStepRemainingSeconds } from '../../domain/timer/instruction';
import {
  type ActiveSession,
  getStepDurationMs,
} from '../../domain/timer/session';
import { LINE_HEIGHT_RATIO, RunText } from './RunText';
import { useRunLayout } from './useRunLayout';
import { useTickingTime } from './useTickingTime';

const DIGIT_WIDTH_EM = 0.6;
const COLON_WIDTH_EM = 0.36;
/** Digits have no descenders, so they need less than a line's height. */
const SLOT_HEIGHT_EM = 0.88;

function measureWidthEm(seconds: number): number {
  const parts = formatDuration(Math.ceil(seconds)).split(':');
  return (
    parts.join('').length * DIGIT_WIDTH_EM + (parts.length - 1) * COLON_WIDTH_EM
  );
}

/** The step's remaining time, in the largest digits that fit every step. */
export function StepCountdown({ session }: { session: ActiveSession }) {
  const { contentWidth, height, isCompact } = useRunLayout();
  const nowMs = useTickingTime(session.progress);
  const fitDigits = (seconds: number) => contentWidth / measureWidthEm(seconds);

  const longestSeconds = Math.max(...session.plan.steps.map(s => s.seconds));
  const slotSize = Math.min(
    fitDigits(longestSeconds),
    height * (isCompact ? 0.19 : 0.2),
  );
  // Added time can lengthen the text; it then shrinks within the same slot.
  const size = Math.min(slotSize, fitDigits(getStepDurationMs(session) / 1000));
  return (
    <View style={[styles.slot, { height: slotSize * SLOT_HEIGHT_EM }]}>
      <RunText
        role="timer"
        size={size}
        weight="bold"
        style={[styles.digits, { height: Math.ceil(size * LINE_HEIGHT_RATIO) }]}
      >
        {formatDuration(getStepRemainingSeconds(session, nowMs))}
      </RunText>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { justifyContent: 'center', pointerEvents: 'none' },
  digits: { flexShrink: 0, textAlign: 'center' },
});
