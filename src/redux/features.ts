import { accountFeature } from './account/accountFeature';
import { batchesFeature } from './batches/batchesFeature';
import { catalogueFeature } from './catalogue/catalogueFeature';
import { communityFeature } from './community/communityFeature';
import { deviceStateFeature } from './deviceStateFeature';
import { editorFeature } from './editor/editorFeature';
import { libraryFeature } from './library/libraryFeature';
import { logFeature } from './log/logFeature';
import { restorePersonalRecords } from './personal/personalThunks';
import { preferencesFeature } from './preferences/preferencesFeature';
import { setupFeature } from './setup/setupFeature';
import { liveUpdatesFeature } from './sync/liveUpdatesFeature';
import { syncFeature } from './sync/syncFeature';
import { timerFeature } from './timer/timerFeature';
import type { Feature } from './types';

/** Features are restored concurrently, then started in this order. */
export const FEATURES: Feature[] = [
  deviceStateFeature,
  preferencesFeature,
  timerFeature,
  editorFeature,
  accountFeature,
  syncFeature,
  liveUpdatesFeature,
  libraryFeature,
  catalogueFeature,
  communityFeature,
  logFeature,
  { restore: restorePersonalRecords },
  setupFeature,
  batchesFeature,
];
