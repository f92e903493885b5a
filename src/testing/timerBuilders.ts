import { NO_ADJUSTMENTS, type RunSettings } from '../domain/setup/runSettings';
import type { RunPlan, RunStep } from '../domain/timer/runPlan';

/** Returns the settings that run a combination unchanged at `tempC`. */
export function buildRunSettings(tempC: number): RunSettings {
  return {
    tempC,
    stepOverrides: [],
    tank: null,
    rollCount: 1,
    batch: null,
    adjustments: NO_ADJUSTMENTS,
    countedWash: false,
  };
}

/** A 3:00 develop step: 30 s of agitation, then 10 s every minute. */
export function buildRunStep(overrides: Partial<RunStep> = {}): RunStep {
  return {
    name: 'Develop',
    kind: 'develop',
    seconds: 180,
    agitation: {
      initialSeconds: 30,
      intervalSeconds: 60,
      agitateSeconds: 10,
      customEvents: [],
    },
    ...overrides,
  };
}

/** Develop 3:00, stop 0:30 and fix 5:00 with agitation, then wash 10:00. */
export function buildRunPlan(overrides: Partial<RunPlan> = {}): RunPlan {
  return {
    combinationId: 'c0b10000-0000-4000-8000-000000000001',
    film: 'HP5 Plus',
    ei: 400,
    developer: 'ID-11',
    dilution: '1+1',
    variationId: null,
    tempC: 20,
    steps: [
      buildRunStep({ disposal: 'discard' }),
      buildRunStep({ name: 'Stop', kind: 'stop', seconds: 30 }),
      buildRunStep({
        name: 'Fix',
        kind: 'fix',
        seconds: 300,
        disposal: 'keep',
      }),
      buildRunStep({
        name: 'Wash',
        kind: 'wash',
        seconds: 600,
        agitation: null,
      }),
    ],
    betweenSteps: 'continue',
    pourSeconds: 15,
    startDelaySeconds: 0,
    drainWarningSeconds: 0,
    settings: buildRunSettings(20),
    ...overrides,
  };
}
