import { z } from 'zod';
import type { Recipe } from '../../domain/community/recipeChanges';
import { type Photo, photoSchema } from '../../domain/photo';
import type { RecordType } from './recordType';
import { recipeSchema } from './savedCombinationRecord';

/** A shared or catalogue record as the server last sent it. */
export interface CommunityEntry extends Recipe {
  photos: Photo[];
  /** Known once the record has been fetched by id. */
  shareUrl?: string;
}

export interface CommunityCache {
  /** The most recently received entry is last. */
  entries: CommunityEntry[];
  /** The signed-in user's stars, by combination id. */
  myRatings: Record<string, number>;
}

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
