import { screen, waitFor } from '@testing-library/react-native';
import { type StoredData } from './builders';
import { renderAppWith } from './editorActions';
import { press } from './renderApp';

/** Launches the app on a phone that stores `data`, and opens the Timer tab. */
export async function renderSetup(data: StoredData) {
  const services = await renderAppWith(data);
  await press('Timer', 'tab');
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  return services;
}
