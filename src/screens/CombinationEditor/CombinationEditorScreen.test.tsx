import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { buildCombination, buildScheme } from '../../testing/builders';
import { SEARCH_LABEL } from '../../testing/catalogueActions';
import {
  enterDuration,
  enterRecipe,
  listStoredCombinations,
  renderAppWith,
} from '../../testing/editorActions';
import { flushPromises } from '../../testing/fakes/clock';
import {
  enterText,
  press,
  relaunchApp,
  renderApp,
} from '../../testing/renderApp';

const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

async function openOwnEditor(unit: 'C' | 'F' = 'C') {
  const services = await renderAppWith({
    combinations: [buildCombination()],
    schemes: [buildScheme()],
    preferences: { unit },
  });
  await press(/HP5 Plus/);
  await press('Edit');
  return services;
}

test('acceptance check 2: a created combination appears in Library as mine', async () => {
  await renderApp();
  await enterRecipe();

  await press('Save');
  expect(screen.getByText('Start timer')).toBeOnTheScreen();
  await press('Back');

  expect(
    screen.getByRole('button', {
      name: /HP5, ID-11 1\+1, EI 400, 13:00, 20\s°C, Mine/,
    }),
  ).toBeOnTheScreen();
});

test('Save is disabled and names the missing fields', async () => {
  await renderApp();
  await press('New combination');
  await enterText('Film', 'HP5');

  expect(getSaveButton()).toBeDisabled();
  expect(
    screen.getByText('Still needed: EI, Developer, Base time'),
  ).toBeOnTheScreen();
});

test('a value past its limit gets an inline error and disables Save', async () => {
  await openOwnEditor();

  await enterText('EI', '12801');

  expect(
    screen.getByText('Enter a whole number from 1 to 12800'),
  ).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();
});

test('choosing a film by its alias fills its maker, box speed and process', async () => {
  await renderApp();
  await press('New combination');

  await enterText('Film', 'rdp iii');
  await press('Use Fujifilm Provia 100F');

  expect(screen.getByLabelText('Manufacturer')).toHaveDisplayValue('Fujifilm');
  expect(screen.getByLabelText('EI')).toHaveDisplayValue('100');
  expect(screen.getByText('E-6')).toBeOnTheScreen();
});

test('a search without results prefills the editor', async () => {
  await renderAppWith({ combinations: [buildCombination()] });
  await enterText(SEARCH_LABEL, 'fp4 d76 1:3');

  await press(/^Create/);

  for (const value of ['FP4 Plus', '125', 'D-76', '1+3']) {
    expect(screen.getByDisplayValue(value)).toBeOnTheScreen();
  }
});

test('23,5 can be typed key by key', async () => {
  const services = await openOwnEditor();

  for (const text of ['', '2', '23', '23,', '23,5']) {
    await enterText('Base temperature', text);
    expect(screen.getByLabelText('Base temperature')).toHaveDisplayValue(text);
  }
  await press('Save');

  expect(listStoredCombinations(services)).toMatchObject([{ baseTempC: 23.5 }]);
});

test.each(['71', '68.5'])('%s °F is unchanged after saving', async text => {
  await openOwnEditor('F');
  await enterText('Base temperature', text);

  await press('Save');
  await press('Edit');

  expect(screen.getByLabelText('Base temperature')).toHaveDisplayValue(text);
});

test('a time from one hour is shown with hours', async () => {
  await openOwnEditor();

  await enterDuration('Base time', '75:00');

  expect(screen.getAllByText('1:15:00')).not.toHaveLength(0);
});

test('a step temperature that is not a number is refused, not dropped', async () => {
  await openOwnEditor();
  await press(/^3\. Fix/);

  await enterText('Temperature', '38-39');

  expect(screen.getByText(/^Enter 0\s°C to 100\s°C/)).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();
});

test('a step temperature can be emptied again', async () => {
  await openOwnEditor();
  await press(/^3\. Fix/);
  await enterText('Temperature', '38');

  await enterText('Temperature', '');

  expect(getSaveButton()).toBeEnabled();
});

test('Cancel leaves at once when nothing has changed', async () => {
  await openOwnEditor();

  await press('Cancel');

  expect(screen.getByText('Start timer')).toBeOnTheScreen();
});

test('Cancel asks first, and Keep editing loses nothing', async () => {
  await openOwnEditor();
  await enterText('EI', '800');

  await press('Cancel');
  await press('Keep editing');

  expect(screen.getByLabelText('EI')).toHaveDisplayValue('800');
});

test('Android’s back button asks before discarding', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openOwnEditor();
  await enterText('EI', '800');

  const [, handleBackPress] = addEventListener.mock.lastCall ?? [];
  act(() => {
    handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 });
  });

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('the iOS back gesture is cancelled, and asks before discarding', async () => {
  await openOwnEditor();
  await enterText('EI', '800');

  const nativeScreen = screen.UNSAFE_getByProps({ preventNativeDismiss: true });
  fireEvent(nativeScreen, 'nativeDismissCancelled', {
    nativeEvent: { dismissCount: 1 },
  });

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a double tap on Save stores one combination', async () => {
  const services = await renderApp();
  await enterRecipe();

  fireEvent.press(getSaveButton());
  fireEvent.press(getSaveButton());
  await act(flushPromises);

  expect(listStoredCombinations(services)).toHaveLength(1);
});

test('a removed step’s Undo is withdrawn when the editor closes', async () => {
  await openOwnEditor();
  await press(/^3\. Fix/);
  await press('Remove step');
  expect(screen.getByText('Undo')).toBeOnTheScreen();

  await press('Save');

  expect(screen.queryByText('Undo')).toBeNull();
});

test('discarded changes are neither saved nor offered again', async () => {
  await openOwnEditor();
  await enterText('EI', '800');

  await press('Cancel');
  await press('Discard');
  await press('Edit');

  expect(screen.getByLabelText('EI')).toHaveDisplayValue('400');
});

test('a draft with a half-typed step survives the app being killed', async () => {
  const services = await renderApp();
  await enterRecipe({ film: 'Svema' });
  await press('Add step');
  await enterText('Name', 'Hypo cle');

  await relaunchApp(services);
  await press('Continue');

  expect(screen.getByLabelText('Film')).toHaveDisplayValue('Svema');
  expect(screen.getByText('5. Hypo cle')).toBeOnTheScreen();
});

test('a restored draft shows the error of its base time', async () => {
  const services = await renderApp();
  await enterRecipe({ time: '0:05' });

  await relaunchApp(services);
  await press('Continue');

  expect(
    screen.getByText('Enter a time from 0:10 to 2:00:00'),
  ).toBeOnTheScreen();
});

test('a saved combination leaves no draft', async () => {
  const services = await renderApp();
  await enterRecipe();
  await press('Save');

  await relaunchApp(services);

  expect(screen.queryByText('Unsaved draft')).toBeNull();
});

test('a failed write is shown, and a second Save stores the edit once', async () => {
  const services = await renderApp();
  await enterRecipe();
  services.storage.faults.failWrites = true;
  await press('Save');
  expect(screen.getByText(/Could not save to this phone/)).toBeOnTheScreen();

  services.storage.faults.failWrites = false;
  await press('Save');

  expect(listStoredCombinations(services)).toMatchObject([{ film: 'HP5' }]);
});

test('an EI with a thousands separator is saved as thousands', async () => {
  const services = await renderApp();
  await enterRecipe({ ei: '1.000' });

  await press('Save');

  expect(listStoredCombinations(services)).toMatchObject([{ ei: 1000 }]);
});
