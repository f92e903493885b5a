import { z } from 'zod';
import { publishedCombinationSchema } from '../../domain/catalogueSchemas';
import type { Recipe } from '../../domain/community/recipeChanges';
import { agitationSchemeSchema } from '../../domain/recordSchemas';
import type { RecordType } from './recordType';

/**
 * A copy of a catalogue or community record, with all it needs to run. The copy
 * of a withdrawn community record has `shared` false.
 */
export interface SavedCombination extends Recipe {
  /** ISO 8601 in UTC. */
  savedAt: string;
  /** The author's version, while it would change a run and is not accepted. */
  update?: Recipe;
}

export const recipeSchema = z.object({
  combination: publishedCombinationSchema,
  schemes: z.array(
    agitationSchemeSchema.extend({ slug: z.string().optional() }),
  ),
});

export const savedCombinationRecord: RecordType<SavedCombination> = {
  name: 'saved',
  schema: recipeSchema.extend({
    savedAt: z.string(),
    update: recipeSchema.optional(),
  }),
};
