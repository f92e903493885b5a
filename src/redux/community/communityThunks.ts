import type { AgitationScheme } from '../../domain/agitationScheme';
import type { CommunityQuery } from '../../domain/community/communityQuery';
import { listSchemeIds } from '../../domain/editing/schemeReferences';
import { hasErrorCode } from '../../services/api/apiError';
import { getCombination, listCommunity } from '../../services/api/communityApi';
import type { ApiSchemas } from '../../services/api/types';
import type { CommunityEntry } from '../../services/storage/communityCacheRecord';
import {
  entriesReceived,
  entryWithdrawn,
  myRatingReceived,
} from '../slices/communitySlice';
import type { AppThunk } from '../types';

export interface CommunityPage {
  ids: string[];
  /** Undefined on the last page. */
  nextCursor?: string;
}

function buildCommunityEntry(
  { photos = [], ...record }: ApiSchemas['Combination'],
  schemes: AgitationScheme[],
): CommunityEntry {
  const schemeIds = listSchemeIds(record);
  // The cache outlives a session, so it does not mark the user's own records.
  const source = record.source === 'mine' ? 'community' : record.source;
  return {
    combination: { ...record, source },
    schemes: schemes.filter(({ id }) => schemeIds.includes(id)),
    photos,
  };
}

/** Caches the page's records, and resolves to their ids. */
export function fetchCommunityPage(
  query: CommunityQuery,
  cursor?: string,
): AppThunk<Promise<CommunityPage>> {
  return async (dispatch, _getState, { api }) => {
    const { items, schemes, nextCursor } = await listCommunity(api, {
      ...query,
      cursor,
    });
    dispatch(
      entriesReceived(items.map(item => buildCommunityEntry(item, schemes))),
    );
    return { ids: items.map(({ id }) => id), nextCursor };
  };
}

/**
 * Caches a shared or catalogue record, or marks it as withdrawn. Rejects when
 * the server gives neither answer.
 */
export function fetchCombination(id: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    const detail = await getCombination(api, id).catch(error => {
      if (hasErrorCode(error, 'not_found')) {
        return undefined;
      }
      throw error;
    });
    // The server also sends a private record, to its owner.
    if (detail?.shareUrl === undefined) {
      dispatch(entryWithdrawn(id));
      return;
    }
    const { combination, schemes, shareUrl, myRating } = detail;
    const entry = buildCommunityEntry(combination, schemes);
    dispatch(entriesReceived([{ ...entry, shareUrl }]));
    if (myRating !== undefined) {
      dispatch(myRatingReceived({ combinationId: id, myRating }));
    }
  };
}
