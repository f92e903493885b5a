import type { TFunction } from 'i18next';
import { isContinuous } from '../domain/agitation';
import type { AgitationPattern } from '../domain/agitationScheme';
import { formatDuration } from '../domain/duration';
import { en } from './locales/en';

type StandardStepName = keyof typeof en.common.stepNames;

function isStandardStepName(name: string): name is StandardStepName {
  return Object.hasOwn(en.common.stepNames, name);
}

/** Translates the catalogue's and the default step names; keeps any other. */
export function translateStepName(t: TFunction, name: string): string {
  return isStandardStepName(name) ? t(`common.stepNames.${name}`) : name;
}

/** Returns, for example, `30 s, then 10 s every 1:00`. */
export function describeAgitation(
  t: TFunction,
  pattern: AgitationPattern,
): string {
  if (pattern.customEvents.length > 0) {
    return t('common.agitation.custom', { count: pattern.customEvents.length });
  }
  if (isContinuous(pattern)) {
    return t('common.agitation.continuous');
  }
  const values = {
    initial: pattern.initialSeconds,
    seconds: pattern.agitateSeconds,
    interval: formatDuration(pattern.intervalSeconds),
  };
  if (pattern.agitateSeconds === 0) {
    return pattern.initialSeconds === 0
      ? t('common.agitation.none')
      : t('common.agitation.initialOnly', values);
  }
  return pattern.initialSeconds === 0
    ? t('common.agitation.intervalOnly', values)
    : t('common.agitation.initialAndInterval', values);
}
