import notifee, {
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';
import { findBestLanguageTag } from 'react-native-localize';

import { ALERT_SOUNDS } from '../../../domain/preferences';
import {
  createCountdownChannel,
  createCueChannel,
  getCueChannelId,
} from './androidChannels';
import NativeAlarmChannels from './specs/NativeAlarmChannels';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('../../../testing/loadNotifee').loadNotifee('android'),
);
jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));
jest.mock('./specs/NativeAlarmChannels', () => ({ createChannel: jest.fn() }));

const createNotifeeChannel = jest.spyOn(notifee, 'createChannel');

beforeEach(() => jest.clearAllMocks());

test('a channel that obeys silent mode is created through Notifee', async () => {
  await createCueChannel('stepEnd', {
    sound: 'bell',
    vibrate: true,
    alertInSilent: false,
  });

  expect(createNotifeeChannel).toHaveBeenCalledWith({
    id: 'bell_step_end.vibration.notification.v1',
    name: 'End of step · Bell · Vibration',
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PUBLIC,
    sound: 'bell_step_end',
    vibration: true,
    vibrationPattern: [1, 600, 200, 600, 200, 600],
    badge: false,
    lights: false,
  });
});

test('a channel that sounds in silent mode is created only by the Kotlin module', async () => {
  await createCueChannel('agitationStart', {
    sound: 'chime',
    vibrate: true,
    alertInSilent: true,
  });

  expect(NativeAlarmChannels?.createChannel).toHaveBeenCalledWith(
    'chime_agitation_start.vibration.alarm.v1',
    'Agitation · Chime · Vibration · Also in silent mode',
    'chime_agitation_start',
    [1, 200, 100, 200, 100, 500],
  );
  expect(createNotifeeChannel).not.toHaveBeenCalled();
});

test('an alarm channel without vibration has an empty pattern', async () => {
  await createCueChannel('stepEnd', {
    sound: 'beep',
    vibrate: false,
    alertInSilent: true,
  });

  expect(NativeAlarmChannels?.createChannel).toHaveBeenCalledWith(
    'beep_step_end.no_vibration.alarm.v1',
    'End of step · Beep · Also in silent mode',
    'beep_step_end',
    [],
  );
});

test('a Notifee channel without vibration has no pattern, which would enable it', async () => {
  await createCueChannel('stepEnd', {
    sound: 'beep',
    vibrate: false,
    alertInSilent: false,
  });

  expect(createNotifeeChannel).toHaveBeenCalledWith(
    expect.objectContaining({ vibration: false, vibrationPattern: undefined }),
  );
});

test('every combination of alert options has its own channel id', () => {
  const ids = ALERT_SOUNDS.flatMap(sound =>
    [true, false].flatMap(vibrate =>
      [true, false].map(alertInSilent =>
        getCueChannelId('stepEnd', { sound, vibrate, alertInSilent }),
      ),
    ),
  );

  expect(new Set(ids).size).toBe(12);
});

test('the countdown channel has no sound or vibration', async () => {
  await createCountdownChannel();

  expect(createNotifeeChannel).toHaveBeenCalledWith({
    id: 'countdown.v1',
    name: 'Running timer',
    importance: AndroidImportance.LOW,
    visibility: AndroidVisibility.PUBLIC,
    vibration: false,
    badge: false,
    lights: false,
  });
});

test("a channel is named in the phone's language", async () => {
  jest
    .mocked(findBestLanguageTag)
    .mockReturnValueOnce({ languageTag: 'de', isRTL: false });

  await createCountdownChannel();

  expect(createNotifeeChannel).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Laufender Timer' }),
  );
});
