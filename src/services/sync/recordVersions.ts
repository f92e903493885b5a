import type { AgitationScheme } from '../../domain/agitationScheme';
import type { Combination } from '../../domain/combination';

type Versioned = Pick<Combination | AgitationScheme, 'updatedAt'>;

/** The server-owned fields of a combination that the server does not have. */
export const UNPUBLISHED_FIELDS = {
  shared: false,
  ratingAvg: 0,
  ratingCount: 0,
  useCount: 0,
  photos: undefined,
};

/** Returns the fields that only the server changes. */
export function pickServerFields(combination: Combination) {
  const { shared, ratingAvg, ratingCount, useCount, photos } = combination;
  return { shared, ratingAvg, ratingCount, useCount, photos };
}

/** An edit is later than the version it replaces, whatever `nowMs` is. */
export function computeUpdatedAt(
  previous: Versioned | undefined,
  nowMs: number,
): string {
  const earliestMs = previous ? Date.parse(previous.updatedAt) + 1 : nowMs;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}

export function isLaterVersion(version: Versioned, other: Versioned): boolean {
  return Date.parse(version.updatedAt) > Date.parse(other.updatedAt);
}

/** Returns what to store when the server's version wins, if anything. */
export function acceptRemoteCombination(
  local: Combination | undefined,
  remote: Combination,
): Combination | undefined {
  if (!remote.deleted) {
    return remote;
  }
  if (!local) {
    return undefined;
  }
  return {
    ...local,
    variations: [],
    steps: [],
    shared: false,
    deleted: true,
    updatedAt: remote.updatedAt,
  };
}
