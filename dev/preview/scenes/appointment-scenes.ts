import type { Scene } from '../screenshots/scene';

export const appointmentScenes: Scene[] = [];
