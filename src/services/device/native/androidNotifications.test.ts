import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { createFakeInstallationFlag } from '../../../testing/createFakeInstallationFlag';
import type { Notifications, ScheduledNotification } from '../types';
import {
  createAndroidNotifications,
  registerCueDeliveryListener,
} from './androidNotifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('../../../testing/loadNotifee').loadNotifee('android'),
);
jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));
jest.mock('./specs/NativeAlarmChannels', () => ({ createChannel: jest.fn() }));

const NOW_MS = 1_800_000_000_000;
const CUE: ScheduledNotification = {
  id: 'cue-1',
  kind: 'stepEnd',
  atMs: NOW_MS + 60_000,
  title: 'Develop is over',
  body: 'Pour the stop bath',
  timeoutMs: 20_000,
  sound: 'chime',
  vibrate: true,
  alertInSilent: true,
};
const COMMON_OPTIONS = {
  smallIcon: 'ic_notification',
  color: '#C2410C',
  visibility: AndroidVisibility.PUBLIC,
  lightUpScreen: false,
  pressAction: { id: 'default' },
};

let notifications: Notifications;

beforeEach(() => {
  jest.restoreAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  notifications = createAndroidNotifications(createFakeInstallationFlag());
});

describe('schedule', () => {
  test('a cue is an alarm-clock trigger on the channel of its options', async () => {
    const createTrigger = jest.spyOn(notifee, 'createTriggerNotification');

    await notifications.schedule(CUE);

    expect(createTrigger).toHaveBeenCalledWith(
      {
        id: 'cue-1',
        title: 'Develop is over',
        body: 'Pour the stop bath',
        android: {
          ...COMMON_OPTIONS,
          channelId: 'chime_step_end.vibration.alarm.v1',
          category: AndroidCategory.ALARM,
          timeoutAfter: 20_000,
        },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: CUE.atMs,
        alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
      },
    );
  });

  test('markup in a step name is escaped', async () => {
    const createTrigger = jest.spyOn(notifee, 'createTriggerNotification');

    await notifications.schedule({ ...CUE, title: '<b>Bleach & fix' });

    expect(createTrigger.mock.lastCall?.[0].title).toBe(
      '&lt;b>Bleach &amp; fix',
    );
  });

  test('a time in the past is rejected', async () => {
    await expect(
      notifications.schedule({ ...CUE, atMs: NOW_MS - 1 }),
    ).rejects.toThrow('must be in the future');
  });
});

describe('countdown', () => {
  test('the countdown is a chronometer that removes itself at zero', async () => {
    const display = jest.spyOn(notifee, 'displayNotification');

    await notifications.showCountdown({
      title: 'Develop',
      body: 'HP5 Plus',
      endAtMs: NOW_MS + 90_000,
    });

    expect(display).toHaveBeenCalledWith({
      id: 'countdown',
      title: 'Develop',
      body: 'HP5 Plus',
      android: {
        ...COMMON_OPTIONS,
        channelId: 'countdown.v1',
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        showChronometer: true,
        chronometerDirection: 'down',
        timestamp: NOW_MS + 90_000,
        timeoutAfter: 90_000,
      },
    });
  });

  test('a countdown that has just ended is accepted', async () => {
    await expect(
      notifications.showCountdown({
        title: 'Develop',
        body: 'HP5 Plus',
        endAtMs: NOW_MS - 5,
      }),
    ).resolves.toBeUndefined();
  });

  test('hiding cancels the displayed countdown', async () => {
    const cancelDisplayed = jest.spyOn(notifee, 'cancelDisplayedNotification');

    await notifications.hideCountdown();

    expect(cancelDisplayed).toHaveBeenCalledWith('countdown');
  });
});

describe('permission', () => {
  function mockPhone({
    apiLevel = 34,
    authorizationStatus = AuthorizationStatus.AUTHORIZED,
    alarm = AndroidNotificationSetting.ENABLED,
    blockedChannelId = '',
  }) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(notifee, 'getNotificationSettings').mockResolvedValue({
      authorizationStatus,
      android: { alarm },
    } as NotificationSettings);
    jest
      .spyOn(notifee, 'isChannelBlocked')
      .mockImplementation(async id => id === blockedChannelId);
  }

  test.each([
    ['granted', 'everything is allowed', {}],
    [
      'undetermined',
      'Android 13 has not prompted yet',
      { apiLevel: 33, authorizationStatus: AuthorizationStatus.DENIED },
    ],
    [
      'denied',
      'notifications are off on Android 12, which has no prompt',
      { apiLevel: 32, authorizationStatus: AuthorizationStatus.DENIED },
    ],
    [
      'denied',
      'a channel in use is blocked',
      { blockedChannelId: 'chime_agitation_start.vibration.alarm.v1' },
    ],
    [
      'granted',
      'only an unused channel is blocked',
      { blockedChannelId: 'bell_step_end.vibration.alarm.v1' },
    ],
    [
      'exactAlarmsDenied',
      'exact alarms are off',
      { alarm: AndroidNotificationSetting.DISABLED },
    ],
  ])('is %s when %s', async (expected, _condition, phone) => {
    mockPhone(phone);

    expect(await notifications.getPermission(CUE)).toBe(expected);
  });

  test('is denied after the user refuses the prompt', async () => {
    mockPhone({ authorizationStatus: AuthorizationStatus.DENIED });

    await notifications.requestPermission();

    expect(await notifications.getPermission(CUE)).toBe('denied');
  });

  test.each([
    ['denied', 'openNotificationSettings'],
    ['exactAlarmsDenied', 'openAlarmPermissionSettings'],
  ] as const)(
    'settings for %s are opened with %s',
    async (permission, method) => {
      const openSettings = jest.spyOn(notifee, method);

      await notifications.openSettings(permission);

      expect(openSettings).toHaveBeenCalledWith();
    },
  );
});

describe('background events', () => {
  test.each([
    ['a delivered cue calls', EventType.DELIVERED, 'cue-1', 1],
    [
      'the delivered countdown does not call',
      EventType.DELIVERED,
      'countdown',
      0,
    ],
    [
      'a created trigger does not call',
      EventType.TRIGGER_NOTIFICATION_CREATED,
      'cue-1',
      0,
    ],
  ])('%s the listener', async (_event, type, id, expectedCallCount) => {
    const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
    const listener = jest.fn();
    registerCueDeliveryListener(listener);

    await onBackgroundEvent.mock.lastCall?.[0]({
      type,
      detail: { notification: { id } },
    });

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });
});

test('dismissing the delivered cues keeps the countdown', async () => {
  jest.spyOn(notifee, 'getDisplayedNotifications').mockResolvedValue(
    ['countdown', 'cue-1'].map(id => ({
      id,
      notification: { id },
      trigger: { type: TriggerType.TIMESTAMP, timestamp: NOW_MS },
    })),
  );
  const cancel = jest
    .spyOn(notifee, 'cancelDisplayedNotification')
    .mockResolvedValue();

  await notifications.dismissDelivered();

  expect(cancel.mock.calls).toEqual([['cue-1']]);
});
