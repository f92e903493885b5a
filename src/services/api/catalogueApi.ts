import { hasErrorCode } from './apiError';
import type { ApiClient } from './client';
import type { ApiSchemas } from './types';

export type CatalogueChanges = ApiSchemas['CatalogueChanges'] & {
  /** True when `items` is the whole catalogue rather than a delta. */
  isComplete: boolean;
};

/** Fetches the whole catalogue when `cursor` is null or no longer valid. */
export async function fetchCatalogueChanges(
  api: ApiClient,
  cursor: string | null,
): Promise<CatalogueChanges> {
  try {
    const { data } = await api.get<ApiSchemas['CatalogueChanges']>(
      '/catalogue',
      { params: { since: cursor ?? undefined } },
    );
    return { ...data, isComplete: cursor === null };
  } catch (error) {
    if (cursor !== null && hasErrorCode(error, 'invalid_cursor')) {
      return fetchCatalogueChanges(api, null);
    }
    throw error;
  }
}
