import { screen } from '@testing-library/react-native';
import { DEFAULT_PREFERENCES, LANGUAGES } from '../../domain/preferences';
import { i18n } from '../../i18n';
import {
  parseBackup,
  serializeBackup,
} from '../../services/storage/backupFile';
import { buildBackup, buildPickedFile } from '../../testing/backupBuilders';
import {
  buildCombination,
  buildStoredValues,
  type StoredData,
} from '../../testing/builders';
import {
  createFakeServices,
  type FakeServices,
} from '../../testing/fakes/services';
import { buildLogEntry, buildStoredLog } from '../../testing/logBuilders';
import {
  advanceClock,
  press,
  relaunchApp,
  renderApp,
} from '../../testing/renderApp';

const HP5 = buildCombination();
const TRI_X = buildCombination({ film: 'Tri-X 400' });
const BACKUP_TEXT = serializeBackup(
  buildBackup({
    combinations: [HP5, TRI_X],
    preferences: { ...DEFAULT_PREFERENCES, unit: 'F' },
  }),
);
const SHEET =
  'Film;ISO;Developer;Time;Temp\nFP4 Plus;125;ID-11;8,5;68\nDelta;100;ID-11;soon;20';

async function openBackup(data: StoredData = {}) {
  const services = createFakeServices();
  await services.storage.setMany(buildStoredValues(data));
  await renderApp(services);
  await press(i18n.t('common.tabs.Settings'), 'tab');
  await press(i18n.t('backup.title'));
  return services;
}

/** Presses a control whose work starts after its spinner has rendered. */
async function runAction(services: FakeServices, name: string | RegExp) {
  await press(name);
  await advanceClock(services, 0);
}

async function pickFile(
  services: FakeServices,
  rowLabel: string,
  text: string,
) {
  services.files.pickFile.mockResolvedValueOnce(buildPickedFile(text));
  await runAction(services, new RegExp(`^${rowLabel}`));
}

function getSavedFile(services: FakeServices) {
  const [file] = services.files.saveFile.mock.lastCall ?? [];
  return { name: file?.name, text: file?.text ?? '' };
}

test('Save a backup writes one dated file with the records', async () => {
  const services = await openBackup({ combinations: [HP5] });
  await runAction(services, 'Save a backup');

  const { name, text } = getSavedFile(services);
  expect(name).toMatch(/^wetside-backup-2027-01-1\d\.json$/);
  expect(parseBackup(text).combinations).toEqual([HP5]);
});

test('a file that could not be saved is reported', async () => {
  const services = await openBackup();
  services.files.saveFile.mockRejectedValueOnce(new Error('Disk is full'));
  await runAction(services, 'Save a backup');

  expect(screen.getByText('The file was not saved')).toBeOnTheScreen();
});

test('a backup that is too large to restore is not written', async () => {
  // Each character has three bytes in UTF-8.
  const services = await openBackup({
    entries: [{ key: 'unreadable/combination/1', value: '写'.repeat(7e6) }],
  });
  await runAction(services, 'Save a backup');

  expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
  expect(services.files.saveFile).not.toHaveBeenCalled();
});

test('an export is shown as busy before its work starts', async () => {
  const services = await openBackup();
  await press('Save a backup');

  expect(screen.getByRole('button', { name: 'Save a backup' })).toBeBusy();
  expect(services.files.saveFile).not.toHaveBeenCalled();
});

test('a restore is shown as busy before its work starts', async () => {
  const services = await openBackup();
  await pickFile(services, 'Restore a backup', BACKUP_TEXT);
  await press('Restore 2 items');

  expect(screen.getByRole('button', { name: 'Restore 2 items' })).toBeBusy();
  expect(services.storage.values.has(`combination/${HP5.id}`)).toBe(false);
});

test('the preview counts new and unchanged records, and writes nothing', async () => {
  const services = await openBackup({ combinations: [HP5] });
  await pickFile(services, 'Restore a backup', BACKUP_TEXT);

  expect(screen.getByText('New: 1 Unchanged: 1')).toBeOnTheScreen();
  expect(services.storage.values.has(`combination/${TRI_X.id}`)).toBe(false);
});

test('an empty phone restores the records and the settings', async () => {
  const services = await openBackup();
  await pickFile(services, 'Restore a backup', BACKUP_TEXT);
  await runAction(services, 'Restore 2 items');
  await relaunchApp(services);

  expect(
    screen.getByRole('button', { name: /Tri-X 400.*68\s°F/ }),
  ).toBeOnTheScreen();
});

