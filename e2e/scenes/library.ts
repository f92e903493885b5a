import type { Scene } from './scene';

export const libraryScenes: Scene[] = [];
