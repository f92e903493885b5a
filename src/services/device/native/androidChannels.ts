import notifee, {
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';

import type { AlertOptions, NotifiedCueKind } from '../types';
import { getChannelLabels } from './channelLabels';
import { getSoundName } from './soundName';
import NativeAlarmChannels from './specs/NativeAlarmChannels';
import { ANDROID_VIBRATION_PATTERNS } from './vibrationPatterns';

/** Channels are immutable: increment this when a sound or pattern changes. */
const CHANNEL_VERSION = 1;

const CHANNEL_DEFAULTS = {
  badge: false,
  lights: false,
  visibility: AndroidVisibility.PUBLIC,
};

export function getCueChannelId(
  kind: NotifiedCueKind,
  options: AlertOptions,
): string {
  return [
    getSoundName(options.sound, kind),
    options.vibrate ? 'vibration' : 'no_vibration',
    options.alertInSilent ? 'alarm' : 'notification',
    `v${CHANNEL_VERSION}`,
  ].join('.');
}

function getCueChannelName(
  kind: NotifiedCueKind,
  options: AlertOptions,
): string {
  const labels = getChannelLabels();
  return [
    labels[kind],
    labels[options.sound],
    ...(options.vibrate ? [labels.vibration] : []),
    ...(options.alertInSilent ? [labels.alarm] : []),
  ].join(' · ');
}

/** Creates the channel unless it exists, and resolves to its id. */
export async function createCueChannel(
  kind: NotifiedCueKind,
  options: AlertOptions,
): Promise<string> {
  const id = getCueChannelId(kind, options);
  const name = getCueChannelName(kind, options);
  const soundName = getSoundName(options.sound, kind);
  const vibrationPattern = options.vibrate
    ? ANDROID_VIBRATION_PATTERNS[kind]
    : undefined;

  if (!options.alertInSilent) {
    return notifee.createChannel({
      ...CHANNEL_DEFAULTS,
      id,
      name,
      importance: AndroidImportance.HIGH,
      sound: soundName,
      vibration: options.vibrate,
      vibrationPattern,
    });
  }
  // Notifee's channels always have USAGE_NOTIFICATION, which silent mode mutes.
  if (!NativeAlarmChannels) {
    throw new Error(
      'NativeAlarmChannels is not registered in MainApplication.',
    );
  }
  await NativeAlarmChannels.createChannel(
    id,
    name,
    soundName,
    vibrationPattern ?? [],
  );
  return id;
}

/** Creates the silent channel unless it exists, and resolves to its id. */
export function createCountdownChannel(): Promise<string> {
  return notifee.createChannel({
    ...CHANNEL_DEFAULTS,
    id: `countdown.v${CHANNEL_VERSION}`,
    name: getChannelLabels().countdown,
    importance: AndroidImportance.LOW,
    vibration: false,
  });
}
