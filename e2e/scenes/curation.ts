import type { Scene } from './scene';

export const curationScenes: Scene[] = [];
