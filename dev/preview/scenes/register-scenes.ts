import type { Scene } from '../screenshots/scene';

export const registerScenes: Scene[] = [];
