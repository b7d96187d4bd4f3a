import type { Scene } from '../screenshots/scene';

export const assistantScenes: Scene[] = [];
