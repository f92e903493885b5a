import { startTimer } from '../../testing/startTimer';
import { buildRunStep } from '../../testing/timerBuilders';

const ONE_STEP = { steps: [buildRunStep()] };

test('a 3:00 step paused for 20 s at 0:50 cues 10 s after resuming and sounds once at its end', async () => {
  const timer = await startTimer({ plan: ONE_STEP });
  await timer.advance(50);
  await timer.send('pause');
  await timer.advance(20);
  await timer.send('resume');
  await timer.advance(300);

  expect(timer.listPlayed('agitationStart')).toEqual([0, 80, 140]);
  expect(timer.listPlayed('stepEnd')).toEqual([200]);
});

test('a pause at the moment of a cue does not repeat it', async () => {
  const timer = await startTimer({ plan: ONE_STEP });
  await timer.advance(60);
  await timer.send('pause');
  await timer.advance(5);
  await timer.send('resume');
  await timer.advance(5);

  expect(timer.listPlayed('agitationStart')).toEqual([0, 60]);
});

test('a step that is started by hand cues its first agitation', async () => {
  const timer = await startTimer();
  await timer.advance(45);
  await timer.send('nextStep');

  expect(timer.listPlayed('agitationStart')).toEqual([0, 45]);
});

test('a cue that falls due just before a press still sounds', async () => {
  const timer = await startTimer();
  await timer.advance(59.9);
  timer.services.clock.advanceSuspended(120);
  await timer.send('pause');

  expect(timer.listPlayed('agitationStart')).toEqual([0, 60.02]);
});

test('a cue that falls due just before the phone locks still sounds', async () => {
  const timer = await startTimer();
  await timer.advance(59.9);
  timer.services.clock.advanceSuspended(120);
  await timer.setActive(false);

  expect(timer.listPlayed('agitationStart')).toEqual([0, 60.02]);
});

test('a step end still sounds after the open app stalled for 5 s', async () => {
  const timer = await startTimer({ plan: ONE_STEP });
  await timer.advance(179);
  timer.services.clock.advanceSuspended(5000);
  await timer.advance(1);

  expect(timer.listPlayed('stepEnd')).toEqual([184]);
});

describe('a notification that iOS muted', () => {
  test('is played when its cue fell due while the phone was unlocking', async () => {
    const timer = await startTimer({ plan: ONE_STEP });
    await timer.setActive(false);
    await timer.advance(180.3);
    await timer.setActive(true);
    timer.services.notifications.reportMuted();

    expect(timer.listPlayed('stepEnd')).toEqual([180.3]);
  });

  test('does not repeat a cue that the app played', async () => {
    const timer = await startTimer({ plan: ONE_STEP });
    await timer.advance(181);
    timer.services.notifications.reportMuted();

    expect(timer.listPlayed('stepEnd')).toEqual([180]);
  });
});

test('returning after several step ends replays no cue', async () => {
  const timer = await startTimer();
  await timer.setActive(false);
  timer.services.clock.advanceSuspended(510_500);
  await timer.setActive(true);
  await timer.advance(5);

  expect(timer.getSession()?.progress).toMatchObject({ stepIndex: 3 });
  expect(timer.services.soundPlayer.played).toHaveLength(1);
});

test('cues play at the chosen volume', async () => {
  const { services } = await startTimer({ preferences: { volume: 35 } });

  expect(services.soundPlayer.played).toMatchObject([{ volume: 0.35 }]);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with vibration set to %s, a cue vibrates %d times',
  async (vibrate, count) => {
    const { services } = await startTimer({ preferences: { vibrate } });

    expect(services.vibrator.vibrate).toHaveBeenCalledTimes(count);
  },
);

describe.each([3600, -3600])('when the system time changes by %d s', offset => {
  test('every cue still comes after its real interval', async () => {
    const timer = await startTimer({ plan: ONE_STEP });
    await timer.advance(50.5);
    timer.services.clock.shiftWallClock(offset * 1000);
    await timer.advance(200);

    expect(timer.listPlayed('agitationStart')).toEqual([
      0,
      offset + 60,
      offset + 120,
    ]);
    expect(timer.listPlayed('stepEnd')).toEqual([offset + 180]);
  });

  test('the notifications move with it', async () => {
    const timer = await startTimer({ plan: ONE_STEP });
    await timer.advance(50);
    timer.services.clock.shiftWallClock(offset * 1000);
    await timer.advance(1);

    expect(timer.listPending()).toEqual([
      offset + 60,
      offset + 120,
      offset + 180,
    ]);
  });

  test('a pause right after it keeps the remaining time', async () => {
    const timer = await startTimer({ plan: ONE_STEP });
    await timer.advance(50);
    timer.services.clock.shiftWallClock(offset * 1000);
    await timer.send('pause');

    expect(timer.getSession()?.progress).toMatchObject({
      remainingMs: 130_000,
    });
  });
});
