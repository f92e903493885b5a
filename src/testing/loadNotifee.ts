import { NativeModules, Platform } from 'react-native';

const NATIVE_METHOD_NAMES = [
  'addListener',
  'cancelAllNotificationsWithIds',
  'cancelTriggerNotificationsWithIds',
  'createChannel',
  'createTriggerNotification',
  'displayNotification',
  'openAlarmPermissionSettings',
  'openNotificationSettings',
  'removeListeners',
];

/**
 * A `jest.mock` factory: the real Notifee over an inert native module, so that
 * the library's own validators check every argument.
 */
export function loadNotifee(platform: 'android' | 'ios'): unknown {
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 34,
    requestPermission: async () => ({}),
    ...Object.fromEntries(
      NATIVE_METHOD_NAMES.map(name => [name, async () => {}]),
    ),
  };
  return jest.requireActual('@notifee/react-native');
}
