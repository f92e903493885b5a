import { screen } from '@testing-library/react-native';
import {
  enterDuration,
  enterRecipe,
  listStoredCombinations,
  pickValue,
} from '../../testing/editorActions';
import { enterText, press, renderApp } from '../../testing/renderApp';

async function addVariation(temperature: string) {
  await press('Add variation');
  await enterText('Temperature', temperature);
}

async function startWithVariation(temperature: string) {
  const services = await renderApp();
  await enterRecipe();
  await addVariation(temperature);
  return services;
}

test('acceptance check 3: Compute from base gives 11:05 at 22 °C', async () => {
  await startWithVariation('22');

  await press('Compute from base');

  expect(screen.getByText('11:05')).toBeOnTheScreen();
});

test('acceptance check 4: Compute from base is disabled for C-41', async () => {
  await startWithVariation('22');

  await pickValue(/^Process/, 'c41');

  expect(
    screen.getByRole('button', { name: 'Compute from base' }),
  ).toBeDisabled();
  expect(screen.getByText(/Enter the time manually/)).toBeOnTheScreen();
});

test('a computed variation follows the base, and a typed one does not', async () => {
  const services = await startWithVariation('22');
  await press('Compute from base');
  await addVariation('24');
  await enterDuration('Time', '9:00');

  await enterDuration('Base time', '10:00');
  await press('Save');

  expect(listStoredCombinations(services)[0]?.variations).toMatchObject([
    { tempC: 22, seconds: 510, computed: true },
    { tempC: 24, seconds: 540, computed: false },
  ]);
});

test('a temperature outside the reliable range warns and still saves', async () => {
  const services = await startWithVariation('28');
  await press('Compute from base');
  expect(screen.getByText('Outside reliable range')).toBeOnTheScreen();

  await press('Save');

  expect(listStoredCombinations(services)[0]?.variations).toHaveLength(1);
});

test('a change to colour blocks Save until a computed time is typed', async () => {
  await startWithVariation('22');
  await press('Compute from base');

  await pickValue(/^Process/, 'c41');

  expect(screen.getByText('Check: Variations')).toBeOnTheScreen();
});
