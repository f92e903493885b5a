import { act, screen } from '@testing-library/react-native';
import { DEFAULT_SCHEME_ID } from '../../../src/domain/editing/createCombination';
import { buildCombination } from '../../../src/testing/builders';
import { openCatalogueRecord } from '../../../src/testing/catalogueActions';
import {
  enterDuration,
  listStoredCombinations,
} from '../../../src/testing/editorActions';
import {
  advanceClock,
  enterText,
  press,
  relaunchApp,
  renderApp,
} from '../../../src/testing/renderApp';
import { createFakeServer, type FakeServer } from '../../fakeServer';
import { createPhoneServices } from '../../fakeServer/testing';
import { FIXED_USER } from '../../fakeServer/users';

const CURATOR = { ...FIXED_USER, isCurator: true };
const RECORD = buildCombination({
  source: 'catalogue',
  agitationSchemeId: DEFAULT_SCHEME_ID,
  steps: [],
  publication: {
    page: '3',
    byManufacturer: true,
    rotary: false,
    agitationStated: true,
  },
});
const ROW_NAME = /HP5 Plus, ID-11 1\+1/;

let server: FakeServer;

beforeEach(() => {
  server = createFakeServer({ catalogue: [RECORD] });
});

async function launchApp(user = CURATOR) {
  const services = await renderApp(await createPhoneServices(server, { user }));
  await advanceClock(services, 100);
  return services;
}

async function openAdmin() {
  await press('Settings', 'tab');
  await press(/Catalogue admin/);
}

async function enterNewTime() {
  const services = await launchApp();
  await openAdmin();
  await press(ROW_NAME);
  await enterDuration('Base time', '14:00');
  return services;
}

const getServerRecord = () => server.state.combinations.get(RECORD.id);

test('a published time reaches the server and the list, on default steps', async () => {
  await enterNewTime();

  await press('Publish');

  expect(getServerRecord()).toMatchObject({
    baseSeconds: 840,
    steps: [],
    publication: RECORD.publication,
  });
  expect(screen.getByRole('button', { name: /14:00/ })).toBeOnTheScreen();
});

test('an edit keeps what another curator changed meanwhile', async () => {
  await enterNewTime();
  server.state.combinations.set(RECORD.id, { ...RECORD, notes: 'Checked' });

  await press('Publish');

  expect(getServerRecord()).toMatchObject({
    baseSeconds: 840,
    notes: 'Checked',
  });
});

test('a new record is published with its citation', async () => {
  await launchApp();
  await openAdmin();
  await press('Add a record');
  await enterText('Film', 'Test 100');
  await enterText('EI', '100');
  await enterText('Developer', 'Rodinal');
  await enterDuration('Base time', '9:00');
  await enterText('Citation', ' Club tests ');
  await press(/Published by the manufacturer/, 'switch');

  await press('Publish');

  expect([...server.state.combinations.values()].at(-1)).toMatchObject({
    film: 'Test 100',
    steps: [],
    publication: { citation: 'Club tests', byManufacturer: true },
  });
});

test('a caution is published with the record', async () => {
  await enterNewTime();
  await enterText('Caution', ' Test first ');

  await press('Publish');

  expect(getServerRecord()?.publication?.caution).toBe('Test first');
});

test('a citation past the limit blocks publishing', async () => {
  await enterNewTime();

  await enterText('Citation', 'x'.repeat(201));

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('an edit that failed offline is published after reconnecting', async () => {
  const { connectivity } = await enterNewTime();
  await act(async () => connectivity.setConnected(false));
  await press('Publish');
  expect(screen.getByText(/Could not reach the server/)).toBeOnTheScreen();

  await act(async () => connectivity.setConnected(true));
  await press('Publish');

  expect(getServerRecord()?.baseSeconds).toBe(840);
});

test('an unpublished edit and its citation survive a relaunch', async () => {
  const services = await enterNewTime();
  await enterText('Citation', 'Club tests');
  await advanceClock(services, 1000);
  await relaunchApp(services);
  await advanceClock(services, 100);
  await openAdmin();

  await press('Continue');
  await press('Publish');

  expect(getServerRecord()).toMatchObject({
    baseSeconds: 840,
    publication: { citation: 'Club tests' },
  });
});

test('a 403 offers "Duplicate to mine", which keeps the edits', async () => {
  const services = await enterNewTime();
  server.setCuratorFlag(false);
  await press('Publish');

  await press('Duplicate to mine');

  expect(listStoredCombinations(services)).toMatchObject([
    { source: 'mine', baseSeconds: 840 },
  ]);
  expect(getServerRecord()?.baseSeconds).toBe(780);
});

test('a record is retired only after a confirmation', async () => {
  await enterNewTime();
  await press('Retire this record');
  expect(getServerRecord()?.deleted).toBe(false);

  await press('Retire');

  expect(getServerRecord()?.deleted).toBe(true);
  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('Undo restores a retired record without the unpublished edit', async () => {
  await enterNewTime();
  await press('Retire this record');
  await press('Retire');

  await press('Undo');

  expect(getServerRecord()).toMatchObject({ deleted: false, baseSeconds: 780 });
  expect(screen.getByRole('button', { name: ROW_NAME })).toBeOnTheScreen();
});

test('a failed Undo of a retirement can be retried', async () => {
  await enterNewTime();
  await press('Retire this record');
  await press('Retire');
  server.setFaults([{ request: 'PUT /catalogue', lose: 'request', count: 1 }]);
  await press('Undo');

  await press('Try again');

  expect(getServerRecord()?.deleted).toBe(false);
});

test("a curator's Edit on Detail edits the catalogue record", async () => {
  await launchApp();
  await openCatalogueRecord('hp5', ROW_NAME);

  await press('Edit');

  expect(screen.getByRole('button', { name: 'Publish' })).toBeOnTheScreen();
});

test('a member is offered no Catalogue admin', async () => {
  await launchApp(FIXED_USER);

  await press('Settings', 'tab');

  expect(screen.queryByText('Catalogue admin')).toBeNull();
});
