import type { FlowRoutes } from '@/navigation/flow-routes';

export type FormsParamList = {
  FormQuestions: undefined;
  SignForm: { clientId: string };
};

export const formsRoutes: FlowRoutes = {
  screens: [],
};
