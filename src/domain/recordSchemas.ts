import { z } from 'zod';
import type { AgitationScheme } from './agitationScheme';
import {
  type Combination,
  FILM_FORMATS,
  PROCESSES,
  SOURCES,
  STEP_KINDS,
} from './combination';
import { photoSchema } from './photo';

// These schemas check the structure of stored records. They leave out the
// editors' limits, so that a stricter limit never makes a record unreadable.

export const agitationPatternSchema = z.object({
  initialSeconds: z.number().nonnegative(),
  intervalSeconds: z.number().nonnegative(),
  agitateSeconds: z.number().nonnegative(),
  customEvents: z.array(
    z.object({ offsetSeconds: z.number(), seconds: z.number() }),
  ),
});

export const agitationSchemeSchema = agitationPatternSchema.extend({
  id: z.string(),
  ownerId: z.string().nullable(),
  name: z.string(),
  inversionCount: z.number().optional(),
  updatedAt: z.string(),
  deleted: z.boolean(),
}) satisfies z.ZodType<AgitationScheme>;

export const variationSchema = z.object({
  id: z.string(),
  tempC: z.number(),
  seconds: z.number().positive(),
  computed: z.boolean(),
});

export const stepSchema = z.object({
  id: z.string(),
  order: z.number(),
  name: z.string(),
  kind: z.enum(STEP_KINDS),
  seconds: z.number().positive(),
  useAgitation: z.boolean(),
  agitationSchemeId: z.string().optional(),
  tempC: z.number().optional(),
  tempCMax: z.number().optional(),
  note: z.string().optional(),
});

/** A personal or community record. Catalogue-only fields are dropped. */
export const combinationSchema = z.object({
  id: z.string(),
  ownerId: z.string().nullable(),
  source: z.enum(SOURCES),
  film: z.string(),
  manufacturer: z.string(),
  format: z.enum(FILM_FORMATS),
  ei: z.number(),
  developer: z.string(),
  dilution: z.string(),
  process: z.enum(PROCESSES),
  baseSeconds: z.number().positive(),
  baseTempC: z.number(),
  temperatureCompensated: z.boolean(),
  agitationSchemeId: z.string(),
  notes: z.string(),
  variations: z.array(variationSchema),
  steps: z.array(stepSchema),
  shared: z.boolean(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  useCount: z.number(),
  updatedAt: z.string(),
  deleted: z.boolean(),
  authorName: z.string().optional(),
  photos: z.array(photoSchema).optional(),
}) satisfies z.ZodType<Combination>;
