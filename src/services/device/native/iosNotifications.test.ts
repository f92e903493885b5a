import notifee, {
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Linking } from 'react-native';

import type { ScheduledNotification } from '../types';
import { iosNotifications } from './iosNotifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('../../../testing/loadNotifee').loadNotifee('ios'),
);

const NOW_MS = 1_800_000_000_000;
const CUE: ScheduledNotification = {
  id: 'cue-2',
  kind: 'agitationStart',
  atMs: NOW_MS + 30_000,
  title: 'Agitate',
  body: '10 s',
  timeoutMs: 10_000,
  sound: 'bell',
  vibrate: false,
  alertInSilent: false,
};

const createTrigger = jest.spyOn(notifee, 'createTriggerNotification');
const cancelTriggers = jest.spyOn(notifee, 'cancelTriggerNotifications');
jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);

beforeEach(() => jest.clearAllMocks());

test('a cue is time-sensitive and is not presented in the foreground', async () => {
  await iosNotifications.schedule(CUE);

  expect(createTrigger).toHaveBeenCalledWith(
    {
      id: 'cue-2',
      title: 'Agitate',
      body: '10 s',
      ios: {
        sound: 'bell_agitation_start.wav',
        interruptionLevel: 'timeSensitive',
        threadId: 'timer',
        foregroundPresentationOptions: {
          alert: false,
          badge: false,
          banner: false,
          list: false,
          sound: false,
        },
      },
    },
    { type: TriggerType.TIMESTAMP, timestamp: CUE.atMs },
  );
});

test('the time of a cue is rounded to the nearest second', async () => {
  await iosNotifications.schedule({ ...CUE, atMs: NOW_MS + 29_900 });

  expect(createTrigger.mock.lastCall?.[1]).toMatchObject({
    timestamp: NOW_MS + 30_000,
  });
});

test('cancelling passes the ids to Notifee', async () => {
  await iosNotifications.cancel(['cue-1', 'cue-2']);

  expect(cancelTriggers).toHaveBeenCalledWith(['cue-1', 'cue-2']);
});

test('cancelling no ids makes no call', async () => {
  await iosNotifications.cancel([]);

  expect(cancelTriggers).not.toHaveBeenCalled();
});

test("the scheduled ids are those of Notifee's triggers", async () => {
  jest.spyOn(notifee, 'getTriggerNotificationIds').mockResolvedValue(['cue-2']);

  expect(await iosNotifications.getScheduledIds()).toEqual(['cue-2']);
});

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['PROVISIONAL', 'denied'],
  ['AUTHORIZED', 'granted'],
] as const)('the status %s is the permission %s', async (status, expected) => {
  jest.spyOn(notifee, 'getNotificationSettings').mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  } as NotificationSettings);

  expect(await iosNotifications.getPermission(CUE)).toBe(expected);
});

test('the prompt asks only for alerts and sounds', async () => {
  const requestPermission = jest.spyOn(notifee, 'requestPermission');

  await iosNotifications.requestPermission();

  expect(requestPermission).toHaveBeenCalledWith({
    alert: true,
    sound: true,
    badge: false,
    carPlay: false,
  });
});

test("opening settings shows the app's page", async () => {
  await iosNotifications.openSettings('denied');

  expect(Linking.openSettings).toHaveBeenCalledWith();
});

test('dismissing the delivered cues removes every displayed notification', async () => {
  const cancel = jest
    .spyOn(notifee, 'cancelDisplayedNotifications')
    .mockResolvedValue();

  await iosNotifications.dismissDelivered();

  expect(cancel).toHaveBeenCalledWith();
});

test('only a delivery in the foreground is reported as muted', () => {
  const subscribe = jest
    .spyOn(notifee, 'onForegroundEvent')
    .mockReturnValue(() => {});
  const listener = jest.fn();
  iosNotifications.subscribeToMuted(listener);
  const emitEvent = subscribe.mock.lastCall?.[0];

  emitEvent?.({
    type: EventType.PRESS,
    detail: { notification: { id: 'cue-1' } },
  });
  emitEvent?.({
    type: EventType.DELIVERED,
    detail: { notification: { id: 'cue-2' } },
  });

  expect(listener.mock.calls).toEqual([['cue-2']]);
});
