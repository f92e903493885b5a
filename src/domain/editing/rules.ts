import { z } from 'zod';
import { roundToTenth } from '../numbers';
import {
  countCharacters,
  INPUT_LIMITS,
  isWithinLimit,
  type LimitName,
} from './limits';

export const RULE_NAMES = [
  'required',
  'nulCharacter',
  'oneDevelopStep',
  'duplicateTemperature',
  'notComputable',
  'noEvents',
  'zeroInterval',
] as const;

type RuleName = (typeof RULE_NAMES)[number];

/** The message of a validation issue. `useInputError` translates it. */
export type InputErrorKey = LimitName | RuleName;

/** Trims the text. NUL is refused because PostgreSQL cannot store it. */
export function createTextRule(name: LimitName) {
  const { min, max } = INPUT_LIMITS[name];
  return z
    .string()
    .trim()
    .min(min, 'required')
    .refine(text => countCharacters(text) <= max, name)
    .refine(text => !text.includes('\0'), 'nulCharacter');
}

/** The input type includes null, the value of an empty or non-numeric field. */
function createNumberRule(name: LimitName) {
  return z
    .number(name)
    .nullable()
    .pipe(z.number(name).refine(value => isWithinLimit(name, value), name));
}

export function createIntegerRule(name: LimitName) {
  return createNumberRule(name).refine(Number.isInteger, name);
}

export const temperatureRule =
  createNumberRule('tempC').transform(roundToTenth);
