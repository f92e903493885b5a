import { findBestLanguageTag } from 'react-native-localize';

import {
  type AlertSound,
  type Language,
  LANGUAGES,
} from '../../../domain/preferences';
import type { NotifiedCueKind } from '../types';

type ChannelLabels = Record<
  NotifiedCueKind | AlertSound | 'countdown' | 'vibration' | 'alarm',
  string
>;

const CHANNEL_LABELS: Record<Language, ChannelLabels> = {
  en: {
    agitationStart: 'Agitation',
    stepEnd: 'End of step',
    countdown: 'Running timer',
    chime: 'Chime',
    beep: 'Beep',
    bell: 'Bell',
    vibration: 'Vibration',
    alarm: 'Also in silent mode',
  },
  de: {
    agitationStart: 'Bewegung',
    stepEnd: 'Schrittende',
    countdown: 'Laufender Timer',
    chime: 'Klangspiel',
    beep: 'Piepton',
    bell: 'Glocke',
    vibration: 'Vibration',
    alarm: 'Auch im Lautlosmodus',
  },
  fr: {
    agitationStart: 'Agitation',
    stepEnd: 'Fin d’étape',
    countdown: 'Minuteur en cours',
    chime: 'Carillon',
    beep: 'Bip',
    bell: 'Cloche',
    vibration: 'Vibration',
    alarm: 'Même en mode silencieux',
  },
  es: {
    agitationStart: 'Agitación',
    stepEnd: 'Fin del paso',
    countdown: 'Temporizador en marcha',
    chime: 'Carillón',
    beep: 'Pitido',
    bell: 'Campana',
    vibration: 'Vibración',
    alarm: 'También en silencio',
  },
};

/** Channels are listed in Android's settings, so they use the phone's language. */
export function getChannelLabels(): ChannelLabels {
  return CHANNEL_LABELS[findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en'];
}
