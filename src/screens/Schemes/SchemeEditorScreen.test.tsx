import { screen } from '@testing-library/react-native';
import { buildCombination, buildScheme } from '../../testing/builders';
import {
  listStoredCombinations,
  renderAppWith,
} from '../../testing/editorActions';
import type { FakeServices } from '../../testing/fakes/services';
import { advanceClock, enterText, press } from '../../testing/renderApp';

const KODAK_SCHEME_ID = 'a622f70b-fa88-5af4-85fe-deac307736c5';

let services: FakeServices;

beforeEach(async () => {
  services = await renderAppWith({
    combinations: [buildCombination()],
    schemes: [buildScheme()],
  });
  await press('Settings', 'tab');
  await press(/Agitation schemes/);
});

test('the preview follows the fields', async () => {
  await press('New scheme');
  expect(screen.getByText('8 agitations · 1:40 in all')).toBeOnTheScreen();

  await enterText('Then every', '120');

  expect(screen.getByText('4 agitations · 1:00 in all')).toBeOnTheScreen();
});

test('a value past its limit gets an inline error and disables Save', async () => {
  await press(/^Gentle inversions/);

  await enterText('Agitate for', '90');

  expect(screen.getByText('Enter 0 to 60 seconds')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('an interval of 0 gets an error that names the limit', async () => {
  await press('New scheme');

  await enterText('Then every', '0');

  expect(
    screen.getByText('Enter 1 to 600 seconds, or choose Continuous'),
  ).toBeOnTheScreen();
});

test('an interval over 600 s becomes custom events that keep the first agitation', async () => {
  await press('New scheme');
  await enterText('Then every', '900');

  await press('Fill custom events');

  expect(screen.getByLabelText('Agitation 1, for')).toHaveDisplayValue('30');
  expect(screen.getByLabelText('Agitation 2 at, minutes')).toHaveDisplayValue(
    '15',
  );
});

test("a maker's scheme starts a copy", async () => {
  await press('Kodak');
  await enterText('Name', 'My Kodak');

  await press('Save');

  expect(screen.getByRole('button', { name: 'My Kodak' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Kodak' })).toBeOnTheScreen();
});

test('Cancel asks before discarding a preset', async () => {
  await press('New scheme');
  await press('Semi-stand');

  await press('Cancel');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('editing a scheme in use names its combinations before it saves', async () => {
  await press(/^Gentle inversions/);
  await press('Continuous', 'radio');

  await press('Save');
  expect(screen.getAllByText('HP5 Plus · ID-11 1+1')).not.toHaveLength(0);
  await press('Save for all');

  expect(screen.getByText(/^The whole time\s+Used by 1/)).toBeOnTheScreen();
});

test('deleting a scheme in use gives its combinations the chosen one', async () => {
  await press(/^Gentle inversions/);
  await press('Delete scheme');

  await press('Kodak', 'radio');
  await press('Delete');
  await advanceClock(services, 0);

  expect(listStoredCombinations(services)).toMatchObject([
    { agitationSchemeId: KODAK_SCHEME_ID },
  ]);
});
