import { createAction } from '@reduxjs/toolkit';
import type { ApiSchemas } from '../../services/api/types';

interface OfCombination {
  combinationId: string;
}

/** Starts a sync, or another one after the sync in progress. */
export const syncRequested = createAction('sync/requested');

/** The server accepted a queued share or unshare. */
export const shareConfirmed = createAction<
  OfCombination & { isShared: boolean }
>('sync/shareConfirmed');

/** The server accepted a queued rating. */
export const ratingConfirmed = createAction<
  OfCombination & ApiSchemas['RatingSummary']
>('sync/ratingConfirmed');

/** The server counted a finished run. */
export const runCounted = createAction<
  OfCombination & ApiSchemas['UseSummary']
>('sync/runCounted');

/** The socket opened. Events that were sent before are not replayed. */
export const liveUpdatesConnected = createAction('live/connected');

/** A public record's average changed. */
export const ratingEventReceived = createAction<
  OfCombination & { ratingAvg: number; ratingCount: number }
>('live/ratingEventReceived');

/** A record was shared, edited or withdrawn; without an id, several were. */
export const communityEventReceived = createAction<Partial<OfCombination>>(
  'live/communityEventReceived',
);

/** The catalogue has a delta. */
export const catalogueEventReceived = createAction(
  'live/catalogueEventReceived',
);

/** The user's own records changed. */
export const syncEventReceived = createAction('live/syncEventReceived');
