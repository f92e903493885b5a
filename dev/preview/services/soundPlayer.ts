import type { AlertSound } from '../../../src/domain/preferences';
import { getSoundName } from '../../../src/services/device/native/soundName';
import type {
  Clock,
  CueKind,
  SoundPlayer,
} from '../../../src/services/device/types';

const SOUND_DIRECTORY = '../../../src/assets/sounds/';

const SOUND_URLS = import.meta.glob<string>(
  '../../../src/assets/sounds/*.wav',
  {
    eager: true,
    query: '?url',
    import: 'default',
  },
);

export function playSoundFile(
  sound: AlertSound,
  kind: CueKind,
  volume: number,
): void {
  const audio = new Audio(
    SOUND_URLS[`${SOUND_DIRECTORY}${getSoundName(sound, kind)}.wav`],
  );
  audio.volume = volume;
  // Browsers refuse playback until the page has been clicked.
  audio.play().catch(() => undefined);
}

export function createPreviewSoundPlayer(clock: Clock) {
  let loadedSound: AlertSound = 'chime';
  const played: { kind: CueKind; atMs: number }[] = [];
  const soundPlayer: SoundPlayer = {
    async load(sound) {
      loadedSound = sound;
    },
    play(kind, volume) {
      played.push({ kind, atMs: clock.getNowMs() });
      playSoundFile(loadedSound, kind, volume);
    },
  };
  return { ...soundPlayer, played };
}
