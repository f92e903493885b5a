import { z } from 'zod';
import { FILM_FORMATS, PROCESSES } from '../combination';
import { stepSchema, variationSchema } from '../recordSchemas';
import type { CombinationValues } from './combinationInput';

export interface CombinationDraft {
  /** Absent for a record that has never been saved. */
  combinationId?: string;
  target?: 'catalogue';
  /** Only the edited fields, so that the others follow the stored record. */
  changes: Partial<CombinationValues>;
}

const optionalNumber = z.number().nullable();

/** Checks only the structure: a draft may break every limit. */
export const draftSchema: z.ZodType<CombinationDraft> = z.object({
  combinationId: z.string().optional(),
  target: z.literal('catalogue').optional(),
  changes: z
    .object({
      film: z.string(),
      manufacturer: z.string(),
      format: z.enum(FILM_FORMATS),
      ei: optionalNumber,
      developer: z.string(),
      dilution: z.string(),
      process: z.enum(PROCESSES),
      baseSeconds: optionalNumber,
      baseTempC: optionalNumber,
      temperatureCompensated: z.boolean(),
      agitationSchemeId: z.string(),
      notes: z.string(),
      attribution: z.object({
        citation: z.string(),
        byManufacturer: z.boolean(),
      }),
      caution: z.string(),
      variations: z.array(
        variationSchema.extend({
          tempC: optionalNumber,
          seconds: optionalNumber,
        }),
      ),
      steps: z.array(
        stepSchema.omit({ order: true }).extend({
          seconds: optionalNumber,
          tempC: optionalNumber.optional(),
        }),
      ),
    })
    .partial(),
});

export type DraftSubject = Omit<CombinationDraft, 'changes'>;

/** Each record has one draft, and so has each target's new record. */
export function buildDraftKey({ combinationId, target }: DraftSubject): string {
  return `${target ?? 'personal'}/${combinationId ?? 'new'}`;
}
