import type { RootState } from '../types';

/** True while the app is in the foreground and the phone has a connection. */
export function selectIsOnline({ app }: RootState): boolean {
  return app.isActive && app.isConnected;
}

/** True when the app has returned to the foreground or regained its connection. */
export function hasComeOnline(
  state: RootState,
  previousState: RootState,
): boolean {
  return selectIsOnline(state) && !selectIsOnline(previousState);
}
