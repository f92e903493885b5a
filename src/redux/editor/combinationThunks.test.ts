import type { Combination } from '../../domain/combination';
import { combinationInputSchema } from '../../domain/editing/combinationInput';
import { DEFAULT_SCHEME_ID } from '../../domain/editing/createCombination';
import { findRecord } from '../../domain/recordTable';
import { buildCombination, buildScheme } from '../../testing/builders';
import { startRuntime } from '../../testing/startRuntime';
import { sessionStored } from '../slices/accountSlice';
import {
  type PersonalRecords,
  personalRecordsStored,
} from '../slices/personalSlice';
import { saveCombinationEdit } from './combinationThunks';

const OPENED = buildCombination();

/** Saves an edit of `OPENED`, after sync has stored `records`. */
async function saveAfterSync(
  records: PersonalRecords,
  changes: Partial<Combination>,
) {
  const { store } = await startRuntime();
  store.dispatch(personalRecordsStored(records));
  const input = combinationInputSchema.parse({ ...OPENED, ...changes });
  await store.dispatch(saveCombinationEdit(OPENED.id, { input, changes }));
  return findRecord(store.getState().personal.combinations, OPENED.id);
}

test('keeps the fields that sync changed while the form was open', async () => {
  const synced = { ...OPENED, shared: true, notes: 'From the other phone' };

  expect(
    await saveAfterSync({ combinations: [synced] }, { ei: 800 }),
  ).toMatchObject({ ei: 800, shared: true, notes: 'From the other phone' });
});

test('saves the form as shown when it conflicts with the synced fields', async () => {
  const variations = [{ id: 'a', tempC: 22, seconds: 665, computed: true }];

  expect(
    await saveAfterSync(
      { combinations: [{ ...OPENED, process: 'c41' }] },
      { variations },
    ),
  ).toMatchObject({ process: 'bw', variations });
});

test('restores a record that sync deleted while the form was open', async () => {
  const tombstone = { ...OPENED, deleted: true, steps: [] };

  expect(
    await saveAfterSync({ combinations: [tombstone] }, { ei: 800 }),
  ).toMatchObject({ ei: 800, deleted: false, steps: OPENED.steps });
});

test('replaces a scheme that was deleted while the form was open', async () => {
  expect(
    await saveAfterSync(
      { combinations: [OPENED], schemes: [buildScheme({ deleted: true })] },
      { ei: 800 },
    ),
  ).toMatchObject({ agitationSchemeId: DEFAULT_SCHEME_ID });
});

test('copies a scheme of another account, which the server would refuse', async () => {
  const { store } = await startRuntime();
  const user = {
    id: 'second',
    email: 'second@example.com',
    displayName: 'Second',
    isCurator: false,
    termsAccepted: true,
    createdAt: OPENED.updatedAt,
  };
  const scheme = buildScheme({ ownerId: 'first' });
  store.dispatch(sessionStored({ token: 'token', user }));
  store.dispatch(personalRecordsStored({ schemes: [scheme] }));

  const input = combinationInputSchema.parse(OPENED);
  await store.dispatch(saveCombinationEdit(OPENED.id, { input, changes: {} }));

  const { combinations, schemes } = store.getState().personal;
  const schemeId = findRecord(combinations, OPENED.id)?.agitationSchemeId ?? '';
  expect(schemes[schemeId]).toMatchObject({
    name: scheme.name,
    ownerId: user.id,
  });
});
