import { act, screen } from '@testing-library/react-native';
import type { Preferences } from '../../domain/preferences';
import type { NotificationPermission } from '../../services/device/types';
import {
  buildCombination,
  buildScheme,
  buildStoredValues,
} from '../../testing/builders';
import { createFakeServices } from '../../testing/fakes/services';
import { advanceClock, press, renderApp } from '../../testing/renderApp';

const START = /^Start ·/;
const BANNER = 'Alerts only while the app is open';

interface SetupOptions {
  baseSeconds?: number;
  permission?: NotificationPermission;
  preferences?: Partial<Preferences>;
}

/** Goes from Library through Detail to Timer setup. */
async function openSetup({
  baseSeconds = 180,
  permission = 'granted',
  preferences,
}: SetupOptions = {}) {
  const services = createFakeServices();
  services.notifications.state.permission = permission;
  await services.storage.setMany(
    buildStoredValues({
      combinations: [buildCombination({ baseSeconds })],
      schemes: [
        buildScheme({
          initialSeconds: 30,
          intervalSeconds: 60,
          agitateSeconds: 10,
        }),
      ],
      preferences: { closedTankNoticeSeen: true, ...preferences },
    }),
  );
  await renderApp(services);
  await press(/ID-11 1\+1, EI 400/);
  await press('Start timer');
  return services;
}

test('acceptance check 5: AGITATE cues fire at 0 s for 30 s, and at 60 s and 120 s for 10 s', async () => {
  const services = await openSetup();
  await press(START);
  const startMs = services.clock.getNowMs();

  const agitatingSeconds: number[] = [];
  for (let second = 0; second < 180; second += 1) {
    if (screen.queryByText('AGITATE')) {
      agitatingSeconds.push(second);
    }
    await advanceClock(services, 1000);
  }

  const listSeconds = (from: number, length: number) =>
    Array.from({ length }, (_, index) => from + index);
  expect(agitatingSeconds).toEqual([
    ...listSeconds(0, 30),
    ...listSeconds(60, 10),
    ...listSeconds(120, 10),
  ]);
  expect(
    services.soundPlayer.played
      .filter(cue => cue.kind === 'agitationStart')
      .map(cue => cue.atMs - startMs),
  ).toEqual([0, 60_000, 120_000]);
});

test('acceptance check 6: Previous step in step 2 returns to step 1 at full time, still on Run', async () => {
  const services = await openSetup();
  await press(START);
  await advanceClock(services, 190_000);
  expect(screen.getByRole('heading', { name: 'Stop' })).toBeOnTheScreen();

  await press('Previous step');

  expect(screen.getByRole('heading', { name: 'Develop' })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('3:00');
});

test.each([
  { due: 'is not due', atSecond: 10, remaining: '0:50', stepEnds: [] },
  {
    due: 'is due',
    atSecond: 70,
    remaining: '0:20',
    stepEnds: ['Develop: time is up'],
  },
])(
  'acceptance check 7: two minutes in the background pass on the timer, and the step end notifies when it $due',
  async ({ atSecond, remaining, stepEnds }) => {
    const services = await openSetup();
    await press(START);
    await advanceClock(services, atSecond * 1000);

    await act(async () => services.appLifecycle.setActive(false));
    await advanceClock(services, 0);
    services.clock.advanceSuspended(120_000);
    await act(async () => services.appLifecycle.setActive(true));

    expect(screen.getByRole('timer')).toHaveTextContent(remaining);
    expect(
      services.notifications
        .listDelivered()
        .filter(({ kind }) => kind === 'stepEnd')
        .map(({ title }) => title),
    ).toEqual(stepEnds);
  },
);

test('acceptance check 8: with notifications denied, Run shows the banner and still alerts', async () => {
  const services = await openSetup({ permission: 'denied' });
  await press(START);

  expect(screen.getByRole('button', { name: BANNER })).toBeOnTheScreen();
  expect(services.soundPlayer.played).toHaveLength(1);
});

describe('before the start', () => {
  test('the permission is explained before the system asks for it', async () => {
    const { notifications } = await openSetup({ permission: 'undetermined' });
    await press(START);
    expect(notifications.state.promptCount).toBe(0);

    await press('Allow notifications');

    expect(notifications.state.promptCount).toBe(1);
    expect(notifications.listPending()).not.toEqual([]);
  });

  test('a run starts without the permission after Not now', async () => {
    await openSetup({ permission: 'undetermined' });
    await press(START);
    await press('Not now');

    expect(screen.getByRole('button', { name: BANNER })).toBeOnTheScreen();
  });

  test('the closed tank is mentioned only before the first run', async () => {
    await openSetup({ preferences: { closedTankNoticeSeen: false } });
    await press(START);
    await press('Yes, start');
    await press('End run');
    await press('Discard run');
    await press(START);

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  test('a run in progress is replaced only after a confirmation', async () => {
    const services = await openSetup();
    await press(START);
    await advanceClock(services, 190_000);
    await press('Minimise');
    await press(START);
    expect(screen.getByText('Replace the run in progress?')).toBeOnTheScreen();

    await press('Replace run');

    expect(screen.getByRole('timer')).toHaveTextContent('3:00');
  });

  test('Setup leads to the system settings when exact alarms are off', async () => {
    const { notifications } = await openSetup({
      permission: 'exactAlarmsDenied',
    });
    await press('Open settings');

    expect(notifications.state.settingsOpenCount).toBe(1);
  });

  test('Setup says how far the alerts of a long run reach', async () => {
    await openSetup({ baseSeconds: 7200 });

    expect(
      screen.getByText(/alerts reach 56:00 into this run/),
    ).toBeOnTheScreen();
  });

  test('a run that outlasts its alerts starts only after a confirmation', async () => {
    await openSetup({ baseSeconds: 7200 });
    await press(START);
    expect(screen.queryByRole('timer')).toBeNull();

    await press('Start anyway');

    expect(screen.getByRole('timer')).toHaveTextContent('2:00:00');
  });

  test('Setup says that a locked, muted iPhone stays silent', async () => {
    await openSetup();

    expect(
      screen.getByText(/locked, muted iPhone stays silent/),
    ).toBeOnTheScreen();
  });
});
