import type { Preferences } from '../domain/preferences';
import type { TimerCommand } from '../domain/timer/commands';
import type { RunPlan } from '../domain/timer/runPlan';
import { selectTimerSession } from '../redux/slices/timerSlice';
import { commandRequested } from '../redux/timer/timerLoop';
import { startRun } from '../redux/timer/timerThunks';
import type { CueKind } from '../services/device/types';
import { buildStoredValues } from './builders';
import { flushPromises } from './fakes/clock';
import { createFakeServices, type FakeServices } from './fakes/services';
import { startRuntime } from './startRuntime';
import { buildRunPlan } from './timerBuilders';

export type TestTimer = Awaited<ReturnType<typeof startTimer>>;

interface TimerOptions {
  plan?: Partial<RunPlan>;
  preferences?: Partial<Preferences>;
  services?: FakeServices;
}

/** Starts a run on the real store. Times are in seconds since that start. */
export async function startTimer({
  plan,
  preferences,
  services = createFakeServices(),
}: TimerOptions = {}) {
  const { clock, notifications, soundPlayer } = services;
  await services.storage.setMany(buildStoredValues({ preferences }));
  let runtime = await startRuntime(services);
  const startMs = clock.getNowMs();
  const toSeconds = ({ atMs }: { atMs: number }) => (atMs - startMs) / 1000;
  runtime.store.dispatch(startRun(buildRunPlan(plan)));
  await flushPromises();

  return {
    services,
    startMs,
    getStore: () => runtime.store,
    getSession: () => selectTimerSession(runtime.store.getState()),
    advance: (seconds: number) => clock.advance(Math.round(seconds * 1000)),
    async send(command: TimerCommand) {
      runtime.store.dispatch(commandRequested(command));
      await flushPromises();
    },
    async setActive(isActive: boolean) {
      services.appLifecycle.setActive(isActive);
      await flushPromises();
    },
    kill: () => runtime.stop(),
    async relaunch(downtimeSeconds: number) {
      runtime.stop();
      clock.advanceSuspended(Math.round(downtimeSeconds * 1000));
      runtime = await startRuntime(services);
    },
    listPlayed: (kind: CueKind) =>
      soundPlayer.played.filter(cue => cue.kind === kind).map(toSeconds),
    listPending: () => notifications.listPending().map(toSeconds),
    listDelivered: () => notifications.listDelivered().map(toSeconds),
  };
}
