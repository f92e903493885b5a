import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCombination, buildScheme } from '../../testing/builders';
import { openCatalogueRecord } from '../../testing/catalogueActions';
import {
  listStoredCombinations,
  renderAppWith,
} from '../../testing/editorActions';
import { flushPromises } from '../../testing/fakes/clock';
import { enterText, press, renderApp } from '../../testing/renderApp';

async function openPublishedRecord() {
  const services = await renderApp();
  await openCatalogueRecord('hp5 id11 1:1', /ID-11 1\+1, EI 400/);
  return services;
}

async function openOwnRecord() {
  const services = await renderAppWith({
    combinations: [buildCombination()],
    schemes: [buildScheme()],
  });
  await press(/HP5 Plus/);
  return services;
}

test('acceptance check 11: editing a catalogue record makes an editable copy', async () => {
  const services = await openPublishedRecord();

  await press('Edit');
  expect(screen.getByText('Edit your own copy?')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Duplicate to mine'));
  await enterText('EI', '500');
  await press('Save');

  expect(listStoredCombinations(services)).toMatchObject([
    { source: 'mine', film: 'HP5 Plus', ei: 500, baseSeconds: 780 },
  ]);
});

test('Duplicate to mine keeps the source in the notes', async () => {
  const services = await openPublishedRecord();

  await press('Duplicate to mine');

  expect(listStoredCombinations(services)[0]?.notes).toMatch(/Source: Ilford/);
});

test('a catalogue record cannot be deleted', async () => {
  await openPublishedRecord();

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('Delete removes the record, and Undo brings it back', async () => {
  await openOwnRecord();
  await press('Delete');
  expect(screen.getByText('No combinations yet')).toBeOnTheScreen();

  await press('Undo');

  expect(screen.getByRole('button', { name: /HP5 Plus/ })).toBeOnTheScreen();
});

test('a double tap on Delete leaves only the deleted record', async () => {
  await openPublishedRecord();
  await press('Duplicate to mine');

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await act(flushPromises);

  expect(screen.getByText('Start timer')).toBeOnTheScreen();
});

test('a failed deletion is shown and keeps the record', async () => {
  const services = await openOwnRecord();
  services.storage.faults.failWrites = true;

  await press('Delete');

  expect(screen.getByText(/Could not save to this phone/)).toBeOnTheScreen();
  expect(screen.getByText('Start timer')).toBeOnTheScreen();
});
