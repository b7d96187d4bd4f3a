import type { Scene } from '../screenshots/scene';

export const reportsScenes: Scene[] = [];
