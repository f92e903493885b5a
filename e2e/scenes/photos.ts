import type { Scene } from './scene';

export const photosScenes: Scene[] = [];
