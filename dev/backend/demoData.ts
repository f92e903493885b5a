import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { DEFAULT_PREFERENCES } from '../../src/domain/preferences';
import { resolveSteps } from '../../src/domain/steps';
import type { components } from '../../src/services/api/schema.generated';
import type { Account, AccountOptions } from './accounts';
import { drawDemoPhoto } from './demoPhoto';
import type { Backend } from './startBackend';

type Schemas = components['schemas'];

export const DEMO_ACCOUNTS: AccountOptions[] = [
  { email: 'mara@example.com', displayName: 'grainy_days' },
  { email: 'theo@example.com', displayName: 'nightbus' },
  { email: 'curator@example.com', displayName: 'fourbyfive', isCurator: true },
];

interface DemoRecipe {
  /** Film, EI, developer and dilution of the record that supplies the times. */
  catalogueRecord: [string, number, string, string];
  notes: string;
  /** One rating from each of the other accounts, as far as the list goes. */
  stars: number[];
  useCount: number;
  photoCount: number;
}

// prettier-ignore
const DEMO_RECIPES: DemoRecipe[] = [
  { catalogueRecord: ['HP5 Plus', 1600, 'Ilfotec DD-X', '1+4'], notes: 'My recipe for concerts and night streets.', stars: [5, 5], useCount: 14, photoCount: 3 },
  { catalogueRecord: ['Tri-X 400', 400, 'D-76', '1+1'], notes: 'The one I teach beginners with.', stars: [5, 4], useCount: 21, photoCount: 2 },
  { catalogueRecord: ['FP4 Plus', 125, 'ID-11', '1+1'], notes: 'For landscapes that I print in the darkroom.', stars: [4, 5], useCount: 9, photoCount: 4 },
  { catalogueRecord: ['T-Max 400', 400, 'XTOL', '1+1'], notes: 'Mixed with distilled water.', stars: [4, 4], useCount: 7, photoCount: 1 },
  { catalogueRecord: ['Portra 400', 400, 'Kodak Flexicolor C-41', 'stock'], notes: 'A sous-vide stick holds the water bath steady.', stars: [5], useCount: 11, photoCount: 0 },
  { catalogueRecord: ['Delta 100', 100, 'Perceptol', '1+1'], notes: '', stars: [4], useCount: 3, photoCount: 1 },
  { catalogueRecord: ['Pan 400', 400, 'Ilfosol 3', '1+9'], notes: 'What I use to test a second-hand camera.', stars: [3, 4], useCount: 5, photoCount: 0 },
  { catalogueRecord: ['HP5 Plus', 800, 'Diafine', 'stock'], notes: 'Keep bath B out of bath A.', stars: [4], useCount: 2, photoCount: 0 },
  { catalogueRecord: ['HP5 Plus', 400, 'ID-11', '1+1'], notes: 'My everyday roll.', stars: [], useCount: 1, photoCount: 0 },
];

function findCatalogueRecord(
  catalogue: Schemas['Combination'][],
  key: DemoRecipe['catalogueRecord'],
): Schemas['Combination'] {
  const match = catalogue.find(
    ({ film, ei, developer, dilution, publication }) =>
      [film, ei, developer, dilution].join() === key.join() &&
      !publication?.rotary,
  );
  if (!match) {
    throw new Error(`The catalogue has no record for ${key.join(', ')}`);
  }
  return match;
}

async function shareRecipe(
  recipe: DemoRecipe,
  record: Schemas['Combination'],
  author: Account,
  others: Account[],
): Promise<void> {
  const path = `/combinations/${randomUUID()}`;
  await author.client.put(path, {
    ...record,
    notes: recipe.notes,
    steps: resolveSteps(record, DEFAULT_PREFERENCES.defaultSteps).map(
      (step, index) => ({ ...step, order: index + 1 }),
    ),
    updatedAt: new Date().toISOString(),
  });
  await author.client.post(`${path}/share`);

  for (let index = 0; index < recipe.photoCount; index++) {
    const photo = new Uint8Array(drawDemoPhoto(recipe.useCount + index));
    const form = new FormData();
    form.append('file', new Blob([photo]), 'sample.png');
    await author.client.put(`${path}/photos/${randomUUID()}`, form);
  }
  for (const [index, stars] of recipe.stars.entries()) {
    await others[index]?.client.put(`${path}/rating`, { stars });
  }
  for (let index = 0; index < recipe.useCount; index++) {
    await others[0]?.client.put(`${path}/uses/${randomUUID()}`);
  }
}

/** Creates the demo accounts and their shared recipes, if Community is empty. */
export async function seedDemoData(backend: Backend): Promise<void> {
  const client = axios.create({ baseURL: backend.apiUrl, proxy: false });
  const community = await client.get<Schemas['CommunityPage']>('/community');
  if (community.data.items.length > 0) {
    return;
  }
  const catalogue = await client.get<Schemas['CatalogueChanges']>('/catalogue');
  const accounts = await Promise.all(DEMO_ACCOUNTS.map(backend.createAccount));

  for (const [index, recipe] of DEMO_RECIPES.entries()) {
    const author = accounts[index % accounts.length]!;
    await shareRecipe(
      recipe,
      findCatalogueRecord(catalogue.data.items, recipe.catalogueRecord),
      author,
      accounts.filter(account => account !== author),
    );
  }
}
