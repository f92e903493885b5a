import { screen, within } from '@testing-library/react-native';
import {
  enterDuration,
  enterRecipe,
  listStoredCombinations,
  pickValue,
} from '../../testing/editorActions';
import type { FakeServices } from '../../testing/fakes/services';
import { enterText, press, renderApp } from '../../testing/renderApp';

let services: FakeServices;

beforeEach(async () => {
  services = await renderApp();
  await enterRecipe();
});

async function saveSteps() {
  await press('Save');
  return listStoredCombinations(services)[0]?.steps ?? [];
}

test('an added step can be moved, and keeps its temperature and note', async () => {
  await press('Add step');
  await pickValue(/^Type/, 'presoak');
  await enterDuration('Time', '1:00');
  await enterText('Temperature', '20,5');
  await enterText('Note', 'Tap water');
  for (let count = 0; count < 4; count++) {
    await press('Move earlier');
  }

  expect((await saveSteps())[0]).toMatchObject({
    order: 1,
    name: 'Pre-soak',
    seconds: 60,
    tempC: 20.5,
    note: 'Tap water',
  });
});

test('Undo puts a removed step back in its position', async () => {
  await press(/^2\. Stop/);
  await press('Remove step');
  expect(screen.getByText('2. Fix')).toBeOnTheScreen();

  await press('Undo');

  expect((await saveSteps()).map(step => step.name)).toEqual([
    'Develop',
    'Stop',
    'Fix',
    'Wash',
  ]);
});

test('the develop step cannot be removed', async () => {
  await press(/^1\. Develop/);

  expect(screen.queryByRole('button', { name: 'Remove step' })).toBeNull();
});

test('a sixteenth step cannot be added', async () => {
  for (let count = 4; count < 15; count++) {
    await press('Add step');
  }

  expect(screen.getByRole('button', { name: 'Add step' })).toBeDisabled();
});

test("a scheme created from a step becomes that step's scheme", async () => {
  await press(/^3\. Fix/);
  await press(/Same as the combination/);
  await press('New scheme');
  await enterText('Name', 'Brisk');

  await press('Save');

  expect(
    within(screen.getByRole('button', { name: '3. Fix' })).getByText('Brisk'),
  ).toBeOnTheScreen();
});
