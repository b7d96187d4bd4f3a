import type { FlowRoutes } from '@/navigation/flow-routes';

import { FormQuestionsScreen } from './form-questions-screen';
import { SignFormScreen } from './sign-form-screen';
import { SignedFormScreen } from './signed-form-screen';

export type FormsParamList = {
  FormQuestions: undefined;
  SignForm: { clientId: string };
  SignedForm: { pdfKey: string; signedAt: string };
};

export const formsRoutes: FlowRoutes = {
  screens: [
    { name: 'FormQuestions', component: FormQuestionsScreen, permission: 'settings' },
    { name: 'SignForm', component: SignFormScreen, presentation: 'modal' },
    { name: 'SignedForm', component: SignedFormScreen },
  ],
};
