import { act, screen } from '@testing-library/react-native';
import type { Combination } from '../../../src/domain/combination';
import { formatFilmName } from '../../../src/domain/filmName';
import { flushPromises } from '../../../src/testing/fakes/clock';
import type { FakeServices } from '../../../src/testing/fakes/services';
import { press, renderApp } from '../../../src/testing/renderApp';
import { createFakeServer, type FakeServer } from '../../fakeServer';
import {
  createPhoneServices,
  type PhoneOptions,
} from '../../fakeServer/testing';

export function createServer(combinations: Combination[]): FakeServer {
  const server = createFakeServer();
  server.seedData({ combinations });
  return server;
}

export async function openCommunity(
  server: FakeServer,
  options?: PhoneOptions,
): Promise<FakeServices> {
  const services = await renderApp(await createPhoneServices(server, options));
  await press('Community', 'tab');
  return services;
}

/** Stores an author's change on the server, and announces it. */
export async function publishRecord(server: FakeServer, record: Combination) {
  server.seedData({ combinations: [record] });
  server.state.publishEvent({ type: 'community', combinationId: record.id });
  await act(flushPromises);
}

export async function setConnected(
  services: FakeServices,
  isConnected: boolean,
) {
  await act(async () => {
    services.connectivity.setConnected(isConnected);
    await flushPromises();
  });
}

export function getListProps() {
  return screen.UNSAFE_getByProps({ testID: 'community-list' }).props;
}

/** Reads the list's data, because recycled cells are not in display order. */
export function listRowFilms(): string[] {
  return getListProps().data.map(formatFilmName);
}
