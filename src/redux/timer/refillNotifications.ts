import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { applyLanguage } from '../../i18n';
import type { DeviceServices } from '../../services/device/types';
import { createDatabase } from '../../services/storage/database';
import { preferencesRecord } from '../../services/storage/preferencesRecord';
import { timerSessionRecord } from '../../services/storage/timerSessionRecord';
import {
  enqueueNotificationTask,
  reconcileNotifications,
} from './reconcileNotifications';

/**
 * Tops up the notifications and moves the countdown to the current step, from
 * the stored session alone. For Android's background handler, which has no
 * store; it plays no sound and never changes the session. It yields to an
 * open app, whose session may be newer than the stored one.
 */
export function refillNotifications(services: DeviceServices): Promise<void> {
  const isAppActive = () => services.appLifecycle.isActive();
  return enqueueNotificationTask(services.notifications, async () => {
    const database = createDatabase(services.storage);
    const session = await database.readDocument(timerSessionRecord);
    const preferences =
      (await database.readDocument(preferencesRecord)) ?? DEFAULT_PREFERENCES;
    if (isAppActive()) {
      return;
    }
    applyLanguage(preferences.language, services.locale.getLanguageCodes());
    await reconcileNotifications(
      services,
      {
        session: preferences.notifyInBackground ? session : null,
        options: preferences,
        isAppActive: false,
        requestedAtMs: services.clock.getNowMs(),
      },
      isAppActive,
    );
  });
}
