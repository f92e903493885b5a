import { z } from 'zod';
import { STEP_KINDS } from '../combination';
import { createIntegerRule, createTextRule, temperatureRule } from './rules';

export const stepInputSchema = z.object({
  id: z.string(),
  name: createTextRule('stepName'),
  kind: z.enum(STEP_KINDS),
  seconds: createIntegerRule('stepSeconds'),
  useAgitation: z.boolean(),
  agitationSchemeId: z.string().optional(),
  tempC: temperatureRule.optional(),
  tempCMax: temperatureRule.optional(),
  note: createTextRule('stepNote').optional(),
});
