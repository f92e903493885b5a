import {
  listNotifiedCues,
  selectCueWindow,
} from '../../domain/timer/notificationWindow';
import type { TimerSession } from '../../domain/timer/session';
import { advanceSession } from '../../domain/timer/transitions';
import type {
  AlertOptions,
  DeviceServices,
  Notifications,
  ScheduledNotification,
} from '../../services/device/types';
import { createTaskQueue, type TaskQueue } from '../../services/taskQueue';
import {
  buildCountdownNotification,
  buildCueNotification,
  parseNotificationId,
} from './notificationContent';

/**
 * The platforms cannot be relied on to schedule a nearer notification. It is
 * also how long before a foreground cue Android's notification is cancelled.
 */
export const MIN_LEAD_MS = 2000;

/** Android delivers no alarm sooner than 5 s after it was scheduled. */
const MAX_DELIVERY_DELAY_MS = 6000;

type Services = Pick<DeviceServices, 'notifications' | 'clock'>;

export interface NotificationTarget {
  /** Null when nothing may be scheduled. */
  session: TimerSession | null;
  options: AlertOptions;
  isAppActive: boolean;
  /** When the update was requested. Every later cue needs a notification. */
  requestedAtMs: number;
}

const queues = new WeakMap<Notifications, TaskQueue>();

/** Runs one `task` at a time, for the app and its background handler alike. */
export function enqueueNotificationTask<Result>(
  notifications: Notifications,
  task: () => Promise<Result>,
): Promise<Result> {
  const enqueue = queues.get(notifications) ?? createTaskQueue();
  queues.set(notifications, enqueue);
  return enqueue(task);
}

function listExpectedNotifications(
  { notifications: { capabilities } }: Services,
  { session, options, isAppActive, requestedAtMs }: NotificationTarget,
): ScheduledNotification[] {
  if (!session) {
    return [];
  }
  // The app plays an imminent cue itself, and Android would sound it too.
  const handoverMs =
    isAppActive && capabilities.soundsInForeground ? MIN_LEAD_MS : 0;
  const cues = listNotifiedCues(session, requestedAtMs + handoverMs);
  return selectCueWindow(cues, capabilities.pendingLimit).map(cue =>
    buildCueNotification(session, cue, cues[cues.indexOf(cue) + 1], options),
  );
}

/** In the background an imminent cue is postponed: late is better than lost. */
async function scheduleNotification(
  { notifications, clock }: Services,
  notification: ScheduledNotification,
  isAppActive: boolean,
): Promise<void> {
  const earliestMs = clock.getNowMs() + MIN_LEAD_MS;
  if (notification.atMs >= earliestMs) {
    await notifications.schedule(notification);
  } else if (!isAppActive) {
    await notifications.schedule({ ...notification, atMs: earliestMs });
  }
}

function updateCountdown(
  { notifications, clock }: Services,
  session: TimerSession | null,
): Promise<void> {
  const countdown =
    session &&
    buildCountdownNotification(advanceSession(session, clock.getNowMs()));
  return countdown
    ? notifications.showCountdown(countdown)
    : notifications.hideCountdown();
}

/**
 * Makes the pending notifications and the countdown match `target`. Stops early
 * once `isOutdated` returns true. A refused notification does not stop the
 * others; it sets `hasFailed`.
 */
export async function reconcileNotifications(
  services: Services,
  target: NotificationTarget,
  isOutdated: () => boolean,
): Promise<{ hasFailed: boolean }> {
  const { notifications } = services;
  const pendingIds = await notifications.getScheduledIds();
  const expected = listExpectedNotifications(services, target);
  const expectedIds = new Set(expected.map(({ id }) => id));
  const isAwaitingDelivery = (id: string) => {
    const delayMs = target.requestedAtMs - parseNotificationId(id).atMs;
    return (
      target.session !== null &&
      delayMs >= 0 &&
      delayMs <= MAX_DELIVERY_DELAY_MS
    );
  };

  await notifications.cancel(
    pendingIds.filter(id => !expectedIds.has(id) && !isAwaitingDelivery(id)),
  );
  let hasFailed = false;
  for (const notification of expected) {
    if (isOutdated()) {
      break;
    }
    if (!pendingIds.includes(notification.id)) {
      try {
        await scheduleNotification(services, notification, target.isAppActive);
      } catch {
        hasFailed = true;
      }
    }
  }
  await updateCountdown(services, target.session);
  // An old instruction would mislead, and Android may mute what follows it.
  if (target.isAppActive) {
    await notifications.dismissDelivered();
  }
  return { hasFailed };
}
