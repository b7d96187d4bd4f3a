import type { Scene } from '../screenshots/scene';

export const accountScenes: Scene[] = [];
