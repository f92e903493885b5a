import { selectExportedRecords } from '../../../src/redux/backup/backupSelectors';
import {
  createBackup,
  restoreBackup,
} from '../../../src/redux/backup/backupThunks';
import { selectLogEntries } from '../../../src/redux/slices/logSlice';
import { selectPersonalCombinations } from '../../../src/redux/slices/personalSlice';
import {
  type Backup,
  parseBackup,
} from '../../../src/services/storage/backupFile';
import { buildBatchEntry } from '../../../src/services/storage/batchRecord';
import { buildBackup } from '../../../src/testing/backupBuilders';
import { buildCombination, buildScheme } from '../../../src/testing/builders';
import { buildSavedEntry } from '../../../src/testing/buildSavedEntry';
import {
  buildLogEntry,
  buildStoredLog,
} from '../../../src/testing/logBuilders';
import { buildBatch } from '../../../src/testing/setupBuilders';
import { startRuntime } from '../../../src/testing/startRuntime';
import { createFakeServer } from '../../fakeServer';
import {
  createPhoneServices,
  type PhoneOptions,
} from '../../fakeServer/testing';
import { FIXED_USER, OTHER_USER } from '../../fakeServer/users';

const LATER = '2027-01-08T12:00:00.000Z';
const SYNC_DURATION_MS = 5000;
const COMBINATION = buildCombination();
const SCHEME = buildScheme();
const ENTRY = buildLogEntry({ combinationId: COMBINATION.id });
const BATCH = buildBatch();
const BACKUP = buildBackup({
  combinations: [COMBINATION],
  schemes: [SCHEME],
  logEntries: [ENTRY],
  batches: [BATCH],
});

async function startBackupPhone(
  options: PhoneOptions = {},
  server = createFakeServer({ catalogue: [] }),
) {
  const { store, services } = await startRuntime(
    await createPhoneServices(server, options),
  );
  return {
    store,
    services,
    getRecords: () => selectExportedRecords(store.getState()),
    exportBackup: async () => parseBackup(await store.dispatch(createBackup())),
    async restore(backup: Backup) {
      await store.dispatch(restoreBackup(backup));
      await services.clock.advance(SYNC_DURATION_MS);
    },
  };
}

function assignOwner(backup: Backup, ownerId: string | null): Backup {
  return {
    ...backup,
    combinations: backup.combinations.map(record => ({ ...record, ownerId })),
    schemes: backup.schemes.map(record => ({ ...record, ownerId })),
  };
}

test('a new phone exports the same backup that it restored', async () => {
  const oldPhone = await startBackupPhone({
    combinations: [COMBINATION],
    schemes: [SCHEME],
    preferences: { unit: 'F' },
    entries: [
      ...buildStoredLog([ENTRY]),
      buildBatchEntry(BATCH),
      buildSavedEntry(buildCombination({ source: 'community' })),
      { key: 'combination/broken', value: '{"vers' },
    ],
  });
  const backup = await oldPhone.exportBackup();
  const { services, restore } = await startBackupPhone();
  await restore(backup);
  const { store } = await startRuntime(services);

  expect(parseBackup(await store.dispatch(createBackup()))).toMatchObject({
    ...BACKUP,
    exportedAt: expect.any(String),
    saved: [backup.saved[0]],
    preferences: { unit: 'F' },
    unreadable: { 'combination/broken': '{"vers' },
  });
});

test('a backup holds neither the token nor the email address', async () => {
  const { store, services } = await startBackupPhone({ user: FIXED_USER });
  const text = await store.dispatch(createBackup());

  expect(text).not.toContain(await services.secureStorage.readToken());
  expect(text).not.toContain(FIXED_USER.email);
});

test('a backup leaves out deleted records', async () => {
  const phone = await startBackupPhone({
    combinations: [{ ...COMBINATION, deleted: true }],
    entries: buildStoredLog([{ ...ENTRY, deleted: true }]),
  });
  expect(await phone.exportBackup()).toMatchObject({
    combinations: [],
    logEntries: [],
  });
});

test('restoring twice writes nothing the second time', async () => {
  const { services, restore } = await startBackupPhone();
  await restore(BACKUP);
  const writeCount = services.storage.writes.length;
  await restore(BACKUP);

  expect(services.storage.writes).toHaveLength(writeCount);
});

