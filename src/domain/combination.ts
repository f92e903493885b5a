import type { Publication, PublishedTime } from './catalogue';
import type { Photo } from './photo';

export const SOURCES = ['catalogue', 'mine', 'community'] as const;
export const FILM_FORMATS = ['35mm', '120', 'sheet', 'other'] as const;
export const PROCESSES = ['bw', 'c41', 'e6'] as const;
export const STEP_KINDS = [
  'presoak',
  'develop',
  'stop',
  'fix',
  'wash',
  'bleach',
  'stabilize',
  'other',
] as const;

export type Source = (typeof SOURCES)[number];
export type FilmFormat = (typeof FILM_FORMATS)[number];
export type Process = (typeof PROCESSES)[number];
export type StepKind = (typeof STEP_KINDS)[number];

/** The develop time at a temperature other than the base temperature. */
export interface Variation {
  id: string;
  tempC: number;
  seconds: number;
  /** True when `seconds` is derived from the base time and follows it. */
  computed: boolean;
  /** Catalogue records only. */
  published?: PublishedTime;
}

export interface Step {
  id: string;
  /** One-based position in the combination. */
  order: number;
  name: string;
  kind: StepKind;
  /** The develop step stores `baseSeconds`; a run uses the chosen time. */
  seconds: number;
  useAgitation: boolean;
  /** Overrides the combination's scheme for this step. */
  agitationSchemeId?: string;
  tempC?: number;
  /** Upper bound when `tempC` is the lower bound of a published range. */
  tempCMax?: number;
  note?: string;
}

export interface Combination {
  id: string;
  /** Null for catalogue records and for records created while signed out. */
  ownerId: string | null;
  source: Source;
  film: string;
  manufacturer: string;
  format: FilmFormat;
  /** Every format that the time applies to, when there is more than one. */
  applicableFormats?: FilmFormat[];
  ei: number;
  developer: string;
  dilution: string;
  process: Process;
  baseSeconds: number;
  baseTempC: number;
  /** False for colour, two-bath, monobath and stand development. */
  temperatureCompensated: boolean;
  agitationSchemeId: string;
  notes: string;
  variations: Variation[];
  /** Empty on a B&W catalogue record that runs the user's default steps. */
  steps: Step[];
  shared: boolean;
  ratingAvg: number;
  ratingCount: number;
  useCount: number;
  /** ISO 8601 in UTC. The later value wins a sync conflict. */
  updatedAt: string;
  deleted: boolean;
  /** Catalogue records only. */
  publication?: Publication;
  /** The owner's display name, on community records. */
  authorName?: string;
  /** Shared records only. */
  photos?: Photo[];
}
