import {
  type TimerSession,
  timerSessionSchema,
} from '../../domain/timer/session';
import type { RecordType } from './recordType';

/** Null while no run is in progress or on Done. */
export const timerSessionRecord: RecordType<TimerSession | null> = {
  name: 'timerSession',
  schema: timerSessionSchema.nullable(),
};
