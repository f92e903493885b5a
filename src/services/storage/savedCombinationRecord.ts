import { z } from 'zod';
import type { AgitationScheme } from '../../domain/agitationScheme';
import { publishedCombinationSchema } from '../../domain/catalogueSchemas';
import type { Combination } from '../../domain/combination';
import { agitationSchemeSchema } from '../../domain/recordSchemas';
import type { RecordType } from './recordType';

/** A copy of a catalogue or community record, with all it needs to run. */
export interface SavedCombination {
  combination: Combination;
  schemes: AgitationScheme[];
  /** ISO 8601 in UTC. */
  savedAt: string;
}

export const savedCombinationRecord: RecordType<SavedCombination> = {
  name: 'saved',
  schema: z.object({
    combination: publishedCombinationSchema,
    schemes: z.array(
      agitationSchemeSchema.extend({ slug: z.string().optional() }),
    ),
    savedAt: z.string(),
  }),
};
