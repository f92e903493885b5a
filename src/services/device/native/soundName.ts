import type { AlertSound } from '../../../domain/preferences';
import type { CueKind } from '../types';

const CUE_FILE_SUFFIXES: Record<CueKind, string> = {
  agitationStart: 'agitation_start',
  agitationEnd: 'agitation_end',
  stepEnd: 'step_end',
  drainWarning: 'drain_warning',
  leadIn: 'lead_in',
  inversionTick: 'inversion_tick',
};

export const CUE_KINDS = Object.keys(CUE_FILE_SUFFIXES) as CueKind[];

/** The name of a file in `src/assets/sounds`, without its `.wav` extension. */
export function getSoundName(sound: AlertSound, kind: CueKind): string {
  return `${sound}_${CUE_FILE_SUFFIXES[kind]}`;
}
