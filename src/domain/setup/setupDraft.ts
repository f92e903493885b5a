import { z } from 'zod';
import { runSettingsSchema } from './runSettings';

/**
 * The part of Timer setup that belongs to the chosen combination. The tank,
 * the rolls and the wash are preferences, which outlast the choice.
 */
export const setupDraftSchema = runSettingsSchema
  .omit({ tank: true, rollCount: true, countedWash: true })
  .extend({ combinationId: z.string() });

export type SetupDraft = z.infer<typeof setupDraftSchema>;
