import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import * as appText from '../../components/AppText';
import type { Preferences } from '../../domain/preferences';
import { buildCountedWashSteps } from '../../domain/timer/countedWash';
import type { RunPlan } from '../../domain/timer/runPlan';
import { createSession } from '../../domain/timer/transitions';
import { logEntryRecord } from '../../services/storage/logRecords';
import { buildEntry, buildKey } from '../../services/storage/recordType';
import { timerSessionRecord } from '../../services/storage/timerSessionRecord';
import { buildStoredValues } from '../../testing/builders';
import { createFakeServices } from '../../testing/fakes/services';
import {
  advanceClock,
  enterText,
  press,
  relaunchApp,
  renderApp,
} from '../../testing/renderApp';
import { buildRunPlan, buildRunStep } from '../../testing/timerBuilders';

const ONE_STEP = { steps: [buildRunStep()] };

/** Launches the app on a run that has just started. */
async function renderRun(
  plan: Partial<RunPlan> = {},
  preferences: Partial<Preferences> = {},
) {
  const services = createFakeServices();
  const session = createSession(
    'session',
    buildRunPlan(plan),
    services.clock.getNowMs(),
  );
  await services.storage.setMany(
    buildStoredValues({
      preferences,
      entries: [buildEntry(timerSessionRecord, session)],
    }),
  );
  return renderApp(services);
}

function expectStep(name: string, remaining: string): void {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(remaining);
}

afterEach(() => {
  jest.clearAllMocks();
});

test('a relaunch opens Run on the right step and second', async () => {
  const services = await renderRun();
  await relaunchApp(services, 250_000);

  expectStep('Fix', '4:20');
});

test('a run that ended while the phone was off reopens on Done', async () => {
  const services = await renderRun();
  await relaunchApp(services, 7_200_000);

  expect(screen.getByRole('heading', { name: 'Done' })).toBeOnTheScreen();
  expect(screen.getByText('18:30')).toBeOnTheScreen();
});

test('Pause holds the countdown until Resume', async () => {
  const services = await renderRun();
  await press('Pause');
  await advanceClock(services, 20_000);
  await press('Resume');
  await advanceClock(services, 1000);

  expectStep('Develop', '2:59');
});

test.each([
  ['+10 s', '2:50'],
  ['−10 s', '2:30'],
  ['Reset step', '3:00'],
])('%s at 2:40 leaves %s', async (control, remaining) => {
  const services = await renderRun();
  await advanceClock(services, 20_000);
  await press(control);

  expectStep('Develop', remaining);
});

test('Undo 4 s after an accidental Next at 6:00 leaves 5:56 and reschedules the cues', async () => {
  const services = await renderRun({
    steps: [buildRunStep({ seconds: 400 }), buildRunStep({ name: 'Fix' })],
  });
  await advanceClock(services, 40_000);
  const notifications = services.notifications.listPending();
  await press('Next step');
  await advanceClock(services, 4000);
  expect(services.notifications.listPending()).not.toEqual(notifications);

  await press('Undo');

  expectStep('Develop', '5:56');
  expect(services.notifications.listPending()).toEqual(notifications);
});

test('Undo on Done returns to the last step', async () => {
  const services = await renderRun(ONE_STEP);
  await press('Next step');
  await advanceClock(services, 4000);
  await press('Undo');

  expectStep('Develop', '2:56');
});

