import type { Scene } from './scene';

export const logScenes: Scene[] = [];
