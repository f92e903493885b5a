import { z } from 'zod';
import { FILM_FORMATS, PROCESSES } from '../combination';
import { INPUT_LIMITS } from './limits';
import { createIntegerRule, createTextRule, temperatureRule } from './rules';
import { stepInputSchema } from './stepInput';
import { findVariationErrors, recomputeVariations } from './variations';

const variationInputSchema = z.object({
  id: z.string(),
  tempC: temperatureRule,
  seconds: createIntegerRule('variationSeconds'),
  computed: z.boolean(),
});

const attributionSchema = z.object({
  citation: createTextRule('citation'),
  byManufacturer: z.boolean(),
});

export type Attribution = z.output<typeof attributionSchema>;

/** Every field that a user can edit. It also accepts a whole `Combination`. */
export const combinationInputSchema = z
  .object({
    film: createTextRule('film'),
    manufacturer: createTextRule('manufacturer'),
    format: z.enum(FILM_FORMATS),
    ei: createIntegerRule('ei'),
    developer: createTextRule('developer'),
    dilution: createTextRule('dilution'),
    process: z.enum(PROCESSES),
    baseSeconds: createIntegerRule('baseSeconds'),
    baseTempC: temperatureRule,
    temperatureCompensated: z.boolean(),
    agitationSchemeId: z.string(),
    notes: createTextRule('notes'),
    /** Only a curator's form has these two. */
    attribution: attributionSchema.optional(),
    caution: createTextRule('caution').optional(),
    variations: z
      .array(variationInputSchema)
      .max(INPUT_LIMITS.variations.max, 'variations'),
    steps: z
      .array(stepInputSchema)
      .max(INPUT_LIMITS.steps.max, 'steps')
      .refine(
        steps => steps.filter(step => step.kind === 'develop').length === 1,
        'oneDevelopStep',
      ),
  })
  .superRefine((input, context) => {
    const variations = recomputeVariations(input, input.variations);
    for (const variation of variations) {
      const errors = findVariationErrors(input, variations, variation);
      for (const message of Object.values(errors)) {
        context.addIssue({ code: 'custom', path: ['variations'], message });
      }
    }
  });

export type CombinationInput = z.output<typeof combinationInputSchema>;

/** The fields before validation. A number is null while its field is empty. */
export type CombinationValues = z.input<typeof combinationInputSchema>;
export type StepValues = z.input<typeof stepInputSchema>;

/** Validates the computed variations with the times that the base now gives. */
export const combinationFormSchema = z
  .custom<CombinationValues>()
  .transform(values => ({
    ...values,
    variations: recomputeVariations(values, values.variations),
  }))
  .pipe(combinationInputSchema);
