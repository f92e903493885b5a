import { Platform, Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import { ANDROID_VIBRATION_PATTERNS } from './vibrationPatterns';
import { vibrator } from './vibrator';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['leadIn', 'impactHeavy'],
  ['inversionTick', 'impactMedium'],
  ['control', 'impactLight'],
] as const)(
  '%s is the haptic tap %s, also in silent mode',
  (kind, expected) => {
    vibrator.vibrate(kind);

    expect(trigger).toHaveBeenCalledWith(expected, {
      ignoreAndroidSystemSettings: true,
    });
  },
);

test.each([
  ['android', [1, 600, 200, 600, 200, 600]],
  ['ios', [0, 600, 600, 600]],
] as const)('a step end vibrates with the %s pattern', (platform, expected) => {
  Platform.OS = platform;

  vibrator.vibrate('stepEnd');

  expect(Vibration.vibrate).toHaveBeenCalledWith(expected);
});

test.each(Object.entries(ANDROID_VIBRATION_PATTERNS))(
  'the Android pattern for %s lasts longer than one second',
  (_kind, pattern) => {
    expect(pattern.reduce((sum, lengthMs) => sum + lengthMs)).toBeGreaterThan(
      1000,
    );
  },
);
