import type { Combination } from '../../src/domain/combination';
import { DEFAULT_SCHEME_ID } from '../../src/domain/editing/createCombination';
import { buildCombination } from '../../src/testing/builders';
import { OTHER_USER } from './users';

/** Returns a record that `OTHER_USER` shares, as other members receive it. */
export function buildSharedRecord(
  overrides: Partial<Combination> = {},
): Combination {
  return buildCombination({
    source: 'community',
    shared: true,
    ownerId: OTHER_USER.id,
    authorName: OTHER_USER.displayName,
    agitationSchemeId: DEFAULT_SCHEME_ID,
    ...overrides,
  });
}
