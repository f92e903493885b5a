import type { InstallationFlag } from '../services/device/native/installationFlag';

export function createFakeInstallationFlag(): InstallationFlag {
  let isSet = false;
  return {
    isSet: async () => isSet,
    async set() {
      isSet = true;
    },
  };
}
