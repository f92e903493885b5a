import { act, fireEvent, screen } from '@testing-library/react-native';
import type { LogEntry } from '../../domain/log/logEntry';
import {
  buildCombination,
  buildScheme,
  buildStoredValues,
} from '../../testing/builders';
import { flushPromises } from '../../testing/fakes/clock';
import { createFakeServices } from '../../testing/fakes/services';
import { buildLogEntry, buildStoredLog } from '../../testing/logBuilders';
import {
  advanceClock,
  enterText,
  press,
  relaunchApp,
  renderApp,
} from '../../testing/renderApp';
import { buildRunSettings } from '../../testing/timerBuilders';

const HP5 = buildCombination();
const ENTRY = buildLogEntry({
  combinationId: HP5.id,
  note: 'Harbour at dusk',
  tempC: 22,
  settings: {
    ...buildRunSettings(22),
    tank: { presetId: null, volumeMl: 500 },
    batch: { id: 'deleted', name: 'December stock' },
    adjustments: {
      rotary: false,
      rotaryReductionPercent: 0,
      percent: -20,
      pushStops: 0,
    },
  },
});
const ORPHANED_ENTRY = buildLogEntry({
  film: 'Tri-X 400',
  manufacturer: '',
  date: '2026-12-15T12:00:00.000Z',
});

async function launchWithLog(entries: LogEntry[] = [ENTRY, ORPHANED_ENTRY]) {
  const services = createFakeServices();
  await services.storage.setMany(
    buildStoredValues({
      combinations: [HP5],
      schemes: [buildScheme()],
      preferences: { closedTankNoticeSeen: true },
      entries: buildStoredLog(entries),
    }),
  );
  return renderApp(services);
}

async function openEntry(name = /Harbour at dusk/) {
  const services = await launchWithLog();
  await press('Development log');
  await press(name);
  return services;
}

test('an empty log says how it fills', async () => {
  await launchWithLog([]);
  await press('Development log');

  expect(screen.getByText('Nothing developed yet')).toBeOnTheScreen();
});

test('entries are grouped by month, the latest first', async () => {
  await launchWithLog();
  await press('Development log');

  const headings = screen.getAllByRole('heading', { name: /20\d\d/ });
  expect(headings.map(heading => heading.props.children)).toEqual([
    'January 2027',
    'December 2026',
  ]);
});

test('a search keeps the entries whose note matches', async () => {
  await launchWithLog();
  await press('Development log');
  await enterText('Film, developer or note', 'harbour');

  expect(screen.getByText('Harbour at dusk')).toBeOnTheScreen();
  expect(screen.queryByText('Tri-X 400')).toBeNull();
});

test('a log that could not be read opens after a retry', async () => {
  const services = await launchWithLog();
  const { getMany } = services.storage;
  services.storage.getMany = keys =>
    keys.includes(`log/${ORPHANED_ENTRY.id}`)
      ? Promise.reject(new Error('Read failed'))
      : getMany(keys);
  await relaunchApp(services);
  await press('Development log');
  services.storage.getMany = getMany;
  await press('Try again');

  expect(screen.getByText('Tri-X 400')).toBeOnTheScreen();
});

test.each(['3:10', 'Planned 3:00', '500 ml', 'December stock', 'Time −20%'])(
  'an entry shows %s',
  async text => {
    await openEntry();
    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('an edited date, temperature and note survive a relaunch', async () => {
  const services = await openEntry();
  await press(/^Date,/);
  await press('7 Jan 2027', 'radio');
  await enterText('Temperature', '21,5');
  await enterText('Note', 'Thin <shadows> 🎞️');
  await press('Save');
  await relaunchApp(services);
  await press('Development log');

  expect(
    screen.getByRole('button', {
      name: /7 Jan 2027, 3:10, 21.5\s°C.*Thin <shadows> 🎞️/,
    }),
  ).toBeOnTheScreen();
});

test('a note over 500 characters cannot be saved', async () => {
  await openEntry();
  await enterText('Note', 'x'.repeat(501));

  expect(screen.getByText('Use at most 500 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a failed save is shown and keeps the typed note', async () => {
  const services = await openEntry();
  await enterText('Note', 'Dense');
  services.storage.faults.failWrites = true;
  await press('Save');

  expect(screen.getByText(/Could not save to this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dense');
});

test('leaving an edited entry asks first', async () => {
  await openEntry();
  await enterText('Note', 'Dense');
  await press('Back');

  expect(
    screen.getByRole('button', { name: 'Keep editing' }),
  ).toBeOnTheScreen();
});

test('a deleted entry leaves the list', async () => {
  await openEntry();
  await press('Delete');

  expect(screen.getByText('Tri-X 400')).toBeOnTheScreen();
  expect(screen.queryByText('Harbour at dusk')).toBeNull();
});

test('Undo brings a deleted entry back', async () => {
  await openEntry();
  await press('Delete');
  await press('Undo');

  expect(screen.getByText('Harbour at dusk')).toBeOnTheScreen();
});

test('a double tap on Delete leaves only the entry', async () => {
  await openEntry();
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await act(flushPromises);

  expect(screen.getByText('Tri-X 400')).toBeOnTheScreen();
});

test('an Undo that could not be stored can be retried', async () => {
  const services = await openEntry();
  await press('Delete');
  services.storage.faults.failWrites = true;
  await press('Undo');

  services.storage.faults.failWrites = false;
  await press('Try again');

  expect(screen.getByText('Harbour at dusk')).toBeOnTheScreen();
});

test('an entry without its combination is readable but not repeatable', async () => {
  await openEntry(/^Tri-X 400/);

  expect(screen.getByText('3:10')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Develop again' })).toBeNull();
});

test('Detail lists the entries of its combination only', async () => {
  await launchWithLog();
  await press(/^Ilford HP5 Plus, ID-11/);

  expect(screen.getByText('3 Jan 2027')).toBeOnTheScreen();
  expect(screen.queryByText('15 Dec 2026')).toBeNull();
});

test('Develop again on an entry opens Setup with its time', async () => {
  await openEntry();
  await press('Develop again');

  // 11:05 at 22 °C, less 20%.
  expect(screen.getAllByText('8:52')[0]).toBeOnTheScreen();
});

test('two taps from launch repeat the latest run', async () => {
  await launchWithLog();
  await press(/^Develop again/);
  await press(/^Start/);

  expect(screen.getByRole('timer')).toHaveTextContent(/8:52/);
});

test('a finished run is in the log with the note from Done', async () => {
  const services = await launchWithLog([ENTRY]);
  await press(/^Develop again/);
  await press(/^Start/);
  await relaunchApp(services, 3_600_000);
  await enterText('Note', 'Second roll');
  await press('Save and close');
  await advanceClock(services, 0);
  await relaunchApp(services);
  await press('Development log');

  expect(screen.getByText('2 runs')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /8:52, 22\s°C.*Second roll/ }),
  ).toBeOnTheScreen();
});
