const tabNames = ['Today', 'Calendar', 'Clients', 'Register', 'More'] as const;

export type TabName = (typeof tabNames)[number];

export function isTabName(name: string): name is TabName {
  return tabNames.some((tabName) => tabName === name);
}
