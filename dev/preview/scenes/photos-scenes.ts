import type { Scene } from '../screenshots/scene';

export const photosScenes: Scene[] = [];
