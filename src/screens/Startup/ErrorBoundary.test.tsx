import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../testing/renderApp';
import * as darkroomSection from '../Settings/DarkroomSection';

async function openFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(darkroomSection, 'DarkroomSection').mockImplementation(() => {
    throw new Error('Render failed');
  });
  await renderApp();
  await press('Settings', 'tab');
}

afterEach(() => jest.restoreAllMocks());

test('a screen that fails to render shows an explanation', async () => {
  await openFailingScreen();

  expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();
});

test('the retry after a failed render returns to the first screen', async () => {
  await openFailingScreen();

  await press('Try again');

  expect(screen.getByText('No combinations yet')).toBeOnTheScreen();
});
