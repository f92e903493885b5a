import type { AgitationScheme } from '../agitationScheme';
import type { CatalogueReference, PushPullTime } from '../catalogue';
import { type Batch, isBatchUsableFor } from '../chemistry/batch';
import type { Combination } from '../combination';
import { findFilm } from '../exposure';
import type { Preferences } from '../preferences';
import { resolveSteps, type StepContent } from '../steps';
import { buildCountedWashSteps } from '../timer/countedWash';
import type { RunPlan, RunStep } from '../timer/runPlan';
import {
  canReduceForRotary,
  computePushedEi,
  listPushPullTimes,
} from './adjustments';
import { type Derivation, deriveTime } from './deriveTime';
import { type DevelopTime, resolveDevelopTime } from './developTime';
import { type DeveloperUsage, getDisposal } from './disposal';
import type { RunSettings } from './runSettings';

interface SetupInput {
  combination: Combination;
  settings: RunSettings;
  preferences: Preferences;
  schemesById: Partial<Record<string, AgitationScheme>>;
  reference: Pick<CatalogueReference, 'kits' | 'films'>;
  batches: Batch[];
}

/** One of the combination's steps, with its final time and temperature. */
export interface PreparedStep extends StepContent, Derivation {
  /** Absent without agitation, and when the scheme is not on this phone. */
  scheme?: AgitationScheme;
}

export interface PreparedRun {
  input: SetupInput;
  /** Its `settings` leave out each choice that does not apply. */
  plan: RunPlan;
  steps: PreparedStep[];
  developTime: DevelopTime;
  batch?: Batch;
  usableBatches: Batch[];
  pushPullTimes: PushPullTime[];
  /** True above box speed, by the record's EI or by a kit's push. */
  isPushed: boolean;
  isRotaryReducible: boolean;
  /** The step that a counted wash can replace; -1 when there is none. */
  washIndex: number;
}

function findScheme(
  step: StepContent | undefined,
  { combination, schemesById }: SetupInput,
): AgitationScheme | undefined {
  return step?.useAgitation
    ? schemesById[step.agitationSchemeId ?? combination.agitationSchemeId]
    : undefined;
}

/** The developer, and a pre-soak at its temperature, follow the chosen one. */
function resolveStepTemperature(
  step: StepContent,
  baseTempC: number,
  tempC: number,
): number | undefined {
  const isAtDeveloperTemperature =
    step.kind === 'develop' ||
    (step.kind === 'presoak' && step.tempC === baseTempC);
  return isAtDeveloperTemperature ? tempC : step.tempC;
}

function findWashIndex(combination: Combination, steps: StepContent[]): number {
  return combination.process === 'bw'
    ? steps.map(step => step.kind).lastIndexOf('wash')
    : -1;
}

/** An override follows its step to another index, unless its name is ambiguous. */
function matchStepOverrides(
  overrides: RunSettings['stepOverrides'],
  steps: StepContent[],
): RunSettings['stepOverrides'] {
  const stepNames = steps.map(step => step.name);
  return overrides.flatMap(override => {
    const { stepIndex, stepName } = override;
    if (stepNames[stepIndex] === stepName) {
      return override;
    }
    const isNameUnique =
      stepNames.filter(name => name === stepName).length === 1 &&
      overrides.filter(other => other.stepName === stepName).length === 1;
    return isNameUnique
      ? { ...override, stepIndex: stepNames.indexOf(stepName) }
      : [];
  });
}

function buildRunStep(
  {
    name,
    kind,
    seconds,
    tempC,
    tempCMax,
    note,
    useAgitation,
    scheme,
  }: PreparedStep,
  settings: RunSettings,
  usage: DeveloperUsage,
): RunStep {
  const isRotary = settings.adjustments.rotary && useAgitation;
  const cuedScheme = isRotary ? undefined : scheme;
  return {
    name,
    kind,
    seconds,
    tempC,
    tempCMax,
    note,
    agitation: cuedScheme
      ? {
          initialSeconds: cuedScheme.initialSeconds,
          intervalSeconds: cuedScheme.intervalSeconds,
          agitateSeconds: cuedScheme.agitateSeconds,
          customEvents: cuedScheme.customEvents,
        }
      : null,
    // A scheme stores 0 for "not counted".
    inversionCount: cuedScheme?.inversionCount || undefined,
    isRotary,
    disposal: getDisposal(kind, usage),
  };
}

