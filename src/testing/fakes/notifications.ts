import type {
  Clock,
  CountdownNotification,
  NotificationCapabilities,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '../../services/device/types';

export const ANDROID_CAPABILITIES: NotificationCapabilities = {
  pendingLimit: 200,
  soundsInForeground: true,
  bypassesSilentMode: true,
};

export const IOS_CAPABILITIES: NotificationCapabilities = {
  pendingLimit: 60,
  soundsInForeground: false,
  bypassesSilentMode: false,
};

/** Notifications that count as delivered once `clock` passes their time. */
export function createFakeNotifications(
  clock: Clock,
  capabilities: NotificationCapabilities,
) {
  const pending = new Map<string, ScheduledNotification>();
  const delivered: ScheduledNotification[] = [];
  const mutedListeners = new Set<(id: string) => void>();
  let dismissedCount = 0;
  const state = {
    permission: 'granted' as NotificationPermission,
    /** The user's answer to the system prompt. */
    promptResult: 'granted' as NotificationPermission,
    promptCount: 0,
    settingsOpenCount: 0,
    countdown: null as CountdownNotification | null,
  };

  /** Delivers what is due, and returns the rest in time order. */
  function listPending(): ScheduledNotification[] {
    const sorted = [...pending.values()].sort((a, b) => a.atMs - b.atMs);
    for (const notification of sorted.filter(
      ({ atMs }) => atMs <= clock.getNowMs(),
    )) {
      pending.delete(notification.id);
      delivered.push(notification);
    }
    return sorted.filter(({ id }) => pending.has(id));
  }

  const notifications: Notifications = {
    capabilities,
    getPermission: async () => state.permission,
    async requestPermission() {
      state.promptCount += 1;
      state.permission = state.promptResult;
    },
    async openSettings() {
      state.settingsOpenCount += 1;
    },
    getScheduledIds: async () => listPending().map(({ id }) => id),
    async schedule(notification) {
      if (notification.atMs <= clock.getNowMs()) {
        throw new RangeError(`atMs ${notification.atMs} is not in the future`);
      }
      pending.set(notification.id, notification);
    },
    async cancel(ids) {
      listPending();
      ids.forEach(id => pending.delete(id));
    },
    async dismissDelivered() {
      listPending();
      dismissedCount = delivered.length;
    },
    subscribeToMuted(listener) {
      mutedListeners.add(listener);
      return () => mutedListeners.delete(listener);
    },
    async showCountdown(countdown) {
      state.countdown = countdown;
    },
    async hideCountdown() {
      state.countdown = null;
    },
  };

  return {
    ...notifications,
    state,
    listPending,
    listDelivered(): ScheduledNotification[] {
      listPending();
      return [...delivered];
    },
    listDisplayed(): ScheduledNotification[] {
      listPending();
      return delivered.slice(dismissedCount);
    },
    /** Reports the latest delivered notification as muted. */
    reportMuted(): void {
      listPending();
      for (const { id } of delivered.slice(-1)) {
        mutedListeners.forEach(listener => listener(id));
      }
    },
  };
}
