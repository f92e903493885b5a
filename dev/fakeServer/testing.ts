import type { User } from '../../src/services/api/types';
import { buildEntry } from '../../src/services/storage/recordType';
import { userRecord } from '../../src/services/storage/userRecord';
import { buildStoredValues, type StoredData } from '../../src/testing/builders';
import {
  createFakeServices,
  type FakeServices,
} from '../../src/testing/fakes/services';
import { createPreviewNetwork } from '../preview/services/network';
import type { FakeServer } from '.';
import { buildSession } from './users';

export interface PhoneOptions extends StoredData {
  /** The phone is signed in as this user. */
  user?: User;
  isConnected?: boolean;
}

/** Returns the services of a phone that reaches `server` while it is connected. */
export async function createPhoneServices(
  server: FakeServer,
  { user, isConnected = true, entries = [], ...storedData }: PhoneOptions = {},
): Promise<FakeServices> {
  const services = createFakeServices();
  services.connectivity.setConnected(isConnected);
  services.network = createPreviewNetwork(
    services.connectivity,
    server.connectPhone(services.clock),
  );
  await services.storage.setMany(
    buildStoredValues({
      ...storedData,
      entries: user ? [...entries, buildEntry(userRecord, user)] : entries,
    }),
  );
  if (user) {
    server.seedData({ users: [user] });
    await services.secureStorage.writeToken(buildSession(user).token);
  }
  return services;
}
