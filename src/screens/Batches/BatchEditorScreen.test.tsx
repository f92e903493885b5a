import { screen } from '@testing-library/react-native';
import { buildBatchEntry } from '../../services/storage/batchRecord';
import { enterText, press } from '../../testing/renderApp';
import { renderSetup } from '../../testing/renderSetup';
import {
  buildBatch,
  buildSetupEntry,
  CATALOGUE_IDS,
} from '../../testing/setupBuilders';

const batch = buildBatch({ developedRollCount: 8 });
const TETENAL_SETUP = buildSetupEntry(CATALOGUE_IDS.portraInTetenal);

async function openBatchEditor() {
  const services = await renderSetup({ entries: [buildBatchEntry(batch)] });
  await press('Chemistry batches');
  await press(/January kit/);
  return services;
}

test('creates a batch from the list of published rules', async () => {
  await renderSetup({});
  await press('Chemistry batches');

  await press('New batch');
  await press(/^Choose chemistry/);
  await press('XTOL stock', 'radio');
  await press('Save');

  expect(screen.getByText('0 of 15 rolls developed')).toBeOnTheScreen();
});

test('names the field that a new batch still needs', async () => {
  await renderSetup({});
  await press('Chemistry batches');

  await press('New batch');

  expect(screen.getByText('Still needed: Developer or kit')).toBeOnTheScreen();
});

test('applies a chosen batch to every step that it affects', async () => {
  await renderSetup({ entries: [buildBatchEntry(batch), TETENAL_SETUP] });

  await press('Chemistry batch');
  await press(/^January kit/, 'radio');

  expect(
    screen.getByLabelText('Colour developer, 3:45, instead of 3:15'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Bleach-fix, 10:00.*instead of 4:00/),
  ).toBeOnTheScreen();
});

test('suggests a batch of the same chemistry while none is chosen', async () => {
  await renderSetup({ entries: [buildBatchEntry(batch), TETENAL_SETUP] });

  await press('Use batch');

  expect(screen.getByText('Develop 3:45')).toBeOnTheScreen();
});

test("applies the user's own rule to the setup that created the batch", async () => {
  await renderSetup({ entries: [buildSetupEntry(CATALOGUE_IDS.hp5InId11)] });
  await press(/^More options/);
  await press('Chemistry batch');
  await press('New batch');

  await press('Increase Rolls developed');
  await press('Enter my own rule');
  await press('Extend the developer', 'switch');
  await press('Seconds', 'radio');
  await enterText('After 1 roll, add', '45');
  await press('Save');

  expect(
    screen.getByLabelText('Develop, 13:45, instead of 13:00'),
  ).toBeOnTheScreen();
});

test('corrects the roll count', async () => {
  await openBatchEditor();

  await press('Decrease Rolls developed');
  await press('Save');

  expect(screen.getByText('7 of 16 rolls developed')).toBeOnTheScreen();
});

test('credits the source of a published rule', async () => {
  await openBatchEditor();

  expect(screen.getByText(/Source: Tetenal, Colortec C-41/)).toBeOnTheScreen();
});

test('refuses a volume outside the limits', async () => {
  await openBatchEditor();

  await enterText('Volume', '1');

  expect(
    screen.getByText('Enter a value from 50 ml to 20000 ml'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('keeps the form when the save fails', async () => {
  const services = await openBatchEditor();
  services.storage.faults.failWrites = true;

  await enterText('Volume', '500');
  await press('Save');

  expect(screen.getByText(/Could not save to this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Volume')).toHaveDisplayValue('500');
});

test('restores a deleted batch with Undo', async () => {
  await openBatchEditor();
  await press('Delete batch');
  expect(screen.getByText('No batches yet')).toBeOnTheScreen();

  await press('Undo');

  expect(screen.getByText('8 of 16 rolls developed')).toBeOnTheScreen();
});
