import type { FlowRoutes } from '@/navigation/flow-routes';

export type RegisterTabParamList = { Register: undefined };

export type RegisterParamList = {
  Charge: { appointmentId?: string; clientId?: string; sellPunchCard?: boolean } | undefined;
  Payment: { paymentId: string };
  PaymentSettings: undefined;
};

export const registerRoutes: FlowRoutes = {
  tabs: [],
  screens: [],
};
