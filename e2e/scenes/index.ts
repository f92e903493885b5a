import { accountScenes } from './account';
import { backupScenes } from './backup';
import { batchesScenes } from './batches';
import { catalogueScenes } from './catalogue';
import { communityScenes } from './community';
import { curationScenes } from './curation';
import { detailScenes } from './detail';
import { editorScenes } from './editor';
import { introScenes } from './intro';
import { libraryScenes } from './library';
import { logScenes } from './log';
import { photosScenes } from './photos';
import { runScenes } from './run';
import { schemesScenes } from './schemes';
import { settingsScenes } from './settings';
import { setupScenes } from './setup';
import { startupScenes } from './startup';

export const SCENES = [
  ...accountScenes,
  ...backupScenes,
  ...batchesScenes,
  ...catalogueScenes,
  ...communityScenes,
  ...curationScenes,
  ...detailScenes,
  ...editorScenes,
  ...introScenes,
  ...libraryScenes,
  ...logScenes,
  ...photosScenes,
  ...runScenes,
  ...schemesScenes,
  ...settingsScenes,
  ...setupScenes,
  ...startupScenes,
];
