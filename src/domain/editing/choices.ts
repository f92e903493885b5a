import type { CatalogueReference, ColourKit, Film } from '../catalogue';
import type { Process, StepKind } from '../combination';
import { findProduct } from '../products';
import type { CombinationValues, StepValues } from './combinationInput';
import { toStepValues } from './combinationValues';
import {
  buildInitialSteps,
  DEFAULT_TEMP_C,
  type EditingContext,
} from './createCombination';

/** The fields that one choice in the editor changes. */
type Changes = Partial<CombinationValues>;

function serializeSteps(steps: StepValues[]): string {
  return JSON.stringify(
    steps.map(({ name, kind, seconds, useAgitation, ...step }) => [
      name,
      kind,
      kind === 'develop' || seconds,
      useAgitation,
      step.agitationSchemeId,
      step.tempC,
      step.note,
    ]),
  );
}

/** The temperature and the steps follow only while they have their defaults. */
export function chooseProcess(
  values: CombinationValues,
  process: Process,
  context: EditingContext,
): Changes {
  if (process === values.process) {
    return {};
  }
  const hasInitialSteps =
    serializeSteps(values.steps) ===
    serializeSteps(buildInitialSteps(values.process, context));
  return {
    process,
    ...(values.baseTempC === DEFAULT_TEMP_C[values.process] && {
      baseTempC: DEFAULT_TEMP_C[process],
    }),
    ...(hasInitialSteps && { steps: buildInitialSteps(process, context) }),
  };
}

/**
 * Keeps an EI that the user typed. A known developer decides the process, so
 * that colour film can be cross-processed.
 */
export function chooseFilm(
  values: CombinationValues,
  film: Film,
  options: EditingContext & {
    reference: CatalogueReference;
    /** The box speed that the previous choice filled in. */
    previousBoxIso?: number;
  },
): Changes {
  const developer = findProduct(options.reference.developers, values.developer);
  const isEiTyped = values.ei !== null && values.ei !== options.previousBoxIso;
  return {
    film: film.name,
    manufacturer: film.manufacturer,
    ...(!isEiTyped && { ei: film.boxIso ?? null }),
    ...chooseProcess(values, (developer ?? film).process, options),
  };
}

/** Replaces every time, because those of other chemistry would be wrong. */
export function chooseKit(
  values: CombinationValues,
  kit: ColourKit,
  { createId, reference }: EditingContext & { reference: CatalogueReference },
): Changes {
  const developStep = kit.steps.find(step => step.kind === 'develop');
  const hasOwnDeveloperName =
    values.developer.trim() !== '' &&
    !findProduct(reference.developers, values.developer);
  return {
    developer: hasOwnDeveloperName ? values.developer : kit.developer,
    baseSeconds: developStep?.seconds ?? null,
    baseTempC: developStep?.tempC ?? null,
    agitationSchemeId:
      developStep?.agitationSchemeId ?? values.agitationSchemeId,
    variations: [],
    steps: kit.steps.map(step => ({
      ...toStepValues(step, createId()),
      ...(step === developStep && { agitationSchemeId: undefined }),
    })),
  };
}

/** Names are stored in English, as in the catalogue. */
const STEP_NAMES_BY_KIND: Record<StepKind, string> = {
  presoak: 'Pre-soak',
  develop: 'Develop',
  stop: 'Stop',
  fix: 'Fix',
  wash: 'Wash',
  bleach: 'Bleach',
  stabilize: 'Stabilizer',
  other: '',
};

/** The name follows the kind until the user has typed another. */
export function chooseStepKind(step: StepValues, kind: StepKind): StepValues {
  const hasDefaultName = ['', STEP_NAMES_BY_KIND[step.kind]].includes(
    step.name,
  );
  return {
    ...step,
    kind,
    name: hasDefaultName ? STEP_NAMES_BY_KIND[kind] : step.name,
  };
}
