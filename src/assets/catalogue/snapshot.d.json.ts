// Types snapshot.json, so that the compiler does not parse its 2 MB.
import type { CatalogueSnapshot } from '../../domain/catalogue';

declare const snapshot: CatalogueSnapshot;
export default snapshot;
