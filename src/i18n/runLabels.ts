import type { TFunction } from 'i18next';
import type { RunStep } from '../domain/timer/runPlan';
import { translateStepName } from './labels';

/** Standard step names that name the action instead of the bath. */
const BATHS_BY_STEP_NAME = new Map<string, 'developer' | 'stop' | 'fixer'>([
  ['Develop', 'developer'],
  ['Developer', 'developer'],
  ['Stop', 'stop'],
  ['Fix', 'fixer'],
  ['Fixer', 'fixer'],
]);

/** Steps that warm the tank, possibly with nothing in it. */
const WARMING_STEP_NAMES = ['Preheat', 'Pre-warm', 'Dry preheat'];

/** Returns null for a step without a bath. */
function nameBath(t: TFunction, step: RunStep): string | null {
  if (WARMING_STEP_NAMES.includes(step.name)) {
    return null;
  }
  if (step.kind === 'wash' || step.kind === 'presoak') {
    return t('run.baths.water');
  }
  const bath = BATHS_BY_STEP_NAME.get(step.name);
  return bath ? t(`run.baths.${bath}`) : translateStepName(t, step.name);
}

/** Returns, for example, `Drain and keep the fixer`. */
export function describeDrain(t: TFunction, step: RunStep): string {
  const bath = nameBath(t, step);
  return bath === null
    ? t('run.drain.noBath', { step: translateStepName(t, step.name) })
    : t(`run.drain.${step.disposal ?? 'unknown'}`, { bath });
}

/** Returns, for example, `Pour the stop bath`. */
export function describePour(t: TFunction, step: RunStep): string {
  const bath = nameBath(t, step);
  return bath === null
    ? t('run.pour.noBath', { step: translateStepName(t, step.name) })
    : t('run.pour.bath', { bath });
}
