import type { TFunction } from 'i18next';
import type { AgitationScheme } from '../../domain/agitationScheme';
import type { Combination } from '../../domain/combination';
import { formatDeveloperWithLetter } from '../../domain/combinationTraits';
import { formatDuration } from '../../domain/duration';
import { formatFilmName } from '../../domain/filmName';
import { listTimesByTemperature } from '../../domain/listedTimes';
import {
  type DefaultSteps,
  resolveSteps,
  type StepContent,
} from '../../domain/steps';
import type { Formatters } from '../../i18n/formatters';
import { describeAgitation, translateStepName } from '../../i18n/labels';

interface RecipeTextContext {
  t: TFunction;
  formatters: Formatters;
  schemesById: Record<string, AgitationScheme>;
  defaultSteps: DefaultSteps;
}

function joinParts(parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Lists custom events in full, because the reader cannot open the scheme. */
function formatAgitation(t: TFunction, scheme: AgitationScheme): string {
  const events = scheme.customEvents.map(({ offsetSeconds, seconds }) =>
    t('photos.send.event', { seconds, offset: formatDuration(offsetSeconds) }),
  );
  return t('photos.send.agitation', {
    pattern: events.join(', ') || describeAgitation(t, scheme),
  });
}

function formatStep(
  step: StepContent,
  combination: Combination,
  { t, formatters, schemesById }: RecipeTextContext,
): string {
  const scheme =
    schemesById[step.agitationSchemeId ?? combination.agitationSchemeId];
  const summary = joinParts([
    `${translateStepName(t, step.name)} ${formatDuration(step.seconds)}`,
    step.tempC !== undefined &&
      formatters.formatTemperatureRange(step.tempC, step.tempCMax),
  ]);
  return [
    summary,
    step.useAgitation && scheme && formatAgitation(t, scheme),
    step.note,
  ]
    .filter(Boolean)
    .join('\n   ');
}

/** Returns the film and developer on one line, and the base time on the next. */
export function formatRecipeSummary(
  combination: Combination,
  { t, formatters }: Pick<RecipeTextContext, 't' | 'formatters'>,
): string {
  return [
    joinParts([
      formatFilmName(combination),
      t('catalogue.ei', { ei: combination.ei }),
      formatDeveloperWithLetter(combination),
    ]),
    t('photos.send.time', {
      time: formatDuration(combination.baseSeconds),
      temperature: formatters.formatTemperature(combination.baseTempC),
    }),
  ].join('\n');
}

/** Returns everything that a reader needs to develop the film without the app. */
export function formatRecipeText(
  combination: Combination,
  context: RecipeTextContext,
): string {
  const { t, formatters, defaultSteps } = context;
  const stepLines = resolveSteps(combination, defaultSteps).map(
    (step, index) => `${index + 1}. ${formatStep(step, combination, context)}`,
  );
  const variationLines = listTimesByTemperature(combination)
    .filter(({ kind }) => kind !== 'base')
    .map(({ kind, seconds, tempC }) =>
      t(kind === 'computed' ? 'photos.send.computedTime' : 'photos.send.time', {
        time: formatDuration(seconds),
        temperature: formatters.formatTemperature(tempC),
      }),
    );
  const traits = joinParts([
    t(`common.processes.${combination.process}`),
    t(`common.formats.${combination.format}`),
  ]);
  return [
    `${formatRecipeSummary(combination, context)}\n${traits}`,
    [t('detail.steps.title'), ...stepLines].join('\n'),
    variationLines.length > 0 &&
      [t('photos.send.otherTemperatures'), ...variationLines].join('\n'),
    combination.publication?.caution,
    combination.notes,
  ]
    .filter(Boolean)
    .join('\n\n');
}
