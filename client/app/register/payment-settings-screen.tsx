import { Fragment, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatPhone } from '@kavua/common/format-contact';
import { SettingsFormScreen } from '@/app/business/settings-form-screen';
import {
  Banner,
  FormMoneyField,
  FormPhoneField,
  FormTextField,
  QueryView,
  Row,
  Screen,
  SectionHeader,
  SegmentedControl,
  Text,
} from '@/components';
import { useZodForm } from '@/hooks';
import {
  useGetPaymentSettingsQuery,
  useUpdatePaymentSettingsMutation,
  type PaymentSettings,
} from '@/services/api/generated/api';

const dealerTypes = ['exempt', 'licensed'] as const;
const paymentApps = ['bit', 'paybox'] as const;

// The server checks the dealer number, the phones and the links.
const settingsSchema = z.object({
  dealerType: z.enum(dealerTypes),
  taxId: z.string(),
  vatBasisPoints: z.number().max(10_000),
  firstReceiptNumber: z
    .string()
    .regex(/^[1-9]\d{0,8}$/)
    .transform(Number),
  paymentDetails: z.object({
    bitPhone: z.string(),
    bitLink: z.string(),
    payboxPhone: z.string(),
    payboxLink: z.string(),
    bankDetails: z.string(),
  }),
});

export function PaymentSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useGetPaymentSettingsQuery(undefined, { refetchOnMountOrArgChange: true });
  if (query.data) return <PaymentSettingsForm settings={query.data} />;

  return (
    <Screen title={t('register.settings.title')} isCard>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function PaymentSettingsForm({ settings }: { settings: PaymentSettings }): ReactNode {
  const { t } = useTranslation();
  const { paymentDetails, firstReceiptNumber, nextReceiptNumber } = settings;
  const form = useZodForm(settingsSchema, {
    ...settings,
    firstReceiptNumber: String(firstReceiptNumber),
    paymentDetails: {
      ...paymentDetails,
      bitPhone: paymentDetails.bitPhone && formatPhone(paymentDetails.bitPhone),
      payboxPhone: paymentDetails.payboxPhone && formatPhone(paymentDetails.payboxPhone),
    },
  });
  const { control } = form;
  const { value: dealerType, onChange: setDealerType } = useController({
    control,
    name: 'dealerType',
  }).field;
  const [updateSettings] = useUpdatePaymentSettingsMutation();
  const hasReceipts = nextReceiptNumber > firstReceiptNumber;

  return (
    <SettingsFormScreen
      title={t('register.settings.title')}
      form={form}
      onSave={(paymentSettingsInput) => updateSettings({ paymentSettingsInput }).unwrap()}
    >
      <SectionHeader title={t('register.settings.receipts')} />
      <SegmentedControl
        options={dealerTypes.map((value) => ({
          value,
          label: t(`register.settings.dealerTypes.${value}`),
        }))}
        value={dealerType}
        onChange={setDealerType}
      />
      <Text preset="caption">{t(`register.settings.dealerHints.${dealerType}`)}</Text>
      <Row align="flex-start">
        <FormTextField
          control={control}
          name="taxId"
          isFlexible
          isLeftToRight
          inputMode="numeric"
          label={t('register.settings.taxId')}
        />
        {dealerType === 'licensed' && (
          // Basis points are to a percent what agorot are to a shekel.
          <FormMoneyField
            control={control}
            name="vatBasisPoints"
            isFlexible
            prefix="%"
            label={t('register.settings.vat')}
          />
        )}
      </Row>
      <FormTextField
        control={control}
        name="firstReceiptNumber"
        isLeftToRight
        inputMode="numeric"
        editable={!hasReceipts}
        label={t('register.settings.firstNumber')}
        hint={
          hasReceipts
            ? t('register.settings.nextNumber', { number: nextReceiptNumber })
            : t('register.settings.firstNumberHint')
        }
      />
      <Banner message={t('register.settings.disclaimer')} />

      <SectionHeader title={t('register.settings.deposits')} />
      <Text preset="caption">{t('register.settings.depositsHint')}</Text>
      {paymentApps.map((app) => (
        <Fragment key={app}>
          <FormPhoneField
            control={control}
            name={`paymentDetails.${app}Phone`}
            label={t(`register.settings.${app}Phone`)}
          />
          <FormTextField
            control={control}
            name={`paymentDetails.${app}Link`}
            isLeftToRight
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            placeholder="https://"
            label={t(`register.settings.${app}Link`)}
          />
        </Fragment>
      ))}
      <FormTextField
        control={control}
        name="paymentDetails.bankDetails"
        multiline
        label={t('register.settings.bankDetails')}
        placeholder={t('register.settings.bankPlaceholder')}
      />
    </SettingsFormScreen>
  );
}
