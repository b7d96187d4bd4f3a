import type { Scene } from '../screenshots/scene';

export const messagesScenes: Scene[] = [];
