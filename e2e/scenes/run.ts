import type { Scene } from './scene';

export const runScenes: Scene[] = [];
