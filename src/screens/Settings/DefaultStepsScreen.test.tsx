import { screen } from '@testing-library/react-native';
import {
  enterDuration,
  enterRecipe,
  listStoredCombinations,
  pickValue,
} from '../../testing/editorActions';
import type { FakeServices } from '../../testing/fakes/services';
import {
  enterText,
  press,
  relaunchApp,
  renderApp,
} from '../../testing/renderApp';

let services: FakeServices;

beforeEach(async () => {
  services = await renderApp();
  await press('Settings', 'tab');
  await press(/^Default steps/);
});

test('edited default steps are shown after saving', async () => {
  await press(/^3\. Fix/);
  await enterText('Time, minutes', '3');
  await press('Save');

  expect(
    screen.getByText('Stop 0:30 · Fix 3:00 · Wash 10:00'),
  ).toBeOnTheScreen();
});

test('an added pre-soak starts a new combination after a relaunch', async () => {
  await press('Add step');
  await pickValue(/^Type/, 'presoak');
  await enterDuration('Time', '1:00');
  for (let count = 0; count < 4; count++) {
    await press('Move earlier');
  }
  await press('Save');

  await relaunchApp(services);
  await enterRecipe();
  await press('Save');

  const [combination] = listStoredCombinations(services);
  expect(combination?.steps.map(step => step.name)).toEqual([
    'Pre-soak',
    'Develop',
    'Stop',
    'Fix',
    'Wash',
  ]);
});

test('a default step outside its limits cannot be saved', async () => {
  await press(/^2\. Stop/);

  await enterText('Time, seconds', '2');

  expect(
    screen.getByText('Enter a time from 0:05 to 2:00:00'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the develop step cannot be edited', () => {
  expect(screen.getByText('1. Develop')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^1\. Develop/ })).toBeNull();
});

test('Cancel asks before it discards a change', async () => {
  await press(/^2\. Stop/);
  await press('Remove step');

  await press('Cancel');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
