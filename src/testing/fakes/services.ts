import type {
  CueKind,
  DeviceServices,
  Files,
  ImagePicker,
  Links,
  Network,
  NotificationCapabilities,
  Sharing,
  SoundPlayer,
  Vibrator,
} from '../../services/device/types';
import { createFakeClock } from './clock';
import { createFakeAppLifecycle, createFakeConnectivity } from './deviceState';
import { UNREACHABLE_NETWORK } from './network';
import { createFakeNotifications, IOS_CAPABILITIES } from './notifications';
import { createFakeSecureStorage, createFakeStorage } from './storage';

interface FakeServicesOptions {
  /** Without a network, the phone is in airplane mode. */
  network?: Network;
  capabilities?: NotificationCapabilities;
  languageCodes?: string[];
}

export type FakeServices = ReturnType<typeof createFakeServices>;

function mockFunction<Fn extends (...args: never[]) => unknown>(
  implementation: (...args: Parameters<Fn>) => ReturnType<Fn>,
) {
  return jest.fn(implementation);
}

/** One phone. Pass the same services to a second app to simulate a relaunch. */
export function createFakeServices({
  network,
  capabilities = IOS_CAPABILITIES,
  languageCodes = ['en'],
}: FakeServicesOptions = {}) {
  const clock = createFakeClock();
  const played: { kind: CueKind; volume: number; atMs: number }[] = [];
  return {
    clock,
    appLifecycle: createFakeAppLifecycle(),
    connectivity: createFakeConnectivity(network !== undefined),
    network: network ?? UNREACHABLE_NETWORK,
    storage: createFakeStorage(),
    secureStorage: createFakeSecureStorage(),
    notifications: createFakeNotifications(clock, capabilities),
    soundPlayer: {
      played,
      load: mockFunction<SoundPlayer['load']>(async () => {}),
      play(kind: CueKind, volume: number) {
        played.push({ kind, volume, atMs: clock.getNowMs() });
      },
    },
    vibrator: { vibrate: mockFunction<Vibrator['vibrate']>(() => {}) },
    keepAwake: { setEnabled: jest.fn<void, [boolean]>() },
    systemBars: {
      setHidden: jest.fn<void, [boolean]>(),
      setScheme: jest.fn<void, ['light' | 'dark']>(),
    },
    locale: {
      getLanguageCodes: () => languageCodes,
      uses24HourClock: jest.fn(() => true),
    },
    files: {
      pickFile: mockFunction<Files['pickFile']>(async () => null),
      saveFile: mockFunction<Files['saveFile']>(async () => true),
    },
    imagePicker: {
      pickImage: mockFunction<ImagePicker['pickImage']>(async () => ({
        status: 'cancelled',
      })),
    },
    sharing: { shareText: mockFunction<Sharing['shareText']>(async () => {}) },
    links: {
      getInitialUrl: mockFunction<Links['getInitialUrl']>(async () => null),
      subscribe: mockFunction<Links['subscribe']>(() => () => {}),
      openUrl: mockFunction<Links['openUrl']>(async () => {}),
    },
  } satisfies DeviceServices & { soundPlayer: { played: unknown } };
}
