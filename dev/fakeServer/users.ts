import type { Session, User } from '../../src/services/api/types';

/** The user of every token that the fake server did not issue itself. */
export const FIXED_USER: User = {
  id: 'fa4e0000-0000-4000-8000-000000000001',
  email: 'ada@example.com',
  displayName: 'Ada',
  isCurator: false,
  termsAccepted: true,
  createdAt: '2027-01-01T12:00:00.000Z',
};

export const OTHER_USER: User = {
  ...FIXED_USER,
  id: 'fa4e0000-0000-4000-8000-000000000002',
  email: 'ben@example.com',
  displayName: 'Ben',
};

/** Returns a session of `user` that the fake server accepts. */
export function buildSession(user = FIXED_USER, sessionId = 'seeded'): Session {
  return { user, token: `${user.id}.${sessionId}` };
}

/** Returns the user id in a token of `buildSession`. */
export function parseUserId(token = ''): string {
  return token.split('.')[0] ?? '';
}
