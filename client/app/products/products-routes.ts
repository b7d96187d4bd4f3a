import type { FlowRoutes } from '@/navigation/flow-routes';

import { ProductsScreen } from './products-screen';

export type ProductsParamList = {
  Products: undefined;
};

export const productsRoutes: FlowRoutes = {
  screens: [{ name: 'Products', component: ProductsScreen, permission: 'settings' }],
};
