import type { Scene } from '../screenshots/scene';

export const staffScenes: Scene[] = [];
