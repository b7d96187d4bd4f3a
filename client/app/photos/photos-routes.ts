import type { FlowRoutes } from '@/navigation/flow-routes';

export type PhotosParamList = Record<never, never>;

export const photosRoutes: FlowRoutes = {
  screens: [],
};
