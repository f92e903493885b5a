import { indexById } from '../../domain/indexById';
import {
  type CatalogueChanges,
  fetchCatalogueChanges,
} from '../../services/api/catalogueApi';
import {
  buildCatalogueEntries,
  type Catalogue,
  readCatalogueCache,
} from '../../services/storage/catalogueCache';
import type { SavedCombination } from '../../services/storage/savedCombinationRecord';
import { selectSavedCombinations } from '../library/selectors';
import {
  catalogueLoadFailed,
  catalogueLoadStarted,
  catalogueRefreshEnded,
  catalogueRefreshRequested,
  catalogueReplaced,
} from '../slices/catalogueSlice';
import type { AppThunk } from '../types';

async function importSnapshot(): Promise<Catalogue> {
  const { items, reference } = (
    await import('../../assets/catalogue/snapshot.json')
  ).default;
  return { recordsById: indexById(items), reference, cursor: null };
}

/**
 * A saved copy is newer than the catalogue's record when the cache that held
 * its correction was lost or could not be written.
 */
function keepSavedCorrections(
  catalogue: Catalogue,
  saved: SavedCombination[],
): Catalogue {
  const recordsById = { ...catalogue.recordsById };
  for (const { combination } of saved) {
    const record = recordsById[combination.id];
    if (record && record.updatedAt < combination.updatedAt) {
      recordsById[combination.id] = combination;
    }
  }
  return { ...catalogue, recordsById };
}

/** Loads the cache, or else the bundled snapshot, and then refreshes it. */
export function loadCatalogue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, config }) => {
    dispatch(catalogueLoadStarted());
    try {
      const cache = await readCatalogueCache(services, config.appVersion);
      const catalogue = cache ?? (await importSnapshot());
      const saved = selectSavedCombinations(getState());
      dispatch(catalogueReplaced(keepSavedCorrections(catalogue, saved)));
    } catch {
      dispatch(catalogueLoadFailed());
    }
    await dispatch(refreshCatalogue());
  };
}

function applyChanges(
  catalogue: Catalogue,
  changes: CatalogueChanges,
): Catalogue {
  const recordsById = {
    ...(changes.isComplete ? {} : catalogue.recordsById),
    ...indexById(changes.items),
  };
  changes.deletedIds.forEach(id => delete recordsById[id]);
  return {
    recordsById,
    reference: changes.reference ?? catalogue.reference,
    cursor: changes.nextCursor,
  };
}

function pullCatalogueChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, database, config }) => {
    const previous = getState().catalogue;
    const changes = await fetchCatalogueChanges(api, previous.cursor);
    const changedIds = [
      ...changes.items.map(record => record.id),
      ...changes.deletedIds,
    ];
    if (changedIds.length === 0 && !changes.reference) {
      return;
    }
    const catalogue = applyChanges(previous, changes);
    try {
      await database.write(
        buildCatalogueEntries(
          catalogue,
          config.appVersion,
          changes.isComplete ? undefined : changedIds,
        ),
      );
      dispatch(catalogueReplaced(catalogue));
    } catch {
      // With the old cursor, the next refresh caches these changes.
      dispatch(catalogueReplaced({ ...catalogue, cursor: previous.cursor }));
    }
  };
}

/**
 * Applies the server's changes and never rejects. Calls made during a refresh
 * return at once and cause one more refresh after it.
 */
export function refreshCatalogue(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isQueued = () => getState().catalogue.refreshStatus === 'queued';
    const { app, catalogue } = getState();
    if (catalogue.status !== 'ready' || !app.isConnected) {
      return;
    }
    dispatch(catalogueRefreshRequested());
    if (isQueued()) {
      return;
    }
    const hasFailed = await dispatch(pullCatalogueChanges()).then(
      () => false,
      () => true,
    );
    const shouldRepeat = isQueued();
    dispatch(catalogueRefreshEnded({ hasFailed }));
    if (shouldRepeat) {
      await dispatch(refreshCatalogue());
    }
  };
}
