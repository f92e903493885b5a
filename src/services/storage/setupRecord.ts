import {
  type SetupDraft,
  setupDraftSchema,
} from '../../domain/setup/setupDraft';
import type { RecordType } from './recordType';

export const setupRecord: RecordType<SetupDraft | null> = {
  name: 'setup',
  schema: setupDraftSchema.nullable(),
};
