import { copySchemes } from '../../domain/editing/schemeReferences';
import { listRecords } from '../../domain/recordTable';
import type { User } from '../../services/api/types';
import { createId } from '../../services/ids';
import {
  createQueueEntry,
  listUserEntries,
  type QueueEntry,
} from '../../services/sync/queueEntry';
import { UNPUBLISHED_FIELDS } from '../../services/sync/recordVersions';
import type { PersonalRecords } from '../slices/personalSlice';
import type { AppThunk, RootState } from '../types';
import { commitChanges } from './commitChanges';

/** Returns the records of `ownerId`, tombstones included. */
export function listOwnedRecords(
  { personal }: RootState,
  ownerId: string | null,
): Required<PersonalRecords> {
  const isOwned = (record: { ownerId: string | null }) =>
    record.ownerId === ownerId;
  return {
    combinations: listRecords(personal.combinations).filter(isOwned),
    schemes: Object.values(personal.schemes).filter(isOwned),
  };
}

/** Returns an entry for each record that has an owner to upload it. */
export function createRecordEntries({
  combinations,
  schemes,
}: Required<PersonalRecords>): QueueEntry[] {
  const createEntries = (
    kind: 'combination' | 'scheme',
    records: { id: string; ownerId: string | null }[],
  ) =>
    records.flatMap(({ id, ownerId }) =>
      ownerId === null ? [] : createQueueEntry(ownerId, { kind, recordId: id }),
    );
  return [
    ...createEntries('scheme', schemes),
    ...createEntries('combination', combinations),
  ];
}

function transferRecords(
  state: RootState,
  fromOwnerId: string | null,
  ownerId: string | null,
): Required<PersonalRecords> {
  const { combinations, schemes } = listOwnedRecords(state, fromOwnerId);
  return {
    combinations: combinations.map(record => ({
      ...record,
      ...UNPUBLISHED_FIELDS,
      ownerId,
    })),
    schemes: schemes.map(record => ({ ...record, ownerId })),
  };
}

/** Makes the records of the deleted account `userId` unowned. */
export function releaseRecords(userId: string): AppThunk<Promise<void>> {
  return commitChanges(state => {
    const checkpoint = state.sync.checkpoints[userId];
    return {
      ...transferRecords(state, userId, null),
      removedEntries: listUserEntries(state.sync.queue, userId),
      removedCheckpoints: checkpoint ? [checkpoint] : [],
    };
  });
}

/**
 * A record made while signed out can use a scheme of an earlier account, which
 * the server refuses as a reference. It gets a copy of that scheme.
 */
function adoptUnownedRecords(
  state: RootState,
  ownerId: string,
): Required<PersonalRecords> {
  const adopted = transferRecords(state, null, ownerId);
  const foreignSchemes = Object.values(state.personal.schemes).filter(
    scheme => scheme.ownerId !== null && scheme.ownerId !== ownerId,
  );
  const copies = adopted.combinations.map(record =>
    copySchemes(record, record.deleted ? [] : foreignSchemes, createId),
  );
  return {
    combinations: copies.map(({ combination }) => combination),
    schemes: [
      ...adopted.schemes,
      ...copies.flatMap(({ schemes }) => schemes),
    ].map(scheme => ({ ...scheme, ownerId })),
  };
}

/** Gives every unowned record to `user`, and queues its upload. */
export function adoptRecords(user: User): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // An address gets a new id only after its account was deleted, which a
    // phone that was signed out at the time is not told.
    const deletedAccount = Object.values(getState().sync.checkpoints).find(
      ({ userId, email }) => email === user.email && userId !== user.id,
    );
    if (deletedAccount) {
      await dispatch(releaseRecords(deletedAccount.userId));
    }
    await dispatch(
      commitChanges(state => {
        const records = adoptUnownedRecords(state, user.id);
        return {
          ...records,
          queuedEntries: createRecordEntries(records),
          checkpoints: state.sync.checkpoints[user.id]
            ? []
            : [{ userId: user.id, email: user.email }],
        };
      }),
    );
  };
}
