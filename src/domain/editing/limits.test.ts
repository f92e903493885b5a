import { load } from 'js-yaml';
import { INPUT_LIMITS, type LimitName } from './limits';

interface ApiSchema {
  minLength?: number;
  maxLength?: number;
  minItems?: number;
  maxItems?: number;
  minimum?: number;
  maximum?: number;
  properties?: Record<string, ApiSchema>;
  allOf?: ApiSchema[];
}

const { readFileSync } = jest.requireActual<{
  readFileSync: (path: string, encoding: 'utf8') => string;
}>('node:fs');
const { schemas } = (
  load(readFileSync('server/api/openapi.yaml', 'utf8')) as {
    components: { schemas: Record<string, ApiSchema> };
  }
).components;

const API_SCHEMAS: Record<LimitName, ApiSchema | undefined> = {
  film: schemas.RecipeInput?.properties?.film,
  manufacturer: schemas.RecipeInput?.properties?.manufacturer,
  ei: schemas.RecipeInput?.properties?.ei,
  developer: schemas.RecipeInput?.properties?.developer,
  dilution: schemas.RecipeInput?.properties?.dilution,
  baseSeconds: schemas.RecipeInput?.properties?.baseSeconds,
  tempC: schemas.TempC,
  notes: schemas.RecipeInput?.properties?.notes,
  citation: schemas.Publication?.allOf?.[1]?.properties?.citation,
  caution: schemas.PublishedTime?.properties?.caution,
  variations: schemas.RecipeInput?.properties?.variations,
  variationSeconds: schemas.VariationInput?.properties?.seconds,
  steps: schemas.RecipeInput?.properties?.steps,
  stepName: schemas.StepInput?.properties?.name,
  stepSeconds: schemas.StepInput?.properties?.seconds,
  stepNote: schemas.StepInput?.properties?.note,
  schemeName: schemas.AgitationSchemeInput?.properties?.name,
  initialSeconds: schemas.AgitationSchemeInput?.properties?.initialSeconds,
  intervalSeconds: schemas.AgitationSchemeInput?.properties?.intervalSeconds,
  agitateSeconds: schemas.AgitationSchemeInput?.properties?.agitateSeconds,
  inversionCount: schemas.AgitationSchemeInput?.properties?.inversionCount,
  customEvents: schemas.AgitationSchemeInput?.properties?.customEvents,
  eventOffsetSeconds: schemas.AgitationEvent?.properties?.offsetSeconds,
  eventSeconds: schemas.AgitationEvent?.properties?.seconds,
};

test.each(Object.keys(INPUT_LIMITS) as LimitName[])(
  'the limit of %s equals the limit in openapi.yaml',
  name => {
    const schema = API_SCHEMAS[name];

    expect(INPUT_LIMITS[name]).toMatchObject({
      min: schema?.minimum ?? schema?.minLength ?? schema?.minItems ?? 0,
      max: schema?.maximum ?? schema?.maxLength ?? schema?.maxItems,
    });
  },
);
