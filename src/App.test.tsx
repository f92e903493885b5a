import { screen } from '@testing-library/react-native';
import { createFakeServices } from './testing/fakes/services';
import { press, renderApp } from './testing/renderApp';

test('shows the four tabs', async () => {
  await renderApp();

  expect(screen.getAllByRole('tab')).toHaveLength(4);
});

test('follows the system language on the first launch', async () => {
  await renderApp(createFakeServices({ languageCodes: ['nl', 'de'] }));

  expect(screen.getByRole('tab', { name: 'Einstellungen' })).toBeOnTheScreen();
});

test('offers a retry instead of an empty app when storage cannot be read', async () => {
  const services = createFakeServices();
  services.storage.faults.failReads = true;
  await renderApp(services);
  expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();

  services.storage.faults.failReads = false;
  await press('Try again');

  expect(screen.getByRole('tab', { name: 'Library' })).toBeOnTheScreen();
});
