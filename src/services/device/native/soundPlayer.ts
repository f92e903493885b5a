import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import type { CueKind, SoundPlayer } from '../types';
import { CUE_KINDS, getSoundName } from './soundName';

function selectAudioCategory(alertInSilent: boolean) {
  if (!alertInSilent) {
    return 'Ambient';
  }
  return Platform.OS === 'android' ? 'Alarm' : 'Playback';
}

function loadPlayer(fileName: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const player: Sound = new Sound(fileName, Sound.MAIN_BUNDLE, error => {
      if (error) {
        reject(new Error(`Cannot load ${fileName}: ${JSON.stringify(error)}`));
      } else {
        resolve(player);
      }
    });
  });
}

export function createSoundPlayer(): SoundPlayer {
  let players = new Map<CueKind, Sound>();
  let latestLoadId = 0;

  return {
    async load(sound, alertInSilent) {
      const loadId = ++latestLoadId;
      const mixWithOthers = true;
      // Android assigns the category's stream to a player when it loads.
      Sound.setCategory(selectAudioCategory(alertInSilent), mixWithOthers);
      const loadedPlayers = new Map(
        await Promise.all(
          CUE_KINDS.map(
            async kind =>
              [
                kind,
                await loadPlayer(`${getSoundName(sound, kind)}.wav`),
              ] as const,
          ),
        ),
      );
      if (loadId !== latestLoadId) {
        loadedPlayers.forEach(player => player.release());
        return;
      }
      players.forEach(player => player.release());
      players = loadedPlayers;
    },

    play(kind, volume) {
      players.get(kind)?.setVolume(volume).play();
    },
  };
}