describe('between steps', () => {
  test('the drain warning names both baths', async () => {
    const services = await renderRun({ drainWarningSeconds: 10 });
    await advanceClock(services, 172_000);

    expect(
      screen.getByText('Drain and discard the developer'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Pour the stop bath')).toBeOnTheScreen();
  });

  test('a wait counts overtime until Start now', async () => {
    const services = await renderRun({ betweenSteps: 'wait' });
    await advanceClock(services, 192_000);
    expect(screen.getByText('+0:12')).toBeOnTheScreen();

    await press('Start now');
    await advanceClock(services, 1000);

    expectStep('Stop', '0:29');
  });
});

test('a counted wash shows the inversion', async () => {
  const services = await renderRun({ steps: buildCountedWashSteps() });
  await advanceClock(services, 6000);

  expect(screen.getByText('3/5')).toBeOnTheScreen();
});

test('a rotary step shows its label instead of AGITATE', async () => {
  await renderRun({ steps: [buildRunStep({ isRotary: true })] });

  expect(screen.getByText('Rotate continuously')).toBeOnTheScreen();
  expect(screen.queryByText('AGITATE')).toBeNull();
});

describe('the touch lock', () => {
  test('ignores taps', async () => {
    await renderRun();
    await press('Lock the controls');
    await press('Hold to unlock');
    await press('Next step');

    expectStep('Develop', '3:00');
  });

  test('opens on a long press', async () => {
    await renderRun();
    await press('Lock the controls');
    fireEvent(
      screen.getByRole('button', { name: 'Hold to unlock' }),
      'longPress',
    );
    await press('Next step');

    expectStep('Stop', '0:30');
  });
});

describe('leaving', () => {
  test('a minimised run goes on, and its bar leads back', async () => {
    const services = await renderRun();
    await press('Minimise');
    await press('Settings', 'tab');
    await advanceClock(services, 185_000);
    await press('Back to the run: Stop');

    expectStep('Stop', '0:25');
  });

  test('the system bars are hidden only while Run is shown', async () => {
    const { systemBars } = await renderRun();
    expect(systemBars.setHidden).toHaveBeenLastCalledWith(true);

    await press('Minimise');
    expect(systemBars.setHidden).toHaveBeenLastCalledWith(false);
  });

  test('the system bars are shown in the background, so that hiding them again takes effect', async () => {
    const { systemBars, appLifecycle } = await renderRun();
    systemBars.setHidden.mockClear();
    await act(async () => appLifecycle.setActive(false));
    await act(async () => appLifecycle.setActive(true));

    expect(systemBars.setHidden.mock.calls).toEqual([[false], [true]]);
  });

  test("the finish time follows a change of the phone's clock format", async () => {
    const { locale, appLifecycle } = await renderRun();
    await act(async () => appLifecycle.setActive(false));

    locale.uses24HourClock.mockReturnValue(false);
    await act(async () => appLifecycle.setActive(true));

    expect(screen.getByText(/\d:\d\d [AP]M/)).toBeOnTheScreen();
  });

  test('End run can be cancelled', async () => {
    await renderRun();
    await press('End run');
    await press('Keep going');

    expectStep('Develop', '3:00');
  });

  test('a discarded run leaves no bar behind', async () => {
    await renderRun();
    await press('End run');
    await press('Discard run');

    expect(screen.getByRole('tab', { name: 'Library' })).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Back to the run/ }),
    ).toBeNull();
  });

  test('a run that is ended after the developer can be logged', async () => {
    const services = await renderRun();
    await advanceClock(services, 220_000);
    await press('End run');
    await press('End and log it');

    expect(screen.getByText('Skipped')).toBeOnTheScreen();
  });

  test('closing Done stores the note in the log', async () => {
    const services = await renderRun(ONE_STEP);
    await advanceClock(services, 180_000);
    await enterText('Note', 'Slightly thin');
    await press('Save and close');

    expect(
      services.storage.values.get(buildKey(logEntryRecord, 'session')),
    ).toContain('Slightly thin');
  });
});

test('a run that cannot be stored says so', async () => {
  const services = await renderRun();
  services.storage.faults.failWrites = true;
  await press('Pause');

  expect(screen.getByText('Not saved: keep the app open')).toBeOnTheScreen();
});

describe('accessibility', () => {
  test('a step change is announced', async () => {
    const services = await renderRun();
    await advanceClock(services, 180_000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Stop. AGITATE',
    );
  });

  test('a larger font scale enlarges the countdown', async () => {
    const measureDigits = async (fontScale: number) => {
      await renderRun({}, { fontScale });
      const { style } = screen.getByRole('timer').props;
      screen.unmount();
      return StyleSheet.flatten(style).fontSize;
    };

    expect(await measureDigits(1.2)).toBeGreaterThan(await measureDigits(1));
  });

  test('AGITATE flashes once a second', async () => {
    const services = await renderRun();
    await advanceClock(services, 800);
    expect(screen.getByText('AGITATE')).not.toBeVisible();

    await advanceClock(services, 200);
    expect(screen.getByText('AGITATE')).toBeVisible();
  });

  test('AGITATE stays steady under reduced motion', async () => {
    jest
      .mocked(AccessibilityInfo.isReduceMotionEnabled)
      .mockResolvedValueOnce(true);
    const services = await renderRun();
    await act(() => services.clock.advance(800));

    expect(screen.getByText('AGITATE')).toBeVisible();
  });
});

test('a tick renders only the countdowns of Run and of its bar', async () => {
  const renderText = jest.spyOn(appText, 'AppText');
  const services = await renderRun();
  await advanceClock(services, 40_000);
  renderText.mockClear();

  await advanceClock(services, 1000);

  const texts = renderText.mock.calls.map(([props]) => props.children);
  expect(texts.sort()).toEqual([
    '0:19',
    '2:19',
    '2:19',
    'Agitate in',
    'Agitate in 0:19',
    'Develop',
    expect.stringMatching(/^Done at/),
  ]);
});
