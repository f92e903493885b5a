import { flushPromises } from '../../testing/fakes/clock';
import { ANDROID_CAPABILITIES } from '../../testing/fakes/notifications';
import { createFakeServices } from '../../testing/fakes/services';
import { startTimer } from '../../testing/startTimer';
import { buildRunStep } from '../../testing/timerBuilders';
import { preferencesChanged } from '../slices/preferencesSlice';
import { selectHasSchedulingFailed } from '../slices/timerSlice';
import { refillNotifications } from './refillNotifications';
import { commandRequested } from './timerLoop';
import { closeRun } from './timerThunks';

const ONE_STEP = { steps: [buildRunStep()] };

const createAndroidServices = (pendingLimit = 200) =>
  createFakeServices({
    capabilities: { ...ANDROID_CAPABILITIES, pendingLimit },
  });

test('schedules every agitation start and step end', async () => {
  const timer = await startTimer({ plan: ONE_STEP });

  expect(timer.listPending()).toEqual([60, 120, 180]);
});

test('a pause cancels them', async () => {
  const timer = await startTimer();
  await timer.send('pause');

  expect(timer.listPending()).toEqual([]);
});

test('ending the run cancels them and the countdown', async () => {
  const timer = await startTimer();
  timer.getStore().dispatch(closeRun());
  await flushPromises();

  expect(timer.listPending()).toEqual([]);
  expect(timer.services.notifications.state.countdown).toBeNull();
});

test('returning to the app removes the delivered cues', async () => {
  const timer = await startTimer();
  await timer.setActive(false);
  await timer.advance(130);
  expect(timer.services.notifications.listDisplayed()).toHaveLength(2);

  await timer.setActive(true);

  expect(timer.services.notifications.listDisplayed()).toEqual([]);
});

test('removed time reschedules only the step end', async () => {
  const timer = await startTimer({ plan: ONE_STEP });
  await timer.send('removeTime');

  expect(timer.listPending()).toEqual([60, 120, 170]);
});

test('rapid presses leave the notifications of the last one', async () => {
  const timer = await startTimer({ plan: ONE_STEP });
  for (const command of [
    'addTime',
    'pause',
    'removeTime',
    'resume',
    'removeTime',
  ] as const) {
    timer.getStore().dispatch(commandRequested(command));
    await Promise.resolve();
  }
  await flushPromises();

  expect(timer.listPending()).toEqual([60, 120, 170]);
});

test('step ends come first when the limit is reached', async () => {
  const timer = await startTimer({ services: createAndroidServices(5) });

  expect(timer.listPending()).toEqual([60, 180, 210, 510, 1110]);
});

test('a step end names the bath to drain and the bath to pour', async () => {
  const { services } = await startTimer();

  expect(services.notifications.listPending()[2]).toMatchObject({
    title: 'Develop: time is up',
    body: 'Drain and discard the developer · Pour the stop bath · Agitate for 30 s',
  });
});

test('a notification is removed before the next one arrives', async () => {
  const { services } = await startTimer();

  expect(services.notifications.listPending()[2]?.timeoutMs).toBe(29_000);
});

test('a new sound applies to the notifications already scheduled', async () => {
  const timer = await startTimer({ plan: ONE_STEP });
  timer.getStore().dispatch(preferencesChanged({ sound: 'bell' }));
  await flushPromises();

  expect(
    timer.services.notifications.listPending().map(({ sound }) => sound),
  ).toEqual(['bell', 'bell', 'bell']);
});

test('nothing is scheduled when alerts on a locked phone are off', async () => {
  const timer = await startTimer({
    preferences: { notifyInBackground: false },
  });

  expect(timer.listPending()).toEqual([]);
});

test('a permission granted in the system settings takes effect on return', async () => {
  const services = createFakeServices();
  services.notifications.state.permission = 'exactAlarmsDenied';
  const timer = await startTimer({ plan: ONE_STEP, services });
  expect(timer.listPending()).toEqual([]);

  await timer.setActive(false);
  services.notifications.state.permission = 'granted';
  await timer.setActive(true);

  expect(timer.listPending()).toEqual([60, 120, 180]);
});

test('a refused notification is reported and does not stop the others', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.notifications, 'schedule')
    .mockRejectedValueOnce(new Error('Refused'));
  const timer = await startTimer({ plan: ONE_STEP, services });

  expect(timer.listPending()).toEqual([60, 120]);
  expect(selectHasSchedulingFailed(timer.getStore().getState())).toBe(true);
});

test('wait-for-tap on a locked phone gives one alert and no cue of the next step', async () => {
  const timer = await startTimer({ plan: { betweenSteps: 'wait' } });
  await timer.advance(150);
  await timer.setActive(false);
  await timer.advance(600);

  expect(timer.listDelivered().filter(seconds => seconds > 150)).toEqual([180]);
  expect(timer.listPending()).toEqual([]);
});

describe('on Android', () => {
  test('no notification doubles a cue in the foreground', async () => {
    const timer = await startTimer({ services: createAndroidServices() });
    await timer.advance(1200);

    expect(timer.listDelivered()).toEqual([]);
  });

  test('locking the phone a second before a cue delays it instead of losing it', async () => {
    const timer = await startTimer({
      plan: ONE_STEP,
      services: createAndroidServices(),
    });
    await timer.advance(179);
    await timer.setActive(false);
    await timer.advance(10);

    expect(timer.listDelivered()).toEqual([181]);
  });

  test('a cue that falls due while its notification is being restored is not lost', async () => {
    const services = createAndroidServices();
    const timer = await startTimer({ plan: ONE_STEP, services });
    await timer.advance(179.9);
    services.appLifecycle.setActive(false);
    services.clock.advanceSuspended(200);
    await timer.advance(10);

    expect(timer.listDelivered()).toEqual([182.1]);
  });

  test('a refill keeps a cue that the system delivers a few seconds late', async () => {
    const services = createAndroidServices();
    const timer = await startTimer({ plan: ONE_STEP, services });
    await timer.setActive(false);
    for (const notification of services.notifications.listPending()) {
      await services.notifications.schedule({
        ...notification,
        atMs: notification.atMs + 5000,
      });
    }
    await timer.advance(184);
    await refillNotifications(services);

    expect(timer.listPending()).toEqual([185]);
  });

  test('a late refill does not double the cue that the open app is about to play', async () => {
    const services = createAndroidServices();
    const timer = await startTimer({ plan: ONE_STEP, services });
    await timer.advance(59);
    await refillNotifications(services);
    await timer.advance(10);

    expect(timer.listDelivered()).toEqual([]);
  });

  test('the countdown follows the step', async () => {
    const timer = await startTimer({ services: createAndroidServices() });
    await timer.advance(181);

    expect(timer.services.notifications.state.countdown).toEqual({
      title: 'Stop',
      body: 'HP5 Plus · ID-11 1+1',
      endAtMs: timer.startMs + 210_000,
    });
  });

  test('the background handler refills the window without the app', async () => {
    const timer = await startTimer({ services: createAndroidServices(5) });
    await timer.setActive(false);
    timer.kill();
    await timer.advance(210);
    await refillNotifications(timer.services);

    expect(timer.listPending()).toEqual([270, 330, 390, 510, 1110]);
    expect(timer.services.notifications.state.countdown?.title).toBe('Fix');
  });
});
