import type { Scene } from '../screenshots/scene';

export const todayScenes: Scene[] = [];
