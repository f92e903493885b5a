import type { Routes } from '../route';
import { accountRoutes } from './account';
import { catalogueRoutes } from './catalogue';
import { communityRoutes } from './community';
import { curationRoutes } from './curation';
import { photoRoutes } from './photos';
import { sharingRoutes } from './sharing';
import { syncRoutes } from './sync';

export const ROUTES: Routes = {
  ...accountRoutes,
  ...catalogueRoutes,
  ...communityRoutes,
  ...curationRoutes,
  ...photoRoutes,
  ...sharingRoutes,
  ...syncRoutes,
};
