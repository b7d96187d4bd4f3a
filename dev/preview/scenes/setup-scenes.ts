import type { Scene } from '../screenshots/scene';

export const setupScenes: Scene[] = [];
