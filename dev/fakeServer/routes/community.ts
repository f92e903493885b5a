import snapshot from '../../../src/assets/catalogue/snapshot.json';
import type { CatalogueReference } from '../../../src/domain/catalogue';
import {
  applyCommunityQuery,
  type CommunitySort,
} from '../../../src/domain/community/communityQuery';
import { listSchemeIds } from '../../../src/domain/editing/schemeReferences';
import { createSearchIndex } from '../../../src/domain/search/searchIndex';
import type { ApiSchemas } from '../../../src/services/api/types';
import { createId } from '../../../src/services/ids';
import { type FakeRequest, Refusal, requireUser, type Routes } from '../route';
import { findVisibleCombination } from './sharing';

type Combination = ApiSchemas['Combination'];

const PAGE_SIZE = 20;
const REFERENCE: CatalogueReference = snapshot.reference;
const SEARCH_INDEX = createSearchIndex(REFERENCE);

function getBlockedIds({ state, user }: FakeRequest): Set<string> {
  return state.blocks.get(user?.id ?? '') ?? new Set();
}

function presentRecord(
  { state, user }: FakeRequest,
  record: Combination,
): Combination {
  if (record.ownerId === null) {
    return record;
  }
  return record.ownerId === user?.id
    ? { ...record, source: 'mine' }
    : {
        ...record,
        source: 'community',
        authorName: state.users.get(record.ownerId)?.displayName,
      };
}

function listSchemes({ state }: FakeRequest, records: Combination[]) {
  return [...new Set(records.flatMap(listSchemeIds))].flatMap(
    id => state.schemes.get(id) ?? [],
  );
}

function listCommunity(request: FakeRequest): ApiSchemas['CommunityPage'] {
  const { sort = 'rating', cursor = '0', ei, ...textFilters } = request.query;
  const blockedIds = getBlockedIds(request);
  const shared = [...request.state.combinations.values()].filter(
    ({ shared: isShared, deleted, ownerId }) =>
      isShared && !deleted && ownerId !== null && !blockedIds.has(ownerId),
  );
  const matches = applyCommunityQuery(SEARCH_INDEX, REFERENCE, shared, {
    ...textFilters,
    sort: sort as CommunitySort,
    ei: ei ? Number(ei) : undefined,
  });
  const end = Number(cursor) + PAGE_SIZE;
  const items = matches.slice(Number(cursor), end);
  return {
    items: items.map(record => presentRecord(request, record)),
    schemes: listSchemes(request, items),
    nextCursor: end < matches.length ? String(end) : undefined,
  };
}

function getCombination(request: FakeRequest): ApiSchemas['CombinationDetail'] {
  const record = findVisibleCombination(request);
  if (getBlockedIds(request).has(record.ownerId ?? '')) {
    throw new Refusal(404, 'not_found');
  }
  const isPublic = record.shared || record.ownerId === null;
  return {
    combination: presentRecord(request, record),
    schemes: listSchemes(request, [record]),
    myRating: request.state.ratings.get(record.id)?.get(request.user?.id ?? ''),
    shareUrl: isPublic ? `https://example.com/c/${record.id}` : undefined,
  };
}

function createReport(request: FakeRequest): void {
  requireUser(request);
  const { comment = '', ...input } = request.body as ApiSchemas['ReportInput'];
  const id = createId();
  request.state.reports.set(id, {
    ...input,
    id,
    comment,
    combinationId: findVisibleCombination(request).id,
    createdAt: request.state.getTimestamp(),
  });
}

function listBlocks(request: FakeRequest): ApiSchemas['BlockList'] {
  requireUser(request);
  return {
    items: [...getBlockedIds(request)].map(id => ({
      id,
      displayName: request.state.users.get(id)?.displayName ?? '',
    })),
  };
}

function createBlock(request: FakeRequest): void {
  const [userId = ''] = request.pathValues;
  request.state.blocks.set(
    requireUser(request).id,
    getBlockedIds(request).add(userId),
  );
}

function deleteBlock(request: FakeRequest): void {
  const [userId = ''] = request.pathValues;
  requireUser(request);
  getBlockedIds(request).delete(userId);
}

export const communityRoutes: Routes = {
  'GET /community': listCommunity,
  'GET /combinations/:id': getCombination,
  'POST /combinations/:id/reports': createReport,
  'GET /blocks': listBlocks,
  'PUT /blocks/:id': createBlock,
  'DELETE /blocks/:id': deleteBlock,
};
