import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStepElapsedMs, type Progress } from '../../domain/timer/session';
import { useReducedMotion } from './useReducedMotion';
import { useTickingTime } from './useTickingTime';

const DARK_MS = 250;

/** Hides `children` at the end of every second, unless motion is reduced. */
export function Flashing({
  progress,
  children,
}: PropsWithChildren<{ progress: Progress }>) {
  const isMotionReduced = useReducedMotion();
  const nowMs = useTickingTime(progress, DARK_MS);
  const isDark =
    !isMotionReduced &&
    getStepElapsedMs(progress, nowMs) % 1000 >= 1000 - DARK_MS;
  return <View style={isDark && styles.dark}>{children}</View>;
}

const styles = StyleSheet.create({ dark: { opacity: 0 } });
