import type { Scene } from '../screenshots/scene';

export const servicesScenes: Scene[] = [];
