import type { Scene } from './scene';

export const schemesScenes: Scene[] = [];
