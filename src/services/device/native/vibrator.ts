import { Platform, Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import type { Vibrator } from '../types';
import {
  ANDROID_VIBRATION_PATTERNS,
  IOS_VIBRATION_PATTERNS,
} from './vibrationPatterns';

const HAPTIC_TYPES = {
  leadIn: 'impactHeavy',
  inversionTick: 'impactMedium',
  control: 'impactLight',
} as const;

export const vibrator: Vibrator = {
  vibrate(kind) {
    if (kind === 'leadIn' || kind === 'inversionTick' || kind === 'control') {
      trigger(HAPTIC_TYPES[kind], { ignoreAndroidSystemSettings: true });
      return;
    }
    const patterns =
      Platform.OS === 'android'
        ? ANDROID_VIBRATION_PATTERNS
        : IOS_VIBRATION_PATTERNS;
    // iOS ignores a pattern while another one is running.
    Vibration.cancel();
    Vibration.vibrate(patterns[kind]);
  },
};
