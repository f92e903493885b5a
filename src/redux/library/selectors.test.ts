import { buildCombination, buildScheme } from '../../testing/builders';
import { startRuntime } from '../../testing/startRuntime';
import { duplicateToMine } from '../editor/combinationThunks';
import { entriesReceived } from '../slices/communitySlice';
import { selectPersonalSchemes } from '../slices/personalSlice';
import { saveToLibrary } from './libraryThunks';
import { selectSchemesForRecord } from './selectors';

const OLD_SCHEME = buildScheme({ ownerId: 'author' });
const NEW_SCHEME = {
  ...OLD_SCHEME,
  intervalSeconds: 30,
  updatedAt: '2027-02-01T12:00:00.000Z',
};

const buildRecord = () =>
  buildCombination({ source: 'community', agitationSchemeId: OLD_SCHEME.id });

/** Saves one record, then receives another after its author edited their scheme. */
async function receiveEditedScheme() {
  const { store } = await startRuntime();
  const [saved, received] = [buildRecord(), buildRecord()];
  await store.dispatch(saveToLibrary(saved, [OLD_SCHEME]));
  store.dispatch(
    entriesReceived([
      { combination: received, schemes: [NEW_SCHEME], photos: [] },
    ]),
  );
  const getScheme = (id: string) =>
    selectSchemesForRecord(store.getState(), id)[OLD_SCHEME.id];
  return { store, saved, received, getScheme };
}

describe('of two community records with one scheme', () => {
  test('the saved one keeps its version when the other is saved', async () => {
    const { store, saved, received, getScheme } = await receiveEditedScheme();

    await store.dispatch(saveToLibrary(received));

    expect(getScheme(saved.id)).toEqual(OLD_SCHEME);
  });

  test('the later one is saved with the later version', async () => {
    const { store, received, getScheme } = await receiveEditedScheme();

    await store.dispatch(saveToLibrary(received));

    expect(getScheme(received.id)).toEqual(NEW_SCHEME);
  });

  test('the later one is duplicated with the later version', async () => {
    const { store, received } = await receiveEditedScheme();

    await store.dispatch(duplicateToMine(received));

    expect(selectPersonalSchemes(store.getState())).toMatchObject([
      { intervalSeconds: NEW_SCHEME.intervalSeconds },
    ]);
  });
});
