import type { AgitationScheme } from '../../domain/agitationScheme';
import type { Combination } from '../../domain/combination';
import {
  agitationSchemeSchema,
  combinationSchema,
} from '../../domain/recordSchemas';
import type { RecordType } from './recordType';

export const combinationRecord: RecordType<Combination> = {
  name: 'combination',
  schema: combinationSchema,
};

export const schemeRecord: RecordType<AgitationScheme> = {
  name: 'scheme',
  schema: agitationSchemeSchema,
};
