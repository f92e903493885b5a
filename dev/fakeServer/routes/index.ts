import type { Routes } from '../route';
import { accountRoutes } from './account';
import { catalogueRoutes } from './catalogue';
import { sharingRoutes } from './sharing';
import { syncRoutes } from './sync';

export const ROUTES: Routes = {
  ...accountRoutes,
  ...catalogueRoutes,
  ...sharingRoutes,
  ...syncRoutes,
};
