import { z } from 'zod';
import { INPUT_LIMITS } from './limits';
import { createIntegerRule, createTextRule } from './rules';

export const eventInputSchema = z.object({
  offsetSeconds: createIntegerRule('eventOffsetSeconds'),
  seconds: createIntegerRule('eventSeconds'),
});

/** Every field that a user can edit. It also accepts an `AgitationScheme`. */
export const schemeInputSchema = z.object({
  name: createTextRule('schemeName'),
  initialSeconds: createIntegerRule('initialSeconds'),
  intervalSeconds: createIntegerRule('intervalSeconds'),
  agitateSeconds: createIntegerRule('agitateSeconds'),
  inversionCount: createIntegerRule('inversionCount').optional(),
  customEvents: z
    .array(eventInputSchema)
    .max(INPUT_LIMITS.customEvents.max, 'customEvents'),
});

export type SchemeInput = z.output<typeof schemeInputSchema>;