/** Returns the plan of a run, with the derivation of each of its times. */
export function prepareRun(input: SetupInput): PreparedRun {
  const { combination, settings: chosen, preferences, reference } = input;
  const sourceSteps = resolveSteps(combination, preferences.defaultSteps);
  const developTime = resolveDevelopTime(combination, chosen.tempC);
  const { tempC, variationId } = developTime;

  const usableBatches = input.batches.filter(candidate =>
    isBatchUsableFor(candidate, combination),
  );
  const batch = usableBatches.find(({ id }) => id === chosen.batch?.id);
  const pushPullTimes = listPushPullTimes(combination, developTime, reference);
  const push = pushPullTimes.find(
    ({ stops }) => stops === chosen.adjustments.pushStops,
  );
  const rotary = chosen.adjustments.rotary || !!combination.publication?.rotary;
  const developStep = sourceSteps.find(step => step.kind === 'develop');
  const isRotaryReducible = canReduceForRotary(
    combination,
    findScheme(developStep, input),
  );
  const washIndex = findWashIndex(combination, sourceSteps);

  const settings: RunSettings = {
    ...chosen,
    tempC,
    stepOverrides: matchStepOverrides(chosen.stepOverrides, sourceSteps),
    batch: batch ? { id: batch.id, name: batch.name } : null,
    adjustments: {
      rotary,
      rotaryReductionPercent:
        rotary && isRotaryReducible
          ? chosen.adjustments.rotaryReductionPercent
          : 0,
      percent: chosen.adjustments.percent,
      pushStops: push?.stops ?? 0,
    },
    countedWash: chosen.countedWash && washIndex !== -1,
  };

  const factors = {
    developTime,
    push,
    batch,
    adjustments: settings.adjustments,
  };
  const steps = sourceSteps.map((step, index): PreparedStep => ({
    ...step,
    ...deriveTime(
      step,
      factors,
      settings.stepOverrides.find(item => item.stepIndex === index)?.seconds,
    ),
    tempC: resolveStepTemperature(step, combination.baseTempC, tempC),
    scheme: findScheme(step, input),
  }));

  const ei = computePushedEi(combination.ei, settings.adjustments.pushStops);
  const isPushed =
    ei > (findFilm(reference.films, combination)?.boxIso ?? combination.ei);
  const usage = { combination, hasBatch: batch !== undefined, isPushed };

  const plan: RunPlan = {
    combinationId: combination.id,
    film: combination.film,
    ei,
    developer: combination.developer,
    dilution: combination.dilution,
    variationId,
    tempC,
    steps: steps.flatMap((step, index) =>
      settings.countedWash && index === washIndex
        ? buildCountedWashSteps()
        : buildRunStep(step, settings, usage),
    ),
    betweenSteps: preferences.betweenSteps,
    pourSeconds: preferences.pourSeconds,
    startDelaySeconds: preferences.startDelaySeconds,
    drainWarningSeconds: preferences.drainWarningSeconds,
    settings,
  };

  return {
    input,
    plan,
    steps,
    developTime,
    batch,
    usableBatches,
    pushPullTimes,
    isPushed,
    isRotaryReducible,
    washIndex,
  };
}

/** Every combination has exactly one develop step. */
export function getDevelopStep({ steps }: PreparedRun): PreparedStep {
  const step = steps.find(({ kind }) => kind === 'develop');
  if (!step) {
    throw new RangeError('steps must contain a step of kind develop');
  }
  return step;
}
