import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking } from 'react-native';

import type { NotificationPermission, Notifications } from '../types';
import { pendingNotifications } from './pendingNotifications';
import { getSoundName } from './soundName';

const PERMISSIONS: Record<AuthorizationStatus, NotificationPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  // Provisional notifications are delivered without sound.
  [AuthorizationStatus.PROVISIONAL]: 'denied',
};

export const iosNotifications: Notifications = {
  ...pendingNotifications,
  // iOS keeps 64 pending notifications and silently discards the others.
  capabilities: {
    pendingLimit: 60,
    soundsInForeground: false,
    bypassesSilentMode: false,
  },

  async getPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return PERMISSIONS[authorizationStatus];
  },

  async requestPermission() {
    await notifee.requestPermission({
      alert: true,
      sound: true,
      badge: false,
      carPlay: false,
    });
  },

  openSettings: () => Linking.openSettings(),

  async schedule({ id, kind, atMs, title, body, sound }) {
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        ios: {
          sound: `${getSoundName(sound, kind)}.wav`,
          interruptionLevel: 'timeSensitive',
          threadId: 'timer',
          // The app plays the cue itself while it is in the foreground.
          foregroundPresentationOptions: {
            alert: false,
            badge: false,
            banner: false,
            list: false,
            sound: false,
          },
        },
      },
      // iOS truncates to whole seconds; rounding halves the largest error.
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.round(atMs / 1000) * 1000,
      },
    );
  },

  dismissDelivered: () => notifee.cancelDisplayedNotifications(),

  subscribeToMuted: listener =>
    notifee.onForegroundEvent(({ type, detail }) => {
      if (type === EventType.DELIVERED && detail.notification?.id) {
        listener(detail.notification.id);
      }
    }),

  // An iOS notification cannot display a running countdown.
  showCountdown: async () => {},
  hideCountdown: async () => {},
};
