import type { Scene } from '../screenshots/scene';

export const formsScenes: Scene[] = [];
