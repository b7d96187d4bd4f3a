import type { Scene } from '../screenshots/scene';

export const calendarScenes: Scene[] = [];