test('a phone in use keeps its settings by default', async () => {
  const services = await openBackup({ combinations: [HP5] });
  await pickFile(services, 'Restore a backup', BACKUP_TEXT);
  await runAction(services, 'Restore 1 item');
  await relaunchApp(services);

  expect(
    screen.getByRole('button', { name: /Tri-X 400.*20\s°C/ }),
  ).toBeOnTheScreen();
});

test('a failed restore is shown and can be repeated', async () => {
  const services = await openBackup();
  await pickFile(services, 'Restore a backup', BACKUP_TEXT);
  services.storage.faults.failWrites = true;
  await runAction(services, 'Restore 2 items');
  expect(screen.getByText(/Could not save to this phone/)).toBeOnTheScreen();

  services.storage.faults.failWrites = false;
  await runAction(services, 'Restore 2 items');
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
});

test('a restore that fails after its sheet is closed is still shown', async () => {
  const services = await openBackup();
  await pickFile(services, 'Restore a backup', BACKUP_TEXT);
  services.storage.faults.failWrites = true;
  await press('Restore 2 items');

  await press('Close');
  await advanceClock(services, 0);

  expect(screen.getByText(/Could not save to this phone/)).toBeOnTheScreen();
});

test.each([
  [/^Restore a backup/, 20],
  [/^Import combinations/, 1],
])(
  '%s refuses a file over %i MB without reading it',
  async (row, megabytes) => {
    const services = await openBackup();
    const readText = jest.fn();
    services.files.pickFile.mockResolvedValueOnce({
      name: 'large',
      byteCount: megabytes * 1e6 + 1,
      readText,
    });
    await runAction(services, row);

    expect(
      screen.getByText(`It is larger than the limit of ${megabytes} MB.`),
    ).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  },
);

test('a spreadsheet without a required column names it', async () => {
  await pickFile(await openBackup(), 'Import combinations', 'Film,ISO,Time');

  expect(
    screen.getByText('Add to the header row: Developer.'),
  ).toBeOnTheScreen();
});

test.each([
  'Time “soon”: Write one time, such as 9:45 or 9.75',
  'Row 2 · “8,5” read as 8:30 · “68” read as 20 °C',
])('the import preview says: %s', async text => {
  await pickFile(await openBackup(), 'Import combinations', SHEET);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('importing adds the valid rows to Library', async () => {
  const services = await openBackup();
  await pickFile(services, 'Import combinations', SHEET);
  await runAction(services, 'Import 1 combination');
  await relaunchApp(services);

  expect(
    screen.getByRole('button', { name: /^FP4 Plus.*8:30.*Mine/ }),
  ).toBeOnTheScreen();
});

test('a second import of the file has nothing to add', async () => {
  const services = await openBackup();
  await pickFile(services, 'Import combinations', SHEET);
  await runAction(services, 'Import 1 combination');
  await pickFile(services, 'Import combinations', SHEET);

  expect(
    screen.getByRole('button', { name: 'Nothing to import' }),
  ).toBeDisabled();
});

test.each(LANGUAGES)(
  'the template in %s imports as its example',
  async language => {
    const services = await openBackup({
      combinations: [HP5],
      preferences: { language, unit: 'F' },
    });
    await runAction(
      services,
      new RegExp(`^${i18n.t('backup.template.label')}`),
    );
    await pickFile(
      services,
      i18n.t('backup.import.open'),
      getSavedFile(services).text,
    );

    expect(
      screen.getByText(new RegExp(i18n.t('backup.import.duplicate'))),
    ).toBeOnTheScreen();
  },
);

test('the log is exported with durations, and with users’ text as text', async () => {
  const date = new Date(2027, 0, 3, 18, 5).toISOString();
  const entry = buildLogEntry({ date, dilution: '1:1', note: '=1+1' });
  const services = await openBackup({ entries: buildStoredLog([entry]) });
  await runAction(services, /^Export the log/);

  expect(getSavedFile(services).text.split('\r\n')).toEqual([
    '\ufeffDate,Film,EI,Developer,Dilution,Time,Temperature (°C),Rolls,Tank,Batch,Adjustments,Times run,Note',
    "2027-01-03 18:05,HP5 Plus,400,ID-11,'1:1,0:03:10,20,1,,,,Develop 3:10 · Stop 0:30 · Fix 5:00 · Wash 10:00,'=1+1",
    '',
  ]);
});
