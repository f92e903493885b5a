import { z } from 'zod';
import type { Recipe } from '../../domain/community/recipeChanges';
import type { ApiSchemas } from '../api/types';
import type { RecordType } from './recordType';
import { recipeSchema } from './savedCombinationRecord';

/** A shared or catalogue record as the server last sent it. */
export interface CommunityEntry extends Recipe {
  photos: ApiSchemas['Photo'][];
  /** Known once the record has been fetched by id. */
  shareUrl?: string;
}

export interface CommunityCache {
  /** The most recently received entry is last. */
  entries: CommunityEntry[];
  /** The signed-in user's stars, by combination id. */
  myRatings: Record<string, number>;
}

const photoSchema = z.object({
  id: z.string(),
  status: z.enum(['processing', 'ready', 'failed']),
  width: z.number(),
  height: z.number(),
  thumbnailPath: z.string(),
  displayPath: z.string(),
});

export const communityCacheRecord: RecordType<CommunityCache> = {
  name: 'community',
  schema: z.object({
    entries: z.array(
      recipeSchema.extend({
        photos: z.array(photoSchema),
        shareUrl: z.string().optional(),
      }),
    ),
    myRatings: z.record(z.string(), z.number()),
  }),
};
