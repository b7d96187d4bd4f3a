import type { Scene } from '../screenshots/scene';

export const clientDataScenes: Scene[] = [];
