import snapshot from '../../../src/assets/catalogue/snapshot.json';
import type { ApiSchemas } from '../../../src/services/api/types';
import type { Routes } from '../route';

export const catalogueRoutes: Routes = {
  'GET /catalogue': ({ state, query }): ApiSchemas['CatalogueChanges'] => {
    const sinceRevision = Number(query.since ?? -1);
    const changed = [...state.combinations.values()].filter(
      record =>
        record.ownerId === null && state.getRevision(record) > sinceRevision,
    );
    return {
      items: changed.filter(record => !record.deleted),
      deletedIds: changed.filter(record => record.deleted).map(({ id }) => id),
      nextCursor: String(state.latestRevision),
      reference: query.since === undefined ? snapshot.reference : undefined,
    };
  },
};
