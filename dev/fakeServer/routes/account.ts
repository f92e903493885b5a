import type { ApiSchemas, User } from '../../../src/services/api/types';
import { createId } from '../../../src/services/ids';
import { requireUser, type Routes } from '../route';
import type { ServerState } from '../state';
import { buildSession } from '../users';

function findOrCreateUser(state: ServerState, email: string): User {
  const user = [...state.users.values()].find(
    candidate => candidate.email === email,
  ) ?? {
    id: createId(),
    email,
    displayName: 'Photographer 4721',
    isCurator: false,
    termsAccepted: false,
    createdAt: state.getTimestamp(),
  };
  state.users.set(user.id, user);
  return user;
}

export const accountRoutes: Routes = {
  'POST /auth/code': () => undefined,

  'POST /auth/login': ({ state, body }) => {
    const { email } = body as ApiSchemas['LoginInput'];
    const user = findOrCreateUser(state, email.trim().toLowerCase());
    return {
      ...buildSession(user, createId()),
      serverTime: state.getTimestamp(),
    };
  },

  'POST /auth/refresh': request => ({
    token: request.token,
    user: requireUser(request),
    serverTime: request.state.getTimestamp(),
  }),

  'POST /auth/logout': request => {
    requireUser(request);
    request.state.revokedTokens.add(request.token ?? '');
  },

  'PATCH /me': request => Object.assign(requireUser(request), request.body),

  'DELETE /me': request => {
    const { state } = request;
    const user = requireUser(request);
    state.users.delete(user.id);
    state.deletedUserIds.add(user.id);
    for (const table of [state.combinations, state.schemes]) {
      table.forEach(({ id, ownerId }) => {
        if (ownerId === user.id) {
          table.delete(id);
        }
      });
    }
  },
};
