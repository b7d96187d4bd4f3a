import type { Client, Payment, PaymentPage } from '@/services/api/generated/api';

import type { StartRoute } from '../../app-launch';
import { createTestClient, createTestService } from '../../test-api';
import type { Scene, SceneContext } from '../screenshots/scene';

const route = { name: 'Register' } as const;

async function findRecentPayment(
  { api }: SceneContext,
  isMatch: (payment: Payment) => boolean,
): Promise<Payment> {
  const { payments } = await api.get<PaymentPage>('/payments?from=2027-01-11&to=2027-01-12');
  const payment = payments.find(isMatch);
  if (!payment) throw new Error(`no recent payment matches ${String(isMatch)}`);
  return payment;
}

/** Returns the deposit of Noa Cohen's visit today. */
function findPaidDeposit(context: SceneContext): Promise<Payment> {
  return findRecentPayment(context, ({ tenders }) => tenders[0]?.reference === '48213');
}

async function getChargeRoute(context: SceneContext): Promise<StartRoute> {
  const { appointmentId } = await findPaidDeposit(context);
  return { name: 'Charge', params: { appointmentId } };
}

function createClient({ api, language }: SceneContext): Promise<Client> {
  return createTestClient(api, { name: language === 'he' ? 'נועה כהן' : 'Noa Cohen' });
}

function createPaymentScene(name: string, isMatch: (payment: Payment) => boolean): Scene {
  return {
    name,
    route: async (context) => ({
      name: 'Payment',
      params: { paymentId: (await findRecentPayment(context, isMatch)).id },
    }),
  };
}

function createSearchScene(name: string, searchText: string): Scene {
  return {
    name,
    route,
    steps: ({ page, fill, t }) =>
      Promise.all([
        page.waitForResponse(/search=/),
        fill(t('register.history.search'), searchText),
      ]),
  };
}

async function openReceiptPdf({ tap, waitForPdf, t }: SceneContext): Promise<void> {
  await tap(t('register.receipt.view'));
  await waitForPdf();
}

const saleScene = createPaymentScene('payment', ({ kind }) => kind === 'sale');

export const registerScenes: Scene[] = [
  { name: 'today', route },
  {
    name: 'yesterday',
    route,
    steps: async ({ tap, t, device }) => {
      await tap(t('register.history.previousDay'));
      if (device === 'tablet') await tap(t('register.methods.bit'));
    },
  },
  { name: 'empty', login: 'emptyBusiness', route },
  { name: 'loading', route, prepare: ({ hangRequests }) => hangRequests('/payments') },
  {
    name: 'error',
    route,
    prepare: ({ failRequests }) => failRequests('/payments'),
    steps: ({ page, t }) =>
      page.getByRole('button', { name: t('common.retry') }).scrollIntoViewIfNeeded(),
  },
  { name: 'offline', route, steps: ({ goOffline }) => goOffline() },
  createSearchScene('search', '48213'),
  createSearchScene('no-results', '000000'),
  { name: 'deposit-claim', route, steps: ({ tap, t }) => tap(t('register.deposit.taskReview')) },
  { name: 'deposit-refund', route, steps: ({ tap, t }) => tap(t('register.deposit.taskRefund')) },
  { name: 'new-sale', route: { name: 'Charge' } },
  {
    name: 'charge',
    route: getChargeRoute,
    steps: async ({ tap, t }) => {
      await tap(t('register.charge.addItem'));
      await tap('₪70');
      await tap('10%');
      await tap(t('register.methods.bit'));
    },
  },
  {
    name: 'charge-add-item',
    route: getChargeRoute,
    steps: ({ tap, t }) => tap(t('register.charge.addItem')),
  },
  {
    name: 'charge-error',
    route: getChargeRoute,
    prepare: ({ failRequests }) => failRequests('/sale-preview'),
  },
  { name: 'charge-line', route: getChargeRoute, steps: ({ tap }) => tap('₪280') },
  {
    name: 'charge-split',
    route: getChargeRoute,
    steps: async ({ tap, fill, t }) => {
      await tap(t('register.methods.cash'));
      await tap(t('register.charge.split'));
      await fill(t('register.charge.partAmount', { number: 1 }), '100');
      await tap(t('register.methods.paybox'));
    },
  },
  {
    name: 'charge-invalid',
    route: getChargeRoute,
    steps: async ({ tap, fill, t }) => {
      await tap(t('register.charge.otherDiscount'));
      await tap(t('register.charge.percent'));
      await fill(t('register.charge.discountPercent'), '120');
    },
  },
  {
    name: 'charge-success',
    login: 'emptyBusiness',
    prepare: ({ api, language }) =>
      createTestService(api, { name: language === 'he' ? 'תספורת' : 'Haircut' }),
    route: async (context) => ({
      name: 'Charge',
      params: { clientId: (await createClient(context)).id },
    }),
    steps: async ({ tap, t }) => {
      await tap('₪200');
      await tap('10%');
      await tap(t('register.methods.bit'));
      await tap(t('register.charge.recordAndSend', { amount: '₪180' }));
    },
  },
  {
    name: 'charge-punch-card',
    route: async (context) => ({
      name: 'Charge',
      params: { clientId: (await findPaidDeposit(context)).clientId },
    }),
    steps: ({ tap, language }) => tap(language === 'he' ? /^פן/ : 'Blow-dry'),
  },
  saleScene,
  { ...saleScene, name: 'receipt', steps: openReceiptPdf },
  { ...saleScene, name: 'void', steps: ({ tap, t }) => tap(t('register.payment.void')) },
  createPaymentScene('payment-voided', ({ isVoided }) => isVoided),
  createPaymentScene('payment-refund', ({ kind }) => kind === 'refund'),
  {
    name: 'punch-cards',
    route: async (context) => ({
      name: 'ClientFile',
      params: { clientId: (await findPaidDeposit(context)).clientId, tab: 'punchCards' },
    }),
  },
  {
    name: 'punch-cards-empty',
    login: 'emptyBusiness',
    route: async (context) => ({
      name: 'ClientFile',
      params: { clientId: (await createClient(context)).id, tab: 'punchCards' },
    }),
  },
  { name: 'settings', route: { name: 'PaymentSettings' } },
];
