import type { FlowRoutes } from '@/navigation/flow-routes';

import { PhotoComparisonScreen } from './photo-comparison-screen';
import { PhotoRecovery } from './photo-recovery';
import { PhotoUploader } from './photo-uploader';

export type PhotosParamList = { PhotoComparison: { clientId: string; pairKey: string } };

export const photosRoutes: FlowRoutes = {
  screens: [{ name: 'PhotoComparison', component: PhotoComparisonScreen, presentation: 'modal' }],
  backgroundTasks: [PhotoUploader, PhotoRecovery],
};
