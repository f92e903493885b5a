import type { SyncApi } from '../../services/api/syncApi';
import type { User } from '../../services/api/types';

/** What the steps of one sync share. */
export interface SyncContext {
  user: User;
  syncApi: SyncApi;
  /** Aborted when the session of `user` ends or the app stops. */
  signal: AbortSignal;
}
