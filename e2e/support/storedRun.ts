import type { RunPlan } from '../../src/domain/timer/runPlan';
import { createSession } from '../../src/domain/timer/transitions';
import { buildEntry } from '../../src/services/storage/recordType';
import { timerSessionRecord } from '../../src/services/storage/timerSessionRecord';
import type { LaunchOptions, Phone } from './Phone';

/** Later than the launch, so that the app starts the session at its own clock. */
const START_OFFSET_MS = 3_600_000;

/** Launches into Run on a stopped clock, `elapsedSeconds` into `plan`. */
export async function launchRun(
  phone: Phone,
  plan: RunPlan,
  elapsedSeconds: number,
  options: LaunchOptions = {},
): Promise<void> {
  const session = createSession('session', plan, Date.now() + START_OFFSET_MS);
  await phone.launch({
    ...options,
    isClockStopped: true,
    entries: [buildEntry(timerSessionRecord, session)],
  });
  await phone.page.getByRole('timer').waitFor();
  await phone.advanceClock(elapsedSeconds * 1000);
}
