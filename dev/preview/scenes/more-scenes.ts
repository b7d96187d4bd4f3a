import type { Scene } from '../screenshots/scene';

export const moreScenes: Scene[] = [
  { name: 'menu', route: { name: 'More' } },
  { name: 'menu-staff-role', login: 'staff', route: { name: 'More' } },
  { name: 'settings', route: { name: 'Settings' } },
  { name: 'settings-staff-role', login: 'staff', route: { name: 'Settings' } },
];
