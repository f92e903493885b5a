import { z } from 'zod';
import { type Preferences, preferencesSchema } from '../../domain/preferences';
import type { RecordType } from './recordType';

/**
 * Version 1 stored three times instead of a list of default steps. Data without
 * them is returned as it is, for the schema to judge.
 */
export function migrateVersion1Preferences(data: unknown): unknown {
  const preferences = z
    .looseObject({
      defaultSteps: z.object({
        stopSeconds: z.number(),
        fixSeconds: z.number(),
        washSeconds: z.number(),
      }),
    })
    .safeParse(data).data;
  if (!preferences) {
    return data;
  }
  const { stopSeconds, fixSeconds, washSeconds } = preferences.defaultSteps;
  const after = [
    { name: 'Stop', kind: 'stop', seconds: stopSeconds, useAgitation: true },
    { name: 'Fix', kind: 'fix', seconds: fixSeconds, useAgitation: true },
    { name: 'Wash', kind: 'wash', seconds: washSeconds, useAgitation: false },
  ];
  return { ...preferences, defaultSteps: { before: [], after } };
}

export const preferencesRecord: RecordType<Preferences> = {
  name: 'preferences',
  schema: preferencesSchema,
  migrations: [migrateVersion1Preferences],
};
