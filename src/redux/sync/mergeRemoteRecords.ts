import type { AgitationScheme } from '../../domain/agitationScheme';
import type { Combination } from '../../domain/combination';
import { findRecord } from '../../domain/recordTable';
import { buildQueueKey, type QueueEntry } from '../../services/sync/queueEntry';
import {
  acceptRemoteCombination,
  isLaterVersion,
  pickServerFields,
} from '../../services/sync/recordVersions';
import type { PersonalRecords } from '../slices/personalSlice';
import type { RootState } from '../types';

/**
 * Returns the changes that apply the server's versions in `remote`. A pending
 * local change stays unless the server's version is later, or is the response
 * to that very change: `acknowledgedMutationId`.
 */
export function mergeRemoteRecords(
  { personal, sync }: RootState,
  userId: string,
  remote: PersonalRecords,
  acknowledgedMutationId?: string,
) {
  const combinations: Combination[] = [];
  const schemes: AgitationScheme[] = [];
  const removedEntries: QueueEntry[] = [];

  /** Returns true when `local` wins; otherwise its entry, if any, is removed. */
  function resolveConflict<T extends Combination | AgitationScheme>(
    kind: 'combination' | 'scheme',
    local: T,
    record: T,
  ): boolean {
    const entry = sync.queue[buildQueueKey(userId, kind, local.id)];
    if (!entry) {
      return false;
    }
    if (
      entry.mutationId === acknowledgedMutationId ||
      isLaterVersion(record, local)
    ) {
      removedEntries.push(entry);
      return false;
    }
    return true;
  }

  for (const record of remote.combinations ?? []) {
    const local = findRecord(personal.combinations, record.id);
    const merged =
      local && resolveConflict('combination', local, record)
        ? { ...local, ...pickServerFields(record) }
        : acceptRemoteCombination(local, record);
    if (merged) {
      combinations.push(merged);
    }
  }
  for (const record of remote.schemes ?? []) {
    const local = personal.schemes[record.id];
    if (!local || !resolveConflict('scheme', local, record)) {
      schemes.push(record);
    }
  }
  return { combinations, schemes, removedEntries };
}
