import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createNetwork } from '../../../src/services/device/network';
import type {
  DeviceServices,
  SecureStorage,
} from '../../../src/services/device/types';
import {
  createFakeAppLifecycle,
  createFakeConnectivity,
} from '../../../src/testing/fakes/deviceState';
import {
  ANDROID_CAPABILITIES,
  createFakeNotifications,
  IOS_CAPABILITIES,
} from '../../../src/testing/fakes/notifications';
import { addStorageFaults } from '../../../src/testing/fakes/storage';
import type { FakeServer } from '../../fakeServer';
import { createPreviewClock } from './clock';
import { previewFiles, previewImagePicker } from './files';
import { createPreviewNetwork } from './network';
import { createPreviewSoundPlayer } from './soundPlayer';

export type PreviewServices = ReturnType<typeof createPreviewServices>;

declare global {
  interface Window {
    /** Lets the control panel and browser tests operate the stand-ins. */
    previewServices: PreviewServices;
    preparePreview?: (services: PreviewServices) => Promise<void>;
  }
}

const TOKEN_STORAGE_KEY = 'preview.token';

const secureStorage: SecureStorage = {
  readToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  writeToken: async token => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  removeToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};

/** URL parameters: `platform=ios`, `offline`, and `link=<launch URL>`. */
export function createPreviewServices(
  parameters: URLSearchParams,
  fakeServer?: FakeServer,
) {
  const clock = createPreviewClock();
  const connectivity = createFakeConnectivity(!parameters.has('offline'));
  const notifications = createFakeNotifications(
    clock,
    parameters.get('platform') === 'ios'
      ? IOS_CAPABILITIES
      : ANDROID_CAPABILITIES,
  );
  const sharedTexts: string[] = [];

  const services = {
    clock,
    appLifecycle: createFakeAppLifecycle(),
    connectivity,
    network: createPreviewNetwork(
      connectivity,
      fakeServer?.connectPhone(clock) ?? createNetwork(),
    ),
    storage: addStorageFaults(createAsyncStorage('wetside')),
    secureStorage,
    notifications,
    soundPlayer: createPreviewSoundPlayer(clock),
    vibrator: { vibrate() {} },
    keepAwake: { setEnabled() {} },
    systemBars: { setHidden() {}, setScheme() {} },
    locale: {
      getLanguageCodes: () =>
        navigator.languages.map(tag => new Intl.Locale(tag).language),
      uses24HourClock: () => true,
    },
    files: previewFiles,
    imagePicker: previewImagePicker,
    sharing: {
      async shareText(text: string) {
        sharedTexts.push(text);
      },
    },
    links: {
      getInitialUrl: async () => parameters.get('link'),
      subscribe: () => () => {},
      async openUrl(url: string) {
        window.open(url);
      },
    },
  } satisfies DeviceServices;

  return { ...services, sharedTexts, fakeServer };
}
