import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Notification,
  type NotificationAndroid,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { AlertOptions, Notifications, NotifiedCueKind } from '../types';
import {
  createCountdownChannel,
  createCueChannel,
  getCueChannelId,
} from './androidChannels';
import type { InstallationFlag } from './installationFlag';
import { pendingNotifications } from './pendingNotifications';

const COUNTDOWN_ID = 'countdown';
const NOTIFIED_CUE_KINDS: NotifiedCueKind[] = ['agitationStart', 'stepEnd'];
/** Android 13 introduced the permission prompt. */
const PERMISSION_PROMPT_API_LEVEL = 33;

/** Notifee renders an Android notification's title and body as HTML. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

function buildNotification(
  { id, title, body }: { id: string; title: string; body: string },
  android: NotificationAndroid,
): Notification {
  return {
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      smallIcon: 'ic_notification',
      color: '#C2410C',
      visibility: AndroidVisibility.PUBLIC,
      lightUpScreen: false,
      pressAction: { id: 'default' },
      ...android,
    },
  };
}

async function isAnyCueChannelBlocked(options: AlertOptions): Promise<boolean> {
  const blockedStates = await Promise.all(
    NOTIFIED_CUE_KINDS.map(kind =>
      notifee.isChannelBlocked(getCueChannelId(kind, options)),
    ),
  );
  return blockedStates.includes(true);
}

/**
 * Android reports a permission that was never requested as denied;
 * `permissionRequested` tells the two apart.
 */
export function createAndroidNotifications(
  permissionRequested: InstallationFlag,
): Notifications {
  return {
    ...pendingNotifications,
    // Android throws above 500 alarms per app.
    capabilities: {
      pendingLimit: 200,
      soundsInForeground: true,
      bypassesSilentMode: true,
    },

    async getPermission(options) {
      const settings = await notifee.getNotificationSettings();
      if (settings.authorizationStatus !== AuthorizationStatus.AUTHORIZED) {
        const canPrompt =
          Number(Platform.Version) >= PERMISSION_PROMPT_API_LEVEL &&
          !(await permissionRequested.isSet());
        return canPrompt ? 'undetermined' : 'denied';
      }
      if (await isAnyCueChannelBlocked(options)) {
        return 'denied';
      }
      return settings.android.alarm === AndroidNotificationSetting.DISABLED
        ? 'exactAlarmsDenied'
        : 'granted';
    },

    async requestPermission() {
      await notifee.requestPermission();
      await permissionRequested.set();
    },

    openSettings: permission =>
      permission === 'exactAlarmsDenied'
        ? notifee.openAlarmPermissionSettings()
        : notifee.openNotificationSettings(),

    async schedule(notification) {
      await notifee.createTriggerNotification(
        buildNotification(notification, {
          channelId: await createCueChannel(notification.kind, notification),
          category: AndroidCategory.ALARM,
          timeoutAfter: notification.timeoutMs,
        }),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: notification.atMs,
          // Doze delays every other alarm type.
          alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
        },
      );
    },

    async dismissDelivered() {
      for (const { id } of await notifee.getDisplayedNotifications()) {
        if (id && id !== COUNTDOWN_ID) {
          await notifee.cancelDisplayedNotification(id);
        }
      }
    },

    // Android mutes no notification in the foreground.
    subscribeToMuted: () => () => {},

    async showCountdown({ title, body, endAtMs }) {
      const channelId = await createCountdownChannel();
      await notifee.displayNotification(
        buildNotification(
          { id: COUNTDOWN_ID, title, body },
          {
            channelId,
            ongoing: true,
            autoCancel: false,
            onlyAlertOnce: true,
            showChronometer: true,
            chronometerDirection: 'down',
            timestamp: endAtMs,
            // Notifee rejects a timeout of 0 or less.
            timeoutAfter: Math.max(endAtMs - Date.now(), 1),
          },
        ),
      );
    },

    hideCountdown: () => notifee.cancelDisplayedNotification(COUNTDOWN_ID),
  };
}

/**
 * Runs `listener` after each cue that Android delivers while the app is in the
 * background or not running. iOS reports no background deliveries.
 */
export function registerCueDeliveryListener(
  listener: () => Promise<void>,
): void {
  notifee.onBackgroundEvent(async ({ type, detail }) => {
    // `listener` may post the countdown, whose delivery would call it again.
    if (
      type === EventType.DELIVERED &&
      detail.notification?.id !== COUNTDOWN_ID
    ) {
      await listener();
    }
  });
}
