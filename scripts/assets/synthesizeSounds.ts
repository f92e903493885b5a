// Writes src/assets/sounds. Usage: npx tsx scripts/assets/synthesizeSounds.ts
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { AlertSound } from '../../src/domain/preferences';
import {
  CUE_KINDS,
  getSoundName,
} from '../../src/services/device/native/soundName';
import type { CueKind } from '../../src/services/device/types';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/assets/sounds');
const SAMPLE_RATE_HZ = 22050;
const ATTACK_SECONDS = 0.004;
const RELEASE_SECONDS = 0.02;

/** Phone speakers are loudest, and hearing keenest, from about 1 to 4 kHz. */
const PITCH_HZ = { G5: 783.99, C6: 1046.5, E6: 1318.51, G6: 1567.98, C7: 2093 };

interface Overtone {
  frequencyRatio: number;
  amplitude: number;
  /** The time constant of the exponential decay. */
  decaySeconds: number;
}

interface Timbre {
  overtones: Overtone[];
  /** How long a note sounds after its nominal end, relative to its length. */
  sustainRatio: number;
}

const TIMBRES: Record<AlertSound, Timbre> = {
  // A struck metal bar.
  chime: {
    overtones: [
      { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.3 },
      { frequencyRatio: 2, amplitude: 0.18, decaySeconds: 0.16 },
      { frequencyRatio: 4, amplitude: 0.2, decaySeconds: 0.05 },
    ],
    sustainRatio: 2.5,
  },
  // A steady tone with a weak third harmonic.
  beep: {
    overtones: [
      { frequencyRatio: 1, amplitude: 1, decaySeconds: Infinity },
      { frequencyRatio: 3, amplitude: 0.1, decaySeconds: Infinity },
    ],
    sustainRatio: 0,
  },
  // Inharmonic overtones; the detuned fundamental produces a slow beat.
  bell: {
    overtones: [
      { frequencyRatio: 0.5, amplitude: 0.3, decaySeconds: 0.6 },
      { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.4 },
      { frequencyRatio: 1.004, amplitude: 0.35, decaySeconds: 0.4 },
      { frequencyRatio: 2, amplitude: 0.45, decaySeconds: 0.25 },
      { frequencyRatio: 2.76, amplitude: 0.3, decaySeconds: 0.14 },
      { frequencyRatio: 4.07, amplitude: 0.12, decaySeconds: 0.06 },
    ],
    sustainRatio: 3,
  },
};

type Note = [
  pitch: keyof typeof PITCH_HZ,
  startSeconds: number,
  seconds: number,
];

function buildStepEndBurst(startSeconds: number): Note[] {
  return [
    ['C7', startSeconds, 0.08],
    ['G6', startSeconds + 0.12, 0.08],
    ['C7', startSeconds + 0.24, 0.08],
    ['G6', startSeconds + 0.36, 0.14],
  ];
}

/** Cues differ in rhythm as well as pitch, so that noise masks neither. */
const MELODIES: Record<CueKind, { notes: Note[]; peakAmplitude: number }> = {
  agitationStart: {
    notes: [
      ['C6', 0, 0.1],
      ['E6', 0.14, 0.1],
      ['G6', 0.28, 0.1],
      ['C7', 0.42, 0.22],
    ],
    peakAmplitude: 0.95,
  },
  agitationEnd: {
    notes: [
      ['G6', 0, 0.2],
      ['G5', 0.32, 0.26],
    ],
    peakAmplitude: 0.85,
  },
  stepEnd: {
    notes: [0, 0.8, 1.6].flatMap(buildStepEndBurst),
    peakAmplitude: 0.95,
  },
  drainWarning: {
    notes: [
      ['E6', 0, 0.13],
      ['E6', 0.25, 0.13],
      ['E6', 0.5, 0.13],
    ],
    peakAmplitude: 0.85,
  },
  leadIn: { notes: [['C6', 0, 0.07]], peakAmplitude: 0.6 },
  inversionTick: { notes: [['G6', 0, 0.025]], peakAmplitude: 0.55 },
};

/** Rises from 0 to 1 along a raised cosine as `progress` goes from 0 to 1. */
function computeFadeGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;
}

function computeNoteSample(
  timbre: Timbre,
  note: Note,
  timeSeconds: number,
): number {
  const [pitch, startSeconds, seconds] = note;
  const releaseSeconds = RELEASE_SECONDS + seconds * timbre.sustainRatio;
  const elapsedSeconds = timeSeconds - startSeconds;
  const remainingSeconds = seconds + releaseSeconds - elapsedSeconds;
  if (elapsedSeconds < 0 || remainingSeconds < 0) {
    return 0;
  }
  const phase = 2 * Math.PI * PITCH_HZ[pitch] * elapsedSeconds;
  const tone = timbre.overtones.reduce(
    (sum, { frequencyRatio, amplitude, decaySeconds }) =>
      sum +
      amplitude *
        Math.exp(-elapsedSeconds / decaySeconds) *
        Math.sin(phase * frequencyRatio),
    0,
  );
  return (
    tone *
    computeFadeGain(elapsedSeconds / ATTACK_SECONDS) *
    computeFadeGain(remainingSeconds / releaseSeconds)
  );
}

function synthesizeCue(timbre: Timbre, kind: CueKind): number[] {
  const { notes, peakAmplitude } = MELODIES[kind];
  const endTimes = notes.map(
    ([, startSeconds, seconds]) =>
      startSeconds + seconds * (1 + timbre.sustainRatio) + RELEASE_SECONDS,
  );
  const samples = Array.from(
    { length: Math.ceil(Math.max(...endTimes) * SAMPLE_RATE_HZ) },
    (_, index) =>
      notes.reduce(
        (sum, note) =>
          sum + computeNoteSample(timbre, note, index / SAMPLE_RATE_HZ),
        0,
      ),
  );
  const peak = samples.reduce(
    (max, sample) => Math.max(max, Math.abs(sample)),
    0,
  );
  return samples.map(sample => (sample / peak) * peakAmplitude);
}

/** Encodes 16-bit mono PCM, which both platforms accept for notifications. */
function encodeWav(samples: number[]): Buffer {
  const headerByteCount = 44;
  const dataByteCount = samples.length * 2;
  const wav = Buffer.alloc(headerByteCount + dataByteCount);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per frame
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample * 32767), headerByteCount + index * 2);
  });
  return wav;
}

for (const sound of Object.keys(TIMBRES) as AlertSound[]) {
  for (const kind of CUE_KINDS) {
    writeFileSync(
      path.join(OUTPUT_DIRECTORY, `${getSoundName(sound, kind)}.wav`),
      encodeWav(synthesizeCue(TIMBRES[sound], kind)),
    );
  }
}
