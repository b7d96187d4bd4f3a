import type { Scene } from '../screenshots/scene';

export const timeOffScenes: Scene[] = [];
