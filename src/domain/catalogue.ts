import type { AgitationScheme } from './agitationScheme';
import type { Combination, Process, Step } from './combination';

/** The origin and qualifications of one time in the catalogue. */
export interface PublishedTime {
  /** References a `SourceDocument`. Absent on a curator's own addition. */
  sourceId?: string;
  page?: string;
  /** Upper bound when the source gives a range. */
  secondsMax?: number;
  notes?: string;
  caution?: string;
}

/** The `PublishedTime` of a record's base time, plus record-level facts. */
export interface Publication extends PublishedTime {
  /** Published by the maker of the film or of the developer. */
  byManufacturer: boolean;
  rotary: boolean;
  /** False when the source states no agitation and Ilford's is assumed. */
  agitationStated: boolean;
  /** A curator's free-text citation, used instead of `sourceId`. */
  citation?: string;
}

export interface SourceDocument {
  id: string;
  publisher: string;
  title: string;
  edition: string;
  transcribedBy?: string;
  transcriptionLicence?: string;
  url?: string;
}

export interface Film {
  name: string;
  manufacturer: string;
  boxIso?: number;
  process: Process;
  aliases: string[];
}

export interface Developer {
  name: string;
  manufacturer: string;
  process: Process;
  aliases: string[];
}

/** A kit's published develop time for a push (positive) or pull (negative). */
export interface PushPullTime {
  stops: number;
  tempC: number;
  /** Exactly one of `seconds` and `deltaSeconds` is set. */
  seconds?: number;
  deltaSeconds?: number;
  agitationSchemeId: string;
  sourceId: string;
}

/** A C-41 or E-6 kit. `developer` equals the `developer` of its records. */
export interface ColourKit {
  developer: string;
  process: Process;
  steps: Step[];
  pushPullTimes: PushPullTime[];
}

export interface CatalogueScheme extends AgitationScheme {
  /** The stable id in the source table, such as `ilford` or `continuous`. */
  slug: string;
}

/** The tables that catalogue records refer to. */
export interface CatalogueReference {
  schemes: CatalogueScheme[];
  films: Film[];
  developers: Developer[];
  sources: SourceDocument[];
  kits: ColourKit[];
}

/** The whole catalogue, as bundled with the app. */
export interface CatalogueSnapshot {
  items: Combination[];
  reference: CatalogueReference;
}
