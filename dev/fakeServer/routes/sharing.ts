import type { ApiSchemas } from '../../../src/services/api/types';
import { type FakeRequest, Refusal, requireUser, type Routes } from '../route';

/** Returns the own, shared or catalogue record that the request's path names. */
export function findVisibleCombination({
  state,
  pathValues: [id = ''],
  user,
}: FakeRequest): ApiSchemas['Combination'] {
  const record = state.combinations.get(id);
  if (
    !record ||
    record.deleted ||
    !(record.shared || record.ownerId === null || record.ownerId === user?.id)
  ) {
    throw new Refusal(404, 'not_found');
  }
  return record;
}

function setShared(request: FakeRequest, shared: boolean) {
  const { state } = request;
  const user = requireUser(request);
  const record = findVisibleCombination(request);
  if (record.ownerId !== user.id || (shared && !user.termsAccepted)) {
    throw new Refusal(403, 'forbidden');
  }
  state.publishEvent({ type: 'community', combinationId: record.id });
  return state.saveRecord(state.combinations, { ...record, shared });
}

function rateCombination(request: FakeRequest): ApiSchemas['RatingSummary'] {
  const { state } = request;
  const { stars } = request.body as ApiSchemas['RatingInput'];
  const user = requireUser(request);
  const record = findVisibleCombination(request);
  if (record.ownerId === user.id) {
    throw new Refusal(403, 'own_record');
  }
  const ratings = state.ratings.get(record.id) ?? new Map<string, number>();
  const previousStars = ratings.get(user.id);
  state.ratings.set(record.id, ratings.set(user.id, stars));

  // A seeded record has an average without the votes behind it.
  const starSum =
    record.ratingAvg * record.ratingCount + stars - (previousStars ?? 0);
  const ratingCount = record.ratingCount + (previousStars ? 0 : 1);
  const summary = { ratingAvg: starSum / ratingCount, ratingCount };
  state.saveRecord(state.combinations, { ...record, ...summary });
  state.publishEvent({ type: 'rating', combinationId: record.id, ...summary });
  return { ...summary, myRating: stars };
}

function recordUse(request: FakeRequest): ApiSchemas['UseSummary'] {
  const { countedSessionIds } = request.state;
  const [, sessionId = ''] = request.pathValues;
  requireUser(request);
  const record = findVisibleCombination(request);
  if (!countedSessionIds.has(sessionId)) {
    countedSessionIds.add(sessionId);
    record.useCount += 1;
  }
  return { useCount: record.useCount };
}

export const sharingRoutes: Routes = {
  'POST /combinations/:id/share': request => setShared(request, true),
  'DELETE /combinations/:id/share': request => setShared(request, false),
  'PUT /combinations/:id/rating': rateCombination,
  'PUT /combinations/:id/uses/:sessionId': recordUse,
};
