import type { TimerCommand } from '../../domain/timer/commands';
import type { RunPlan } from '../../domain/timer/runPlan';
import { timerSessionRecord } from '../../services/storage/timerSessionRecord';
import { flushPromises } from '../../testing/fakes/clock';
import { createFakeServices } from '../../testing/fakes/services';
import { startTimer, type TestTimer } from '../../testing/startTimer';
import { buildRunPlan, buildRunStep } from '../../testing/timerBuilders';
import { saveLogEntry } from '../log/logThunks';
import { saveRetryRequested } from '../slices/appSlice';
import { selectLogEntries } from '../slices/logSlice';
import { preferencesChanged } from '../slices/preferencesSlice';
import { noteChanged } from '../slices/timerSlice';
import { closeRun, previewAlertSound, startRun } from './timerThunks';

const ONE_STEP = { steps: [buildRunStep()] };

const listLogEntries = (timer: TestTimer) =>
  selectLogEntries(timer.getStore().getState());

/** Each state, with the plan, the seconds and the commands that lead to it. */
const TIMER_STATES: [string, Partial<RunPlan>, number, TimerCommand[]][] = [
  ['the start delay', { startDelaySeconds: 30 }, 3, []],
  ['a running step', {}, 200, []],
  ['a lengthened step', {}, 100, ['addTime']],
  ['a paused step', {}, 50, ['pause']],
  ['a pour countdown', { betweenSteps: 'pour' }, 182, []],
  ['a wait', { betweenSteps: 'wait' }, 190, []],
  ['an undo window', {}, 50, ['nextStep']],
  ['Done with an undo', ONE_STEP, 50, ['nextStep']],
  ['Done', ONE_STEP, 200, []],
];

async function reachState(
  timer: TestTimer,
  seconds: number,
  commands: TimerCommand[],
) {
  await timer.advance(seconds);
  for (const command of commands) {
    await timer.send(command);
  }
}

describe('killing the app', () => {
  test.each(TIMER_STATES)(
    'in %s changes neither the session nor its notifications',
    async (_state, plan, seconds, commands) => {
      const timer = await startTimer({ plan });
      await reachState(timer, seconds, commands);
      const session = timer.getSession();
      const pending = timer.listPending();

      await timer.relaunch(4);

      expect(timer.getSession()).toEqual(session);
      expect(timer.listPending()).toEqual(pending);
    },
  );

  test('for longer than a step resumes on the right step and second', async () => {
    const timer = await startTimer();
    await timer.relaunch(300);

    expect(timer.getSession()?.progress).toMatchObject({
      stepIndex: 2,
      endAtMs: timer.startMs + 510_000,
    });
  });

  test('by a reboot that drops the notifications schedules them again', async () => {
    const timer = await startTimer({ plan: ONE_STEP });
    const { notifications } = timer.services;
    await notifications.cancel(await notifications.getScheduledIds());
    await timer.relaunch(90);

    expect(timer.listPending()).toEqual([120, 180]);
  });
});

test('nothing is written to storage between transitions', async () => {
  const timer = await startTimer();
  await timer.advance(1);
  const { writes } = timer.services.storage;
  const writeCount = writes.length;

  await timer.advance(178);
  expect(writes).toHaveLength(writeCount);

  await timer.advance(1);
  expect(writes).toHaveLength(writeCount + 1);
});

test('a stored session with an impossible step is reported, and the app starts', async () => {
  const timer = await startTimer();
  const { values } = timer.services.storage;
  const stored = values.get(timerSessionRecord.name) ?? '';
  values.set(
    timerSessionRecord.name,
    stored.replace('"stepIndex":0', '"stepIndex":9'),
  );

  await timer.relaunch(0);

  expect(timer.getStore().getState().app).toMatchObject({
    startupStatus: 'ready',
    unreadableKeys: [timerSessionRecord.name],
  });
});

test('a run goes on when storage fails', async () => {
  const timer = await startTimer();
  timer.services.storage.faults.failWrites = true;
  await timer.advance(220);

  expect(timer.listPlayed('stepEnd')).toEqual([180, 210]);
});

describe.each(TIMER_STATES)(
  'when every write has failed up to %s',
  (_state, plan, seconds, commands) => {
    async function reachUnsavedState() {
      const timer = await startTimer({ plan });
      timer.services.storage.faults.failWrites = true;
      // A new run, so that its first write fails too.
      timer.getStore().dispatch(startRun(buildRunPlan(plan)));
      await reachState(timer, seconds, commands);
      return timer;
    }

    test('the failure is reported', async () => {
      const timer = await reachUnsavedState();

      expect(timer.getStore().getState().app.unsavedDocuments).toContain(
        timerSessionRecord.name,
      );
    });

    test('the progress is that of a run with working storage', async () => {
      const storedTimer = await startTimer({ plan });
      await reachState(storedTimer, seconds, commands);

      const timer = await reachUnsavedState();

      expect(timer.getSession()?.progress).toEqual(
        storedTimer.getSession()?.progress,
      );
    });

    test('a retry stores the session, which then survives a kill', async () => {
      const timer = await reachUnsavedState();
      const session = timer.getSession();
      timer.services.storage.faults.failWrites = false;
      timer.getStore().dispatch(saveRetryRequested());
      await flushPromises();

      await timer.relaunch(4);

      expect(timer.getSession()).toEqual(session);
    });
  },
);

