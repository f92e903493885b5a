import { screen } from '@testing-library/react-native';
import type { Combination } from '../../domain/combination';
import type { Preferences } from '../../domain/preferences';
import { NO_ADJUSTMENTS } from '../../domain/setup/runSettings';
import { buildCombination, buildScheme } from '../../testing/builders';
import { enterText, press, relaunchApp } from '../../testing/renderApp';
import { renderSetup } from '../../testing/renderSetup';
import { buildSetupEntry, CATALOGUE_IDS } from '../../testing/setupBuilders';

function renderPersonalSetup(
  overrides: Partial<Combination> = {},
  preferences?: Partial<Preferences>,
) {
  const combination = buildCombination(overrides);
  return renderSetup({
    combinations: [combination],
    schemes: [buildScheme()],
    entries: [buildSetupEntry(combination.id)],
    preferences,
  });
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

async function typeStepMinutes(name: RegExp, minutes: string) {
  await press(name);
  await enterText('Time, minutes', minutes);
  await press('Done');
}

describe('choosing a combination', () => {
  test('picks a catalogue record from the empty state', async () => {
    await renderSetup({});

    await press('Choose a combination');
    await enterText(/^(Search|Film, developer)/, 'hp5 id11 1:1');
    await press(/ID-11 1\+1, EI 400/);

    expect(getButton('Start · 28:30 in all')).toBeOnTheScreen();
  });

  test('repeats a Library search without results in the catalogue', async () => {
    await renderPersonalSetup();

    await press(/HP5 Plus/);
    await enterText(/^Film, developer/, 'rpx 25 d76');
    await press('Search the catalogue');

    expect(getButton(/^Rollei RPX 25, D-76/)).toBeOnTheScreen();
  });

  test('opens from Detail with the earlier settings reset', async () => {
    await renderPersonalSetup();
    await typeStepMinutes(/^Fix/, '2');

    await press('Library', 'tab');
    await press(/HP5 Plus, ID-11/);
    await press('Start timer');

    expect(getButton('Fix, 5:00')).toBeOnTheScreen();
  });

  test('remembers the choice and its temperature after a relaunch', async () => {
    const services = await renderPersonalSetup();
    await press('Increase Temperature');

    await relaunchApp(services);
    await press('Timer', 'tab');

    expect(await screen.findByText('20.5 °C')).toBeOnTheScreen();
  });

  test('says so when the chosen record is absent', async () => {
    await renderSetup({ entries: [buildSetupEntry('absent')] });

    expect(screen.getByText('This combination is gone')).toBeOnTheScreen();
  });
});

describe('temperature', () => {
  test('labels the time for a typed temperature as an estimate', async () => {
    await renderPersonalSetup();

    await press(/^Temperature/);
    await enterText('Developer temperature', '22,0');
    await press('Done');

    expect(screen.getByText('Develop 11:05 · estimate')).toBeOnTheScreen();
  });

  test('takes a temperature in Fahrenheit', async () => {
    await renderPersonalSetup({}, { unit: 'F' });

    await press(/^Temperature/);
    await enterText('Developer temperature', '71');
    await press('Done');

    expect(screen.getByText('71.0 °F')).toBeOnTheScreen();
  });

  test('refuses a temperature that has no sensible estimate', async () => {
    await renderPersonalSetup();

    await press(/^Temperature/);
    await enterText('Developer temperature', '68');

    expect(
      screen.getByText('Enter a value from 5 °C to 45 °C'),
    ).toBeOnTheScreen();
    expect(getButton('Done')).toBeDisabled();
  });

  test('warns outside the reliable range', async () => {
    await renderSetup({
      entries: [buildSetupEntry(CATALOGUE_IDS.hp5InId11, { tempC: 17 })],
    });

    expect(screen.getByText('Outside reliable range')).toBeOnTheScreen();
  });

  test('offers a colour record only its listed temperatures', async () => {
    await renderSetup({
      entries: [buildSetupEntry(CATALOGUE_IDS.portraInCs41, { tempC: 39 })],
    });

    await press('Decrease Temperature');

    expect(screen.getByRole('radio', { name: /35.°C · 5:45/ })).toBeChecked();
    expect(getButton('Decrease Temperature')).toBeDisabled();
  });

  test("shows the source's range", async () => {
    await renderSetup({ entries: [buildSetupEntry(CATALOGUE_IDS.withRange)] });

    expect(screen.getByText(/The source gives 5:30 to 6:00/)).toBeOnTheScreen();
  });
});

describe('step times', () => {
  test('adds a typed time to the total', async () => {
    await renderPersonalSetup();

    await typeStepMinutes(/^Fix/, '2');

    expect(getButton('Start · 25:30 in all')).toBeOnTheScreen();
  });

  test('refuses a time of zero', async () => {
    await renderPersonalSetup();

    await typeStepMinutes(/^Fix/, '0');

    expect(getButton('Done')).toBeDisabled();
  });

  test('drops a typed develop time when the temperature changes', async () => {
    await renderPersonalSetup();
    await typeStepMinutes(/^Develop,/, '9');

    await press('Increase Temperature');

    expect(screen.getByText('Develop 12:30 · estimate')).toBeOnTheScreen();
  });

  test('keeps a typed fix time when the temperature changes', async () => {
    await renderPersonalSetup();
    await typeStepMinutes(/^Fix/, '2');

    await press('Increase Temperature');

    expect(getButton(/^Fix, 2:00/)).toBeOnTheScreen();
  });

  test('drops a typed develop time when a push is chosen', async () => {
    await renderSetup({
      entries: [buildSetupEntry(CATALOGUE_IDS.portraInTetenal, { tempC: 38 })],
    });
    await typeStepMinutes(/^Colour developer,/, '2');

    await press(/^More options/);
    await press(/^Push or pull/);
    await press(/^Push \+1/, 'radio');

    expect(screen.getByText('Develop 3:45')).toBeOnTheScreen();
  });

  test('adds the pour countdowns to the total', async () => {
    await renderPersonalSetup();

    await press(/^Between steps/);
    await press(/^Pour countdown/, 'radio');
    await press('Done');

    expect(getButton('Start · 29:15 in all')).toBeOnTheScreen();
  });

  test('offers the counted wash on the wash step', async () => {
    await renderPersonalSetup();

    await press(/^Wash/);
    await press(/^Counted wash/, 'switch');
    await press('Done');

    expect(getButton(/^Wash, 5·10·20/)).toBeOnTheScreen();
  });
});

describe('mixing', () => {
  const tank = { presetId: null, volumeMl: 300 };

  test('keeps the tank after a relaunch', async () => {
    const services = await renderPersonalSetup();
    await press(/Choose a tank/);
    await press(/^Paterson, two 35mm/, 'radio');

    await relaunchApp(services);
    await press('Timer', 'tab');

    expect(await screen.findByText('290 ml ID-11 stock')).toBeOnTheScreen();
  });

  test('keeps a chosen number of rolls when a tank is picked', async () => {
    await renderPersonalSetup();

    await press(/Choose a tank/);
    await press('Increase Rolls in the tank');
    await press(/^Paterson, one 120/, 'radio');

    expect(
      screen.getByText('Paterson, one 120 · 500 ml · 2 rolls'),
    ).toBeOnTheScreen();
  });

  test('takes any volume in fluid ounces', async () => {
    await renderPersonalSetup();

    await press(/Choose a tank/);
    await press('fl oz', 'radio');
    await enterText('Volume', '16');
    await press('Done');

    expect(screen.getByText('8 fl oz water')).toBeOnTheScreen();
  });

  test('adds millilitres to a small amount in fluid ounces', async () => {
    await renderPersonalSetup(
      { developer: 'Rodinal', dilution: '1+50' },
      { tank, volumeUnit: 'flOz' },
    );

    expect(screen.getByText('0.2 fl oz (5.9 ml) Rodinal')).toBeOnTheScreen();
  });

  test('stops asking for a longer time in D-76 1+1 once it is set', async () => {
    await renderPersonalSetup({ developer: 'D-76' }, { tank });
    expect(screen.getByText(/develop 10% longer/)).toBeOnTheScreen();

    await press(/^More options/);
    await press(/^Adjust by a percentage/);
    await enterText('Percentage', '10');
    await press('Done');

    expect(screen.queryByText(/develop 10% longer/)).toBeNull();
  });

  test('shows how it reads an HC-110 letter', async () => {
    await renderPersonalSetup({ developer: 'HC-110', dilution: 'B' });

    expect(
      screen.getByText('1 part developer + 31 parts water'),
    ).toBeOnTheScreen();
  });

  test('keeps the dilution xyz as typed and gives no amounts', async () => {
    await renderPersonalSetup({ dilution: 'xyz' }, { tank });

    expect(screen.getByText('ID-11 xyz')).toBeOnTheScreen();
    expect(
      screen.getByText(/No amounts for the dilution “xyz”/),
    ).toBeOnTheScreen();
  });

  test('switches to the volume that holds the minimum of Rodinal', async () => {
    await renderPersonalSetup(
      { developer: 'Rodinal', dilution: '1+100' },
      { tank },
    );
    expect(
      screen.getByText('3.0 ml of developer is under the minimum'),
    ).toBeOnTheScreen();

    await press(/Use 505.ml/);

    expect(screen.getByText('5 ml Rodinal')).toBeOnTheScreen();
  });
});

describe('adjustments', () => {
  async function shortenByAFifth() {
    await press(/^More options/);
    await press(/^Adjust by a percentage/);
    await press('Shorter', 'radio');
    await enterText('Percentage', '20');
    await press('Done');
  }

  test('keeps unused advanced rows collapsed', async () => {
    await renderPersonalSetup();

    expect(screen.queryByText('Rotary processing')).toBeNull();
  });

  test('turns on rotary processing with a rotary tank', async () => {
    await renderPersonalSetup();

    await press(/Choose a tank/);
    await press(/^Jobo 1510/, 'radio');

    expect(screen.getByRole('switch', { name: /^Rotary/ })).toBeChecked();
  });

  test('shows the line that takes 14:00 to 11:12', async () => {
    await renderPersonalSetup({ baseSeconds: 840 });

    await shortenByAFifth();

    expect(screen.getByText('Adjustment, −20%')).toBeOnTheScreen();
    expect(getButton('Develop, 11:12, instead of 14:00')).toBeOnTheScreen();
  });

  test('names the adjustment beside the develop time', async () => {
    await renderPersonalSetup();

    await shortenByAFifth();

    expect(screen.getByText('Includes: Adjustment, −20%')).toBeOnTheScreen();
  });

  test('saves the result as a personal combination', async () => {
    await renderSetup({ entries: [buildSetupEntry(CATALOGUE_IDS.hp5InId11)] });
    await shortenByAFifth();

    await press('Save as my combination');
    await press('Library', 'tab');

    expect(getButton(/ID-11 1\+1, EI 400, 10:24.*Mine/)).toBeOnTheScreen();
  });
});

test('a develop time under 5:00 brings a warning', async () => {
  await renderPersonalSetup({ baseSeconds: 240 });

  expect(screen.getByText(/^Under 5:00, development/)).toBeOnTheScreen();
});

test('a develop time past the limit is not saved as a combination', async () => {
  const combination = buildCombination({ baseSeconds: 7200 });
  const adjustments = { ...NO_ADJUSTMENTS, percent: 10 };
  await renderSetup({
    combinations: [combination],
    schemes: [buildScheme()],
    entries: [buildSetupEntry(combination.id, { adjustments })],
  });

  await press('Save as my combination');

  expect(
    screen.getByText(/from 0:10 to 2:00:00 and an EI up to 12800/),
  ).toBeOnTheScreen();
});
