import type { FlowRoutes, ScreenEntry } from '@/navigation/flow-routes';

import { AcceptInvitationScreen } from './accept-invitation-screen';
import { AccountScreen } from './account-screen';
import { ChangePasswordScreen } from './change-password-screen';
import { ConfirmAccountDeletionScreen } from './confirm-account-deletion-screen';
import { DeleteAccountScreen } from './delete-account-screen';
import { JoinBusinessScreen } from './join-business-screen';
import { VerifyEmailScreen } from './verify-email-screen';

export type AccountParamList = {
  Account: undefined;
  VerifyEmail: undefined;
  ChangePassword: undefined;
  JoinBusiness: undefined;
  AcceptInvitation: { address: string };
  DeleteAccount: undefined;
  ConfirmAccountDeletion: { closingBusinessIds: string[] };
};

/** None of these screens needs a business, so the no-business and Setup navigators have them too. */
export const accountScreens: ScreenEntry[] = [
  { name: 'Account', component: AccountScreen },
  { name: 'VerifyEmail', component: VerifyEmailScreen },
  { name: 'ChangePassword', component: ChangePasswordScreen },
  { name: 'JoinBusiness', component: JoinBusinessScreen },
  { name: 'AcceptInvitation', component: AcceptInvitationScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'ConfirmAccountDeletion', component: ConfirmAccountDeletionScreen },
];

export const accountRoutes: FlowRoutes = { screens: accountScreens };
