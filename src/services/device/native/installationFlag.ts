import type { KeyValueStorage } from '../types';

/** A fact about this installation of the app; uninstalling resets it. */
export interface InstallationFlag {
  isSet(): Promise<boolean>;
  set(): Promise<void>;
}

export function createInstallationFlag(
  storage: KeyValueStorage,
  key: string,
): InstallationFlag {
  return {
    isSet: async () => (await storage.getMany([key]))[key] === 'true',
    set: () => storage.setMany({ [key]: 'true' }),
  };
}
