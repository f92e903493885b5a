import type { Scene } from './scene';

export const batchesScenes: Scene[] = [];
