import { z } from 'zod';
import { type CombinationDraft, draftSchema } from '../../domain/editing/draft';
import type { RecordType } from './recordType';

export const draftsRecord: RecordType<Record<string, CombinationDraft>> = {
  name: 'combinationDrafts',
  schema: z.record(z.string(), draftSchema),
};
