/** A period of agitation, measured from the start of a step. */
export interface AgitationEvent {
  offsetSeconds: number;
  seconds: number;
}

export interface AgitationPattern {
  initialSeconds: number;
  /** 0 means continuous agitation. */
  intervalSeconds: number;
  agitateSeconds: number;
  /** When not empty, replaces the three values above. */
  customEvents: AgitationEvent[];
}

export interface AgitationScheme extends AgitationPattern {
  id: string;
  /** Null for catalogue schemes and for schemes created while signed out. */
  ownerId: string | null;
  name: string;
  /** Inversions per interval, where the source counts them. */
  inversionCount?: number;
  /** ISO 8601 in UTC. The later value wins a sync conflict. */
  updatedAt: string;
  deleted: boolean;
}
