import type { Scene } from './scene';

export const catalogueScenes: Scene[] = [];
