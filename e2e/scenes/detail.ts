import type { Scene } from './scene';

export const detailScenes: Scene[] = [];
