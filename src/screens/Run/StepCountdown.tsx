import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../domain/duration';
import { getStepRemainingSeconds } from '../../domain/timer/instruction';
import type { ActiveSession } from '../../domain/timer/session';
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

interface StepCountdownProps {
  session: ActiveSession;
  /** False when the screen has no room for the font scale. */
  isScalable: boolean;
}

/**
 * The step's remaining time, in the largest digits that fit every step. The
 * font scale enlarges them as far as the current time fits.
 */
export function StepCountdown({ session, isScalable }: StepCountdownProps) {
  const { contentWidth, height, isCompact, scaleText } = useRunLayout();
  const remainingSeconds = getStepRemainingSeconds(
    session,
    useTickingTime(session.progress),
  );
  const fitDigits = (seconds: number) => contentWidth / measureWidthEm(seconds);

  const longestSeconds = Math.max(
    ...session.plan.steps.map(step => step.seconds),
  );
  const baseSize = Math.min(
    fitDigits(longestSeconds),
    height * (isCompact ? 0.19 : 0.2),
  );
  const slotSize = Math.min(
    isScalable ? scaleText(baseSize) : baseSize,
    fitDigits(0),
  );
  // A longer text shrinks within the same slot, so that nothing else moves.
  const size = Math.min(slotSize, fitDigits(remainingSeconds));
  return (
    <View style={[styles.slot, { height: slotSize * SLOT_HEIGHT_EM }]}>
      <RunText
        role="timer"
        size={size}
        weight="bold"
        style={[styles.digits, { height: Math.ceil(size * LINE_HEIGHT_RATIO) }]}
      >
        {formatDuration(remainingSeconds)}
      </RunText>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { justifyContent: 'center', pointerEvents: 'none' },
  digits: { flexShrink: 0, textAlign: 'center' },
});
