import { screen, waitFor } from '@testing-library/react-native';
import { buildStoredValues, type StoredData } from './builders';
import { createFakeServices } from './fakes/services';
import { press, renderApp } from './renderApp';

/** Launches the app on a phone that stores `data`, and opens the Timer tab. */
export async function renderSetup(data: StoredData) {
  const services = createFakeServices();
  await services.storage.setMany(buildStoredValues(data));
  await renderApp(services);
  await press('Timer', 'tab');
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  return services;
}
