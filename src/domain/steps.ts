import { z } from 'zod';
import type { Combination, Step } from './combination';
import { INPUT_LIMITS } from './editing/limits';
import { stepInputSchema } from './editing/stepInput';

/** A step without its identity and position in a stored record. */
export type StepContent = Omit<Step, 'id' | 'order'>;

const stepListSchema = z.array(
  stepInputSchema.omit({ id: true }).refine(step => step.kind !== 'develop'),
);

/** The user's steps around the develop step of a B&W record without steps. */
export const defaultStepsSchema = z
  .object({ before: stepListSchema, after: stepListSchema })
  .refine(
    ({ before, after }) =>
      before.length + 1 + after.length <= INPUT_LIMITS.steps.max,
  );

export type DefaultSteps = z.output<typeof defaultStepsSchema>;

/** Step names are stored in English; `translateStepName` displays them. */
export const INITIAL_DEFAULT_STEPS: DefaultSteps = {
  before: [],
  after: [
    { name: 'Stop', kind: 'stop', seconds: 30, useAgitation: true },
    { name: 'Fix', kind: 'fix', seconds: 300, useAgitation: true },
    { name: 'Wash', kind: 'wash', seconds: 600, useAgitation: false },
  ],
};

export function buildDefaultSteps(
  developSeconds: number,
  { before, after }: DefaultSteps,
): StepContent[] {
  const developStep: StepContent = {
    name: 'Develop',
    kind: 'develop',
    seconds: developSeconds,
    useAgitation: true,
  };
  return [...before, developStep, ...after];
}

/** Splits `steps` at the develop step. Returns undefined when one is invalid. */
export function parseDefaultSteps(
  steps: Pick<Step, 'kind'>[],
): DefaultSteps | undefined {
  const developIndex = steps.findIndex(step => step.kind === 'develop');
  return defaultStepsSchema.safeParse({
    before: steps.slice(0, developIndex),
    after: steps.slice(developIndex + 1),
  }).data;
}

/** Returns the record's steps, or the default steps when it has none. */
export function resolveSteps(
  combination: Combination,
  defaultSteps: DefaultSteps,
): StepContent[] {
  if (combination.steps.length === 0) {
    return buildDefaultSteps(combination.baseSeconds, defaultSteps);
  }
  return combination.steps.map(step =>
    step.kind === 'develop'
      ? { ...step, seconds: combination.baseSeconds }
      : step,
  );
}
