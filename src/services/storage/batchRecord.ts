import { type Batch, batchSchema } from '../../domain/chemistry/batch';
import { buildEntry, type RecordType, type StorageEntry } from './recordType';

export const batchRecord: RecordType<Batch> = {
  name: 'batch',
  schema: batchSchema,
};

export function buildBatchEntry(batch: Batch): StorageEntry {
  return buildEntry(batchRecord, batch, batch.id);
}
