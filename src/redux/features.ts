import { catalogueFeature } from './catalogue/catalogueFeature';
import { batchesFeature } from './batches/batchesFeature';
import { deviceStateFeature } from './deviceStateFeature';
import { editorFeature } from './editor/editorFeature';
import { libraryFeature } from './library/libraryFeature';
import { restorePersonalRecords } from './personal/personalThunks';
import { preferencesFeature } from './preferences/preferencesFeature';
import { setupFeature } from './setup/setupFeature';
import type { Feature } from './types';

/** Features are restored concurrently, then started in this order. */
export const FEATURES: Feature[] = [
  deviceStateFeature,
  preferencesFeature,
  editorFeature,
  libraryFeature,
  catalogueFeature,
  { restore: restorePersonalRecords },
  setupFeature,
  batchesFeature,
];
