import type { Account } from '../../dev/backend/accounts';
import type { Combination } from '../../src/domain/combination';
import { DEFAULT_SCHEME_ID } from '../../src/domain/editing/createCombination';
import { createId } from '../../src/services/ids';
import { buildCombination } from '../../src/testing/builders';
import type { Phone } from './Phone';

/** The tests share a server, so each film has a unique name. */
export function buildUniqueRecord(): Combination {
  return buildCombination({
    film: `Pan ${createId().slice(0, 8)}`,
    agitationSchemeId: DEFAULT_SCHEME_ID,
  });
}

export async function shareRecord({ client }: Account): Promise<Combination> {
  const record = buildUniqueRecord();
  await client.put(`/combinations/${record.id}`, record);
  await client.post(`/combinations/${record.id}/share`);
  return record;
}

export function locateRow({ page }: Phone, film: string) {
  return page.getByRole('button', { name: film });
}

export async function openSharedRecord(phone: Phone, film: string) {
  await phone.openTab('Community');
  await phone.search(film);
  await phone.pressRow(film);
}
