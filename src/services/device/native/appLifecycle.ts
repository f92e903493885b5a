import { AppState } from 'react-native';

import type { AppLifecycle } from '../types';

// The iOS state `inactive` (Control Centre, a call banner) counts as active:
// iOS still withholds the app's notifications, so the app must play the cues.
function isActive(): boolean {
  return AppState.currentState !== 'background';
}

export const appLifecycle: AppLifecycle = {
  isActive,
  subscribe(listener) {
    let wasActive = isActive();
    const subscription = AppState.addEventListener('change', () => {
      if (isActive() !== wasActive) {
        wasActive = !wasActive;
        listener(wasActive);
      }
    });
    return () => subscription.remove();
  },
};
