import type { FlowRoutes } from '@/navigation/flow-routes';

export type ProductsParamList = {
  Products: undefined;
};

export const productsRoutes: FlowRoutes = {
  screens: [],
};
