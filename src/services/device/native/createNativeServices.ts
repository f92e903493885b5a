import { Platform } from 'react-native';

import { createNetwork } from '../network';
import type { DeviceServices } from '../types';
import { createAndroidNotifications } from './androidNotifications';
import { appLifecycle } from './appLifecycle';
import { clock } from './clock';
import { createConnectivity } from './connectivity';
import { files } from './files';
import { imagePicker } from './imagePicker';
import { createInstallationFlag } from './installationFlag';
import { iosNotifications } from './iosNotifications';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { locale } from './locale';
import { createSecureStorage } from './secureStorage';
import { sharing } from './sharing';
import { createSoundPlayer } from './soundPlayer';
import { createStorage } from './storage';
import { systemBars } from './systemBars';
import { vibrator } from './vibrator';

export function createNativeServices(): DeviceServices {
  // A separate database, so that erasing the user's data keeps the flags.
  const flagStorage = createStorage('installation');
  return {
    clock,
    appLifecycle,
    connectivity: createConnectivity(),
    network: createNetwork(),
    storage: createStorage('wetside'),
    secureStorage: createSecureStorage(
      createInstallationFlag(flagStorage, 'tokenWritten'),
    ),
    notifications:
      Platform.OS === 'android'
        ? createAndroidNotifications(
            createInstallationFlag(
              flagStorage,
              'notificationPermissionRequested',
            ),
          )
        : iosNotifications,
    soundPlayer: createSoundPlayer(),
    vibrator,
    keepAwake,
    systemBars,
    locale,
    files,
    imagePicker,
    sharing,
    links,
  };
}
