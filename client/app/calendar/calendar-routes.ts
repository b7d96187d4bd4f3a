import { OfflineCacheSync } from '@/app/offline/offline-cache-sync';
import type { FlowRoutes } from '@/navigation/flow-routes';
import { RealtimeSync } from '@/services/realtime/realtime-sync';

import { CalendarScreen } from './calendar-screen';

export type CalendarTabParamList = { Calendar: { date?: string } | undefined };

export type CalendarParamList = Record<never, never>;

export const calendarRoutes: FlowRoutes = {
  tabs: [{ name: 'Calendar', component: CalendarScreen }],
  screens: [],
  backgroundTasks: [RealtimeSync, OfflineCacheSync],
};
