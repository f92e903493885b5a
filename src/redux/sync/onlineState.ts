import type { RootState } from '../types';

/** True while the app is in the foreground and the phone has a connection. */
export function selectIsOnline({ app }: RootState): boolean {
  return app.isActive && app.isConnected;
}

/** True when the phone regains its connection, or the user returns to the app. */
export function hasComeOnline(
  { app }: RootState,
  { app: previousApp }: RootState,
): boolean {
  const hasReturned = app.isActive && !previousApp.isActive;
  return app.isConnected && (!previousApp.isConnected || hasReturned);
}
