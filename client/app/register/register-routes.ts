import type { FlowRoutes } from '@/navigation/flow-routes';

import { ChargeScreen } from './charge/charge-screen';
import { PaymentScreen } from './payment-screen';
import { PaymentSettingsScreen } from './payment-settings-screen';
import { ReceiptPdfScreen } from './receipt-pdf-screen';
import { RegisterScreen } from './register-screen';

export type RegisterTabParamList = { Register: undefined };

export type RegisterParamList = {
  Charge: { appointmentId?: string; clientId?: string; sellPunchCard?: boolean } | undefined;
  Payment: { paymentId: string };
  ReceiptPdf: { paymentId: string };
  PaymentSettings: undefined;
};

export const registerRoutes: FlowRoutes = {
  tabs: [{ name: 'Register', component: RegisterScreen, permission: 'register' }],
  screens: [
    { name: 'Charge', component: ChargeScreen, presentation: 'modal', permission: 'register' },
    { name: 'Payment', component: PaymentScreen, permission: 'register' },
    { name: 'ReceiptPdf', component: ReceiptPdfScreen, permission: 'register' },
    { name: 'PaymentSettings', component: PaymentSettingsScreen, permission: 'settings' },
  ],
};
