import type { Scene } from '../screenshots/scene';

export const waitlistScenes: Scene[] = [];
