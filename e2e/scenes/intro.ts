import type { Scene } from './scene';

export const introScenes: Scene[] = [];
