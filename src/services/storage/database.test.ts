import { z } from 'zod';
import { createFakeStorage } from '../../testing/fakes/storage';
import { createDatabase, UNREADABLE_PREFIX } from './database';
import { buildEntry, type RecordType } from './recordType';

const noteRecord: RecordType<{ text: string }> = {
  name: 'note',
  schema: z.object({ text: z.string() }),
};

function createTestDatabase() {
  const storage = createFakeStorage();
  const onUnreadable = jest.fn();
  return {
    storage,
    onUnreadable,
    database: createDatabase(storage, { onUnreadable }),
  };
}

async function createDatabaseWithCorruptNote() {
  const context = createTestDatabase();
  const ids = [...'0123456789'];
  await context.database.write(
    ids.map(id => buildEntry(noteRecord, { text: id }, id)),
  );
  context.storage.values.set('note/4', '{"version":1,"da');
  return context;
}

test('reads back text unchanged', async () => {
  const { database } = createTestDatabase();
  const note = { text: 'Café <b> 现像 🎞️' };

  await database.write([buildEntry(noteRecord, note)]);

  expect(await database.readDocument(noteRecord)).toEqual(note);
});

test('loads nine records when the tenth is corrupt', async () => {
  const { database } = await createDatabaseWithCorruptNote();

  expect(await database.readCollection(noteRecord)).toHaveLength(9);
});

test('reports a corrupt record', async () => {
  const { database, onUnreadable } = await createDatabaseWithCorruptNote();

  await database.readCollection(noteRecord);

  expect(onUnreadable.mock.calls).toEqual([['note/4']]);
});

test('keeps a corrupt value after its key is written again', async () => {
  const { database, storage } = await createDatabaseWithCorruptNote();
  await database.readCollection(noteRecord);

  await database.write([buildEntry(noteRecord, { text: 'new' }, '4')]);

  expect(storage.values.get(`${UNREADABLE_PREFIX}note/4`)).toBe(
    '{"version":1,"da',
  );
});

test('migrates a value of an earlier version', async () => {
  const { database, storage } = createTestDatabase();
  storage.values.set('note', '{"version":1,"data":"plain"}');

  const note = await database.readDocument({
    ...noteRecord,
    migrations: [text => ({ text })],
  });

  expect(note).toEqual({ text: 'plain' });
});

test('treats a value of a later version as unreadable', async () => {
  const { database, storage, onUnreadable } = createTestDatabase();
  storage.values.set('note', '{"version":2,"data":{"text":"later"}}');

  expect(await database.readDocument(noteRecord)).toBeNull();
  expect(onUnreadable).toHaveBeenCalledWith('note');
});

test('rejects instead of reading as empty when storage fails', async () => {
  const { database, storage } = createTestDatabase();
  storage.faults.failReads = true;

  await expect(database.readCollection(noteRecord)).rejects.toThrow();
});

test('a failed write does not block the next', async () => {
  const { database, storage } = createTestDatabase();
  storage.faults.failWrites = true;
  await expect(
    database.write([buildEntry(noteRecord, { text: 'lost' })]),
  ).rejects.toThrow();

  storage.faults.failWrites = false;
  await database.write([buildEntry(noteRecord, { text: 'kept' })]);

  expect(await database.readDocument(noteRecord)).toEqual({ text: 'kept' });
});
