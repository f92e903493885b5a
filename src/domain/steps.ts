import type { Combination, Step } from './combination';
import type { Preferences } from './preferences';

export type DefaultStepTimes = Preferences['defaultSteps'];

/** A step without its identity and position in a stored record. */
export type StepContent = Omit<Step, 'id' | 'order'>;

/** Step names are stored in English; `translateStepName` displays them. */
export function buildDefaultSteps(
  developSeconds: number,
  times: DefaultStepTimes,
): StepContent[] {
  return [
    {
      name: 'Develop',
      kind: 'develop',
      seconds: developSeconds,
      useAgitation: true,
    },
    {
      name: 'Stop',
      kind: 'stop',
      seconds: times.stopSeconds,
      useAgitation: true,
    },
    { name: 'Fix', kind: 'fix', seconds: times.fixSeconds, useAgitation: true },
    {
      name: 'Wash',
      kind: 'wash',
      seconds: times.washSeconds,
      useAgitation: false,
    },
  ];
}

/** Returns the record's steps, or the default steps when it has none. */
export function resolveSteps(
  combination: Combination,
  defaultTimes: DefaultStepTimes,
): StepContent[] {
  if (combination.steps.length === 0) {
    return buildDefaultSteps(combination.baseSeconds, defaultTimes);
  }
  return combination.steps.map(step =>
    step.kind === 'develop'
      ? { ...step, seconds: combination.baseSeconds }
      : step,
  );
}
