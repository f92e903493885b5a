/**
 * Alternating pause and vibration lengths in milliseconds. Notifee rejects a
 * length of 0. Each pattern exceeds one second, because Android may treat a
 * shorter one as touch feedback, which the user can turn off.
 */
export const ANDROID_VIBRATION_PATTERNS = {
  agitationStart: [1, 200, 100, 200, 100, 500],
  agitationEnd: [1, 1050],
  drainWarning: [1, 150, 300, 150, 300, 150],
  stepEnd: [1, 600, 200, 600, 200, 600],
};

type AlertCueKind = keyof typeof ANDROID_VIBRATION_PATTERNS;

/** The delay before each pulse in milliseconds; iOS fixes a pulse at about 400. */
export const IOS_VIBRATION_PATTERNS: Record<AlertCueKind, number[]> = {
  agitationStart: [0, 500],
  agitationEnd: [0],
  drainWarning: [0, 1000],
  stepEnd: [0, 600, 600, 600],
};
