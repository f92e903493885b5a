import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { NavigationBar } from '@zoontek/react-native-navigation-bar';
import { Linking, Platform, Share, StatusBar } from 'react-native';

import { createNativeServices } from './createNativeServices';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@notifee/react-native', () =>
  jest.requireActual('../../../testing/loadNotifee').loadNotifee('ios'),
);
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('@zoontek/react-native-navigation-bar', () => ({
  NavigationBar: { setHidden: jest.fn(), setBarStyle: jest.fn() },
}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageCode: 'de' }, { languageCode: 'en' }],
}));
jest.mock('react-native-sound', () => ({}));
jest.mock('../network', () => ({ createNetwork: jest.fn() }));

const SHARE_LINK = 'https://wetside.example/c/1';

beforeEach(() => jest.clearAllMocks());

test.each([
  [
    'android',
    { pendingLimit: 200, soundsInForeground: true, bypassesSilentMode: true },
  ],
  [
    'ios',
    { pendingLimit: 60, soundsInForeground: false, bypassesSilentMode: false },
  ],
] as const)('%s gets its own notification adapter', (platform, expected) => {
  Platform.OS = platform;

  expect(createNativeServices().notifications.capabilities).toEqual(expected);
});

test('the database names are fixed, because renaming one would hide its data', () => {
  createNativeServices();

  expect(jest.mocked(createAsyncStorage).mock.calls).toEqual([
    ['installation'],
    ['wetside'],
  ]);
});

test.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])(
  'setting keep-awake to %s calls the matching function',
  (isEnabled, expectedFunction) => {
    createNativeServices().keepAwake.setEnabled(isEnabled);

    expect(expectedFunction).toHaveBeenCalledWith();
  },
);

test('hiding the system bars hides the status and navigation bars', () => {
  const setStatusBarHidden = jest
    .spyOn(StatusBar, 'setHidden')
    .mockReturnValue();

  createNativeServices().systemBars.setHidden(true);

  expect(setStatusBarHidden).toHaveBeenCalledWith(true, 'fade');
  expect(NavigationBar.setHidden).toHaveBeenCalledWith(true);
});

test.each([
  ['light', 'dark-content'],
  ['dark', 'light-content'],
] as const)('the %s theme gives the navigation bar %s', (scheme, expected) => {
  createNativeServices().systemBars.setScheme(scheme);

  expect(NavigationBar.setBarStyle).toHaveBeenCalledWith(expected);
});

test("language codes keep the user's order", () => {
  expect(createNativeServices().locale.getLanguageCodes()).toEqual([
    'de',
    'en',
  ]);
});

test('text is shared as the message', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });

  await createNativeServices().sharing.shareText(SHARE_LINK);

  expect(share).toHaveBeenCalledWith({ message: SHARE_LINK });
});

test('a link that opens the running app reaches the listener', () => {
  const listener = jest.fn();
  createNativeServices().links.subscribe(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: SHARE_LINK });

  expect(listener).toHaveBeenCalledWith(SHARE_LINK);
});

test('a cancelled timeout does not run', () => {
  const { clock } = createNativeServices();
  const firedDelaysMs: number[] = [];
  clock.scheduleTimeout(() => firedDelaysMs.push(100), 100);
  const cancelTimeout = clock.scheduleTimeout(() => firedDelaysMs.push(50), 50);

  cancelTimeout();
  jest.advanceTimersByTime(100);

  expect(firedDelaysMs).toEqual([100]);
});
