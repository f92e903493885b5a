import { type Preferences, preferencesSchema } from '../../domain/preferences';
import type { RecordType } from './recordType';

export const preferencesRecord: RecordType<Preferences> = {
  name: 'preferences',
  schema: preferencesSchema,
};