test('a later edit on the phone is kept', async () => {
  const edited = { ...COMBINATION, baseSeconds: 800, updatedAt: LATER };
  const phone = await startBackupPhone({ combinations: [edited] });
  await phone.restore(BACKUP);

  expect(phone.getRecords().combinations).toEqual([edited]);
});

test('a later edit in the backup replaces the phone’s version', async () => {
  const edited = { ...ENTRY, note: 'Dense', updatedAt: LATER };
  const phone = await startBackupPhone({ entries: buildStoredLog([ENTRY]) });
  await phone.restore({ ...BACKUP, logEntries: [edited] });

  expect(phone.getRecords().logEntries).toEqual([edited]);
});

test('records deleted after the backup come back', async () => {
  const deletion = { deleted: true, updatedAt: LATER };
  const phone = await startBackupPhone({
    combinations: [{ ...COMBINATION, ...deletion }],
    entries: buildStoredLog([{ ...ENTRY, ...deletion }]),
  });
  await phone.restore(BACKUP);

  expect(phone.getRecords()).toMatchObject({
    combinations: [{ id: COMBINATION.id }],
    logEntries: [{ id: ENTRY.id }],
  });
});

test('all records are stored in one write', async () => {
  const { services, restore } = await startBackupPhone();
  const writeCount = services.storage.writes.length;
  await restore(BACKUP);

  expect(Object.keys(services.storage.writes[writeCount] ?? {})).toHaveLength(
    4,
  );
});

test('a failed write changes nothing', async () => {
  const phone = await startBackupPhone();
  const records = phone.getRecords();
  phone.services.storage.faults.failWrites = true;

  await expect(phone.restore(BACKUP)).rejects.toThrow();
  expect(phone.getRecords()).toBe(records);
});

describe('in the account that made the backup', () => {
  const ownBackup = assignOwner(BACKUP, FIXED_USER.id);

  async function restoreOver(
    serverChanges: Partial<typeof COMBINATION>,
    isConnected: boolean,
  ) {
    const server = createFakeServer({ catalogue: [] });
    const record = { ...COMBINATION, ownerId: FIXED_USER.id };
    const combinations = [{ ...record, ...serverChanges, updatedAt: LATER }];
    server.seedData({ schemes: ownBackup.schemes, combinations });
    const phone = await startBackupPhone(
      {
        user: FIXED_USER,
        isConnected,
        combinations: isConnected ? combinations : [],
      },
      server,
    );
    await phone.restore(ownBackup);
    phone.services.connectivity.setConnected(true);
    await phone.services.clock.advance(SYNC_DURATION_MS);
    return server.state.combinations.get(COMBINATION.id);
  }

  test('an old backup loses against a later edit on the server', async () => {
    expect(await restoreOver({ baseSeconds: 800 }, false)).toMatchObject({
      baseSeconds: 800,
    });
  });

  test('a deleted record comes back on the server too', async () => {
    expect(await restoreOver({ deleted: true }, true)).toMatchObject({
      deleted: false,
    });
  });
});

describe.each([
  ['another account’s', OTHER_USER.id],
  ['unowned', null],
])('%s records restored while signed in', (_name, ownerId) => {
  const backup = assignOwner(BACKUP, ownerId);

  test('are uploaded under new ids', async () => {
    const server = createFakeServer({ catalogue: [] });
    await (
      await startBackupPhone({ user: FIXED_USER }, server)
    ).restore(backup);

    const [uploaded] = [...server.state.combinations.values()];
    expect(uploaded).toMatchObject({
      film: 'HP5 Plus',
      ownerId: FIXED_USER.id,
    });
    expect(server.requestLines.join()).not.toMatch(
      new RegExp(`${COMBINATION.id}|${SCHEME.id}`),
    );
  });

  test('keep their log entries and scheme', async () => {
    const phone = await startBackupPhone({ user: FIXED_USER });
    await phone.restore(backup);

    expect(phone.getRecords().combinations).toMatchObject([
      {
        id: selectLogEntries(phone.store.getState())[0]?.combinationId,
        agitationSchemeId: phone.getRecords().schemes[0]?.id,
      },
    ]);
  });

  test('are not duplicated by a second restore', async () => {
    const { store, restore } = await startBackupPhone({ user: FIXED_USER });
    await restore(backup);
    await restore(backup);

    expect(selectPersonalCombinations(store.getState())).toHaveLength(1);
  });
});
