import type { en } from '../en';
import account from './account.json';
import backup from './backup.json';
import catalogue from './catalogue.json';
import chemistry from './chemistry.json';
import common from './common.json';
import community from './community.json';
import curation from './curation.json';
import detail from './detail.json';
import editor from './editor.json';
import intro from './intro.json';
import library from './library.json';
import log from './log.json';
import photos from './photos.json';
import run from './run.json';
import schemes from './schemes.json';
import settings from './settings.json';
import setup from './setup.json';

export const fr: typeof en = {
  account,
  backup,
  catalogue,
  chemistry,
  common,
  community,
  curation,
  detail,
  editor,
  intro,
  library,
  log,
  photos,
  run,
  schemes,
  settings,
  setup,
};
