import { listSchemeIds } from '../../../src/domain/editing/schemeReferences';
import type { ApiSchemas } from '../../../src/services/api/types';
import {
  pickServerFields,
  UNPUBLISHED_FIELDS,
} from '../../../src/services/sync/recordVersions';
import { buildCombination } from '../../../src/testing/builders';
import { type FakeRequest, Refusal, requireUser, type Routes } from '../route';

type Combination = ApiSchemas['Combination'];
type Scheme = ApiSchemas['AgitationScheme'];
type Mutation = Partial<ApiSchemas['Mutation']>;

const PAGE_SIZE = 100;

/** Applies last-write-wins, and returns the winning version. */
function applyMutation<T extends Combination | Scheme>(
  request: FakeRequest,
  table: Map<string, T>,
  { mutationId, updatedAt: sentAt }: Mutation,
  buildRecord: (stored: T | undefined) => T,
): T {
  const { state } = request;
  const [id = ''] = request.pathValues;
  const ownerId = requireUser(request).id;
  const stored = table.get(id);
  if (stored && stored.ownerId !== ownerId) {
    throw new Refusal(403, 'forbidden');
  }
  const now = state.getTimestamp();
  const updatedAt = sentAt !== undefined && sentAt < now ? sentAt : now;
  const isRepeated = state.appliedMutationIds.has(mutationId ?? '');
  if (stored && (isRepeated || stored.updatedAt > updatedAt)) {
    return stored;
  }
  const record = { ...buildRecord(stored), id, ownerId, updatedAt };
  if (mutationId !== undefined) {
    state.appliedMutationIds.add(mutationId);
  }
  return state.saveRecord(table, record);
}

/** Separates the record from the mutation id that is sent with it. */
function splitBody<T>(body: unknown): [T, Mutation] {
  const { mutationId, ...record } = body as Mutation;
  return [record as T, { mutationId, updatedAt: record.updatedAt }];
}

function listChanges(request: FakeRequest): ApiSchemas['SyncChanges'] {
  const { state, query } = request;
  const user = requireUser(request);
  const sinceRevision = Number(query.since ?? 0);
  if (sinceRevision > state.latestRevision) {
    throw new Refusal(400, 'invalid_cursor');
  }
  const changed = [...state.combinations.values(), ...state.schemes.values()]
    .filter(record => record.ownerId === user.id)
    .filter(record => state.getRevision(record) > sinceRevision)
    .sort((a, b) => state.getRevision(a) - state.getRevision(b));
  const page = changed.slice(0, PAGE_SIZE);
  const lastRecord = page.at(-1);
  return {
    items: page.filter(record => 'film' in record),
    schemes: page.filter(record => 'name' in record),
    nextCursor: String(
      lastRecord ? state.getRevision(lastRecord) : sinceRevision,
    ),
    hasMore: changed.length > PAGE_SIZE,
    serverTime: state.getTimestamp(),
  };
}

export const syncRoutes: Routes = {
  'GET /combinations': listChanges,

  'PUT /combinations/:id': request => {
    const { combinations, schemes } = request.state;
    const [record, mutation] = splitBody<Combination>(request.body);
    return applyMutation(request, combinations, mutation, stored => {
      const hasUnknownScheme = listSchemeIds(record).some(id => {
        const ownerId = schemes.get(id)?.ownerId;
        return ownerId !== null && ownerId !== request.user?.id;
      });
      if (hasUnknownScheme) {
        throw new Refusal(400, 'invalid_request', {
          agitationSchemeId: 'unknown_scheme',
        });
      }
      return {
        ...record,
        ...(stored ? pickServerFields(stored) : UNPUBLISHED_FIELDS),
      };
    });
  },

  'DELETE /combinations/:id': request =>
    applyMutation(
      request,
      request.state.combinations,
      request.query,
      stored => ({
        ...(stored ?? buildCombination()),
        variations: [],
        steps: [],
        shared: false,
        deleted: true,
      }),
    ),

  'PUT /agitation-schemes/:id': request => {
    const [record, mutation] = splitBody<Scheme>(request.body);
    return applyMutation(
      request,
      request.state.schemes,
      mutation,
      () => record,
    );
  },
};
