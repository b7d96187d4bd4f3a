import { appointmentScenes } from './appointment-scenes';
import { bookingScenes } from './booking-scenes';
import { linkScenes } from './link-scenes';
import type { SceneContext } from './scene';

const scenes = { ...bookingScenes, ...appointmentScenes, ...linkScenes };

/** Every page and state, for the accessibility tests and the screenshots. */
export const sceneNames = Object.keys(scenes);

/** Waits until nothing on the page is pending, unless `name` ends with `-loading`. */
export async function openScene(name: string, context: SceneContext): Promise<void> {
  await scenes[name]!(context);
  if (!name.endsWith('-loading')) await context.bookingPage.waitUntilLoaded();
}
