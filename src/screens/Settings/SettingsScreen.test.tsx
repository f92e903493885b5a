import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceClock,
  press,
  relaunchApp,
  renderApp,
} from '../../testing/renderApp';

async function openSettings() {
  const services = await renderApp();
  await press('Settings', 'tab');
  return services;
}

test.each(['Amber', '°F', 'fl oz', 'Dark', 'Purple'])(
  'the choice "%s" survives a relaunch',
  async name => {
    const services = await openSettings();
    await press(name, 'radio');

    await relaunchApp(services);
    await press('Settings', 'tab');

    expect(screen.getByRole('radio', { name })).toBeChecked();
  },
);

test.each(['Vibration', 'Alert in silent mode'])(
  '"%s" starts on and stays off after a relaunch',
  async name => {
    const services = await openSettings();
    await press(name, 'switch');

    await relaunchApp(services);
    await press('Settings', 'tab');

    expect(screen.getByRole('switch', { name })).not.toBeChecked();
  },
);

test('changing the volume plays a sound at the new volume', async () => {
  const services = await openSettings();

  fireEvent(screen.getByLabelText('Volume'), 'slidingComplete', 40);
  await advanceClock(services, 0);

  expect(services.soundPlayer.played).toMatchObject([{ volume: 0.4 }]);
});

test('the text size scales text', async () => {
  await openSettings();

  fireEvent(screen.getByLabelText('Text size'), 'slidingComplete', 200);

  expect(screen.getByText('Before each cue')).toHaveStyle({ fontSize: 26 });
});

test('choosing a language translates the app at once', async () => {
  await openSettings();

  await press(/^Language/);
  await press('Français', 'radio');

  expect(screen.getByRole('tab', { name: 'Réglages' })).toBeOnTheScreen();
});

test('a setting that failed to save is stored by the retry', async () => {
  const services = await openSettings();
  services.storage.faults.failWrites = true;
  await press('°F', 'radio');

  services.storage.faults.failWrites = false;
  await press('Try again');

  expect(services.storage.values.get('preferences')).toContain('"unit":"F"');
  expect(screen.queryByText(/Could not save/)).not.toBeOnTheScreen();
});

test('a sound that cannot be played is reported', async () => {
  const services = await openSettings();
  services.soundPlayer.load.mockRejectedValueOnce(new Error('Busy'));

  await press(/^Play sound: .*step/i);

  expect(screen.getByText('The sound could not be played.')).toBeOnTheScreen();
});

test('a page that the phone cannot open is reported', async () => {
  const services = await openSettings();
  services.links.openUrl.mockRejectedValueOnce(new Error('No browser'));
  await press('About Wetside');

  await press(/^Privacy/);

  expect(
    screen.getByText('The document could not be opened.'),
  ).toBeOnTheScreen();
});