describe('a finished run', () => {
  test('is logged once, also across relaunches', async () => {
    const timer = await startTimer({ plan: ONE_STEP });
    await timer.advance(180);
    await timer.relaunch(60);

    expect(listLogEntries(timer)).toHaveLength(1);
  });

  test('is logged when it ended while the phone was off', async () => {
    const timer = await startTimer();
    await timer.relaunch(7200);

    expect(listLogEntries(timer)).toHaveLength(1);
  });

  test('is not logged when Next on the last step is undone', async () => {
    const timer = await startTimer({ plan: ONE_STEP });
    await timer.send('nextStep');
    await timer.advance(9);
    await timer.send('undo');
    await timer.advance(60);

    expect(listLogEntries(timer)).toEqual([]);
  });

  test('is logged when the undo of Next on the last step expires', async () => {
    const timer = await startTimer({ plan: ONE_STEP });
    await timer.send('nextStep');
    await timer.advance(10);

    expect(listLogEntries(timer)).toHaveLength(1);
  });

  test('is logged when Done is closed before the undo expires', async () => {
    const timer = await startTimer({ plan: ONE_STEP });
    await timer.send('nextStep');
    timer.getStore().dispatch(closeRun());
    await flushPromises();

    expect(listLogEntries(timer)).toHaveLength(1);
  });

  test('whose entry was deleted is not logged again at a relaunch', async () => {
    const timer = await startTimer({ plan: ONE_STEP });
    await timer.advance(180);
    for (const entry of listLogEntries(timer)) {
      await timer
        .getStore()
        .dispatch(saveLogEntry({ ...entry, deleted: true }));
    }
    await timer.relaunch(60);

    expect(listLogEntries(timer)).toEqual([]);
  });

  describe('that is closed after its log entry failed to save', () => {
    async function closeUnloggedRun() {
      const timer = await startTimer({ plan: ONE_STEP });
      const { faults } = timer.services.storage;
      faults.failWrites = true;
      await timer.advance(180);
      faults.failWrites = false;
      timer.getStore().dispatch(closeRun());
      await flushPromises();
      return timer;
    }

    test('is logged at the next launch', async () => {
      const timer = await closeUnloggedRun();
      await timer.relaunch(60);

      expect(listLogEntries(timer)).toHaveLength(1);
    });

    test('does not reopen once a retry has saved the entry', async () => {
      const timer = await closeUnloggedRun();
      timer.getStore().dispatch(saveRetryRequested());
      await flushPromises();
      await timer.relaunch(60);

      expect(timer.getSession()).toBeNull();
    });
  });

  test('keeps its note through a relaunch and the start of another run', async () => {
    const timer = await startTimer({ plan: ONE_STEP });
    await timer.advance(180);
    timer.getStore().dispatch(noteChanged('Dense negatives'));
    await flushPromises();
    await timer.relaunch(60);
    timer.getStore().dispatch(startRun(buildRunPlan()));
    await flushPromises();

    expect(listLogEntries(timer)).toMatchObject([{ note: 'Dense negatives' }]);
  });
});

test('a discarded run is not logged', async () => {
  const timer = await startTimer();
  timer.getStore().dispatch(closeRun());
  await timer.advance(2000);

  expect(listLogEntries(timer)).toEqual([]);
});

describe('the screen', () => {
  test('stays awake until the run is done', async () => {
    const timer = await startTimer({ plan: ONE_STEP });
    const { setEnabled } = timer.services.keepAwake;
    expect(setEnabled).toHaveBeenLastCalledWith(true);

    await timer.advance(180);
    expect(setEnabled).toHaveBeenLastCalledWith(false);
  });

  test('is kept awake again on return to the app', async () => {
    const timer = await startTimer();
    await timer.setActive(false);
    timer.services.keepAwake.setEnabled.mockClear();
    await timer.setActive(true);

    expect(timer.services.keepAwake.setEnabled.mock.calls).toEqual([[true]]);
  });
});

describe('sounds', () => {
  test('are loaded again when the silent-mode preference changes', async () => {
    const timer = await startTimer();
    timer.getStore().dispatch(preferencesChanged({ alertInSilent: false }));

    expect(timer.services.soundPlayer.load).toHaveBeenLastCalledWith(
      'chime',
      false,
    );
  });

  test('that failed to load at launch are loaded when a run starts', async () => {
    const services = createFakeServices();
    services.soundPlayer.load.mockRejectedValueOnce(new Error('Busy'));
    await startTimer({ services });

    expect(services.soundPlayer.load).toHaveBeenCalledTimes(2);
  });

  test('can be previewed', async () => {
    const timer = await startTimer();
    await timer.getStore().dispatch(previewAlertSound('stepEnd'));

    expect(timer.listPlayed('stepEnd')).toEqual([0]);
  });
});
