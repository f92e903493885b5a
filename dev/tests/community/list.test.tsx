import { act, screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../src/testing/fakes/services';
import {
  advanceClock,
  enterText,
  press,
  relaunchApp,
} from '../../../src/testing/renderApp';
import type { FakeServer } from '../../fakeServer';
import { buildSharedRecord } from '../../fakeServer/sharedRecords';
import {
  createServer,
  getListProps,
  listRowFilms,
  openCommunity,
  publishRecord,
  setConnected,
} from './testbed';

const HP5 = buildSharedRecord({ ratingAvg: 4.8, ratingCount: 40 });
const FP4 = buildSharedRecord({
  film: 'FP4 Plus',
  ei: 125,
  ratingAvg: 5,
  ratingCount: 1,
  useCount: 9,
});
const BOTH_FILMS = ['Ilford HP5 Plus', 'Ilford FP4 Plus'];
const SERVER_ERROR = { status: 503, code: 'unavailable' } as const;

let server: FakeServer;

beforeEach(() => {
  server = createServer([FP4, HP5]);
});

const countListRequests = () =>
  server.requestLines.filter(line => line === 'GET /community').length;

async function search(services: FakeServices, text: string) {
  await enterText('Film or developer', text);
  await advanceClock(services, 250);
}

describe('finding a record', () => {
  test('a signed-out user sees the list and a sign-in banner', async () => {
    await openCommunity(server);
    expect(listRowFilms()).toEqual(BOTH_FILMS);
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  test('a sort reorders the rows', async () => {
    await openCommunity(server);
    await press('Most used', 'radio');
    expect(listRowFilms()).toEqual([...BOTH_FILMS].reverse());
  });

  test('a filter narrows the rows', async () => {
    await openCommunity(server);
    await press('Filters');
    await press('Film');
    await enterText('Search this list', 'fp4');
    await press('Ilford FP4 Plus', 'radio');
    expect(listRowFilms()).toEqual(['Ilford FP4 Plus']);
  });

  test('typing sends one request, after a pause', async () => {
    const services = await openCommunity(server);
    await enterText('Film or developer', 'f');
    await advanceClock(services, 100);
    await search(services, 'fp4');
    expect(countListRequests()).toBe(2);
  });

  test('a slow response to an earlier search is discarded', async () => {
    const services = await openCommunity(server);
    server.setFaults([{ request: 'GET /community', delayMs: 1000, count: 1 }]);
    await search(services, 'hp5');
    await search(services, 'fp4');
    await advanceClock(services, 1000);
    expect(listRowFilms()).toEqual(['Ilford FP4 Plus']);
  });

  test('a search without results offers the whole list', async () => {
    await search(await openCommunity(server), 'velvia');
    await press('Show all');
    expect(listRowFilms()).toEqual(BOTH_FILMS);
  });

  test('the next page is requested at the end of the list', async () => {
    server.seedData({
      combinations: Array.from({ length: 25 }, () => buildSharedRecord()),
    });
    await openCommunity(server);
    await act(async () => getListProps().onEndReached());
    expect(listRowFilms()).toHaveLength(27);
  });

  test('pull to refresh shows a record that no event announced', async () => {
    await openCommunity(server);
    server.seedData({ combinations: [buildSharedRecord({ film: 'SFX 200' })] });
    await act(async () => getListProps().refreshControl.props.onRefresh());
    expect(listRowFilms()).toContain('Ilford SFX 200');
  });
});

describe('without the server', () => {
  async function relaunchOffline() {
    const services = await openCommunity(server);
    await setConnected(services, false);
    await relaunchApp(services);
    await press('Community', 'tab');
    return services;
  }

  test('the cache survives a relaunch and is tagged Offline', async () => {
    await relaunchOffline();
    expect(listRowFilms()).toEqual(BOTH_FILMS);
    expect(screen.getByText('Offline')).toBeVisible();
  });

  test('the cache can be searched', async () => {
    await search(await relaunchOffline(), 'fp4');
    expect(listRowFilms()).toEqual(['Ilford FP4 Plus']);
  });

  test('the list loads by itself after reconnecting', async () => {
    const services = await openCommunity(server, { isConnected: false });
    await setConnected(services, true);
    expect(listRowFilms()).toEqual(BOTH_FILMS);
  });

  test('a server error can be retried', async () => {
    server.setFaults([
      { request: 'GET /community', error: SERVER_ERROR, count: 1 },
    ]);
    await openCommunity(server);
    await press('Try again');
    expect(listRowFilms()).toEqual(BOTH_FILMS);
  });
});

describe('live updates', () => {
  test('a rating changes its row without moving it', async () => {
    await openCommunity(server);
    server.state.publishEvent({
      type: 'rating',
      combinationId: FP4.id,
      ratingAvg: 5,
      ratingCount: 99,
    });
    expect(await screen.findByText(/99 ratings/)).toBeVisible();
    expect(listRowFilms()).toEqual(BOTH_FILMS);
  });

  test('a new share waits until the user asks for it', async () => {
    const services = await openCommunity(server);
    await publishRecord(server, buildSharedRecord({ film: 'SFX 200' }));
    await advanceClock(services, 2000);
    expect(listRowFilms()).toEqual(BOTH_FILMS);
    await press('Show new combinations');
    expect(listRowFilms()).toContain('Ilford SFX 200');
  });

  test('a withdrawn record keeps its position and says so', async () => {
    await openCommunity(server);
    await publishRecord(server, { ...HP5, shared: false });
    expect(screen.getByText('No longer in Community')).toBeVisible();
    expect(listRowFilms()).toEqual(BOTH_FILMS);
  });
});
