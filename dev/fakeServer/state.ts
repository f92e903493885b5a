import type { ApiSchemas, User } from '../../src/services/api/types';
import type { SocketHandlers } from '../../src/services/device/types';

export type ServerState = ReturnType<typeof createServerState>;

/** The fake server's tables. */
export function createServerState(getNowMs: () => number) {
  const state = {
    users: new Map<string, User>(),
    revokedTokens: new Set<string>(),
    deletedUserIds: new Set<string>(),
    /** Catalogue records have no owner. */
    combinations: new Map<string, ApiSchemas['Combination']>(),
    schemes: new Map<string, ApiSchemas['AgitationScheme']>(),
    /** Stars by user id, by combination id. */
    ratings: new Map<string, Map<string, number>>(),
    /** The open reports, by id. */
    reports: new Map<
      string,
      Omit<ApiSchemas['Report'], 'combination'> & { combinationId: string }
    >(),
    /** The blocked members' ids, by the id of the user who blocked them. */
    blocks: new Map<string, Set<string>>(),
    appliedMutationIds: new Set<string>(),
    countedSessionIds: new Set<string>(),
    latestRevision: 0,
    /** The revision of each changed combination and scheme, by id. */
    revisions: new Map<string, number>(),
    /** The open sockets, each with its user's id. */
    sockets: new Map<SocketHandlers, string | undefined>(),

    getTimestamp: () => new Date(getNowMs()).toISOString(),

    /** Without `userId`, every socket receives `event`. */
    publishEvent(event: ApiSchemas['Event'], userId?: string): void {
      state.sockets.forEach((socketUserId, handlers) => {
        if (userId === undefined || userId === socketUserId) {
          Promise.resolve(JSON.stringify(event)).then(handlers.onMessage);
        }
      });
    },

    /** Stores `record` in `table` with a new revision, and announces it. */
    saveRecord<T extends { id: string; ownerId: string | null }>(
      table: Map<string, T>,
      record: T,
    ): T {
      table.set(record.id, record);
      state.latestRevision += 1;
      state.revisions.set(record.id, state.latestRevision);
      if (record.ownerId === null) {
        state.publishEvent({ type: 'catalogue' });
      } else {
        state.publishEvent({ type: 'sync' }, record.ownerId);
      }
      return record;
    },

    getRevision: (record: { id: string }): number =>
      state.revisions.get(record.id) ?? 0,
  };
  return state;
}
