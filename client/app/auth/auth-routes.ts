import type { FlowRoutes } from '@/navigation/flow-routes';

import { CredentialsScreen } from './credentials-screen';
import { ForgotPasswordScreen } from './forgot-password-screen';
import { ResetPasswordScreen } from './reset-password-screen';
import { VerifyCodeScreen } from './verify-code-screen';

export type AuthParamList = {
  SignIn: undefined;
  SignUp: undefined;
  VerifyCode: { address: string };
  ForgotPassword: { address: string };
  ResetPassword: { address: string };
};

export const authRoutes: FlowRoutes = {
  screens: [
    { name: 'SignIn', component: CredentialsScreen },
    { name: 'SignUp', component: CredentialsScreen },
    { name: 'VerifyCode', component: VerifyCodeScreen },
    { name: 'ForgotPassword', component: ForgotPasswordScreen },
    { name: 'ResetPassword', component: ResetPasswordScreen },
  ],
};
