import type { Scene } from '../screenshots/scene';

export const productsScenes: Scene[] = [];
