import notifee from '@notifee/react-native';

import type { Notifications } from '../types';

/** The operations that are the same on Android and iOS. */
export const pendingNotifications: Pick<
  Notifications,
  'getScheduledIds' | 'cancel'
> = {
  getScheduledIds: () => notifee.getTriggerNotificationIds(),
  async cancel(ids) {
    if (ids.length > 0) {
      await notifee.cancelTriggerNotifications(ids);
    }
  },
};
