import { z } from 'zod';
import type { CatalogueReference } from './catalogue';
import { type Combination, FILM_FORMATS, PROCESSES } from './combination';
import {
  agitationSchemeSchema,
  combinationSchema,
  stepSchema,
  variationSchema,
} from './recordSchemas';

const publishedTimeSchema = z.object({
  sourceId: z.string().optional(),
  page: z.string().optional(),
  secondsMax: z.number().optional(),
  notes: z.string().optional(),
  caution: z.string().optional(),
});

/** A record of any source, with the catalogue-only fields kept. */
export const publishedCombinationSchema: z.ZodType<Combination> =
  combinationSchema.extend({
    applicableFormats: z.array(z.enum(FILM_FORMATS)).optional(),
    variations: z.array(
      variationSchema.extend({ published: publishedTimeSchema.optional() }),
    ),
    publication: publishedTimeSchema
      .extend({
        byManufacturer: z.boolean(),
        rotary: z.boolean(),
        agitationStated: z.boolean(),
        citation: z.string().optional(),
      })
      .optional(),
  });

const productSchema = z.object({
  name: z.string(),
  manufacturer: z.string(),
  process: z.enum(PROCESSES),
  aliases: z.array(z.string()),
});

const sourceDocumentSchema = z.object({
  id: z.string(),
  publisher: z.string(),
  title: z.string(),
  edition: z.string(),
  transcribedBy: z.string().optional(),
  transcriptionLicence: z.string().optional(),
  url: z.string().optional(),
});

const colourKitSchema = z.object({
  developer: z.string(),
  process: z.enum(PROCESSES),
  steps: z.array(stepSchema),
  pushPullTimes: z.array(
    z.object({
      stops: z.number(),
      tempC: z.number(),
      seconds: z.number().optional(),
      deltaSeconds: z.number().optional(),
      agitationSchemeId: z.string(),
      sourceId: z.string(),
    }),
  ),
});

export const catalogueReferenceSchema: z.ZodType<CatalogueReference> = z.object(
  {
    schemes: z.array(agitationSchemeSchema.extend({ slug: z.string() })),
    films: z.array(productSchema.extend({ boxIso: z.number().optional() })),
    developers: z.array(productSchema),
    sources: z.array(sourceDocumentSchema),
    kits: z.array(colourKitSchema),
  },
);
