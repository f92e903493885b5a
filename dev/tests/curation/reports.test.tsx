import { fireEvent, screen } from '@testing-library/react-native';
import { createId } from '../../../src/services/ids';
import { buildRecordWithPhotos } from '../../../src/testing/photoBuilders';
import { press, renderApp } from '../../../src/testing/renderApp';
import { createFakeServer, type FakeServer } from '../../fakeServer';
import { createPhoneServices } from '../../fakeServer/testing';
import { FIXED_USER, OTHER_USER } from '../../fakeServer/users';

const CURATOR = { ...FIXED_USER, isCurator: true };
const RECORD = buildRecordWithPhotos(OTHER_USER.id, 2);

let server: FakeServer;

beforeEach(() => {
  server = createFakeServer({ catalogue: [] });
  server.seedData({ combinations: [RECORD] });
});

function addReports(count: number, photoId?: string): void {
  for (const id of Array.from({ length: count }, createId)) {
    server.state.reports.set(id, {
      id,
      combinationId: RECORD.id,
      photoId,
      reason: 'spam',
      comment: 'An advert',
      createdAt: RECORD.updatedAt,
    });
  }
}

async function openReports() {
  await renderApp(await createPhoneServices(server, { user: CURATOR }));
  await press('Settings', 'tab');
  await press(/Reports/);
}

test('a report shows its comment, its author and the reported photo', async () => {
  addReports(1, RECORD.photos[1]?.id);

  await openReports();

  for (const text of ['An advert', 'by Ben', 'Reported photo']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('dismissing closes the report and leaves the record shared', async () => {
  addReports(1);
  await openReports();

  await press('Dismiss');

  expect(screen.getByText('No open reports')).toBeOnTheScreen();
  expect(server.state.combinations.get(RECORD.id)?.shared).toBe(true);
});

test('hiding a record closes all its reports', async () => {
  addReports(2);
  await openReports();

  screen
    .getAllByRole('button', { name: 'Hide' })
    .slice(0, 1)
    .forEach(button => fireEvent.press(button));
  await press('Hide for everyone');

  expect(screen.getByText('No open reports')).toBeOnTheScreen();
  expect(server.state.combinations.get(RECORD.id)?.shared).toBe(false);
});

test('a failed decision keeps the report and says why', async () => {
  addReports(1);
  await openReports();
  server.setFaults([{ request: 'POST /reports', lose: 'request' }]);

  await press('Dismiss');

  expect(screen.getByText('An advert')).toBeOnTheScreen();
  expect(screen.getByText(/Could not reach the server/)).toBeOnTheScreen();
});

test('a queue that failed to load is loaded by a retry', async () => {
  addReports(1);
  server.setFaults([{ request: 'GET /reports', lose: 'request', count: 1 }]);
  await openReports();

  await press('Try again');

  expect(screen.getByText('An advert')).toBeOnTheScreen();
});

test('the next page is appended to the queue', async () => {
  addReports(21);
  await openReports();

  await press('Show more');

  expect(screen.getAllByText('An advert')).toHaveLength(21);
});
