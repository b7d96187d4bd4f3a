import type { Scene } from '../screenshots/scene';

export const clientsScenes: Scene[] = [];
