import { type Batch, batchSchema } from '../../domain/chemistry/batch';
import type { RecordType } from './recordType';

export const batchRecord: RecordType<Batch> = {
  name: 'batch',
  schema: batchSchema,
};
