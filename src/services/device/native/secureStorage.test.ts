import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { createFakeInstallationFlag } from '../../../testing/createFakeInstallationFlag';
import type { SecureStorage } from '../types';
import { createSecureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  setGenericPassword: jest.fn(async () => true),
  getGenericPassword: jest.fn(async () => ({ password: 'stored token' })),
  resetGenericPassword: jest.fn(),
}));

const SERVICE_OPTIONS = { service: 'app.wetside.session' };

let secureStorage: SecureStorage;

beforeEach(() => {
  jest.clearAllMocks();
  secureStorage = createSecureStorage(createFakeInstallationFlag());
});

test('the token is stored for this device only, without a biometric prompt', async () => {
  await secureStorage.writeToken('token');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    ...SERVICE_OPTIONS,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a token written by this installation is read from the keychain', async () => {
  await secureStorage.writeToken('token');

  expect(await secureStorage.readToken()).toBe('stored token');
  expect(getGenericPassword).toHaveBeenCalledWith(SERVICE_OPTIONS);
});

test('a token left by an earlier installation is removed instead of read', async () => {
  expect(await secureStorage.readToken()).toBeNull();
  expect(resetGenericPassword).toHaveBeenCalledWith(SERVICE_OPTIONS);
});

test('an absent entry reads as null', async () => {
  await secureStorage.writeToken('token');
  jest.mocked(getGenericPassword).mockResolvedValueOnce(false);

  expect(await secureStorage.readToken()).toBeNull();
});

test('a write that the keychain refuses is an error', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(secureStorage.writeToken('token')).rejects.toThrow('refused');
});
