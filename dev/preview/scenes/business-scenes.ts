import type { Scene } from '../screenshots/scene';

export const businessScenes: Scene[] = [];
