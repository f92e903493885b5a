import { buildCombination, buildScheme } from '../../testing/builders';
import { startRuntime } from '../../testing/startRuntime';
import { saveToLibrary } from './libraryThunks';
import { selectSchemesForRun } from './selectors';

it('runs a saved community record with its own version of a scheme', async () => {
  const { store } = await startRuntime();
  const oldScheme = buildScheme({ ownerId: 'author' });
  const newScheme = {
    ...oldScheme,
    intervalSeconds: 30,
    updatedAt: '2027-02-01T12:00:00.000Z',
  };
  const first = buildCombination({ source: 'community' });
  const second = buildCombination({ source: 'community' });
  await store.dispatch(saveToLibrary(first, [oldScheme]));
  await store.dispatch(saveToLibrary(second, [newScheme]));

  const schemesById = selectSchemesForRun(store.getState(), first.id);

  expect(schemesById[oldScheme.id]).toEqual(oldScheme);
});
