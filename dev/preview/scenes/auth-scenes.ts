import type { Scene } from '../screenshots/scene';

export const authScenes: Scene[] = [];
