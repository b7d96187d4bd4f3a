import type { FlowRoutes } from '@/navigation/flow-routes';

export type CalendarTabParamList = { Calendar: { date?: string } | undefined };

export type CalendarParamList = Record<never, never>;

export const calendarRoutes: FlowRoutes = {
  tabs: [],
  screens: [],
};
