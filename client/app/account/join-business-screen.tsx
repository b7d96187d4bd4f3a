import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressField } from '@/app/auth/address-field';
import { addressSchema } from '@/app/auth/auth-schemas';
import { useSendCode } from '@/app/auth/use-auth-forms';
import { Button, Screen, ScreenIntro } from '@/components';
import { useSubmit, useZodForm } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';

import { useUserAddress } from './use-user-address';

export function JoinBusinessScreen({ navigation }: ScreenProps<'JoinBusiness'>): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(addressSchema, { address: useUserAddress() });
  const sendCode = useSendCode('invitation');
  const { submit, isSubmitting } = useSubmit(sendCode, {
    form,
    errorField: 'address',
    onSuccess: () => navigation.navigate('AcceptInvitation', form.getValues()),
  });
  const submitAddress = form.handleSubmit(({ address }) => submit(address));

  return (
    <Screen
      isCard
      footer={
        <Button
          label={t('auth.sendCode')}
          requiresConnection
          isLoading={isSubmitting}
          onPress={submitAddress}
        />
      }
    >
      <ScreenIntro title={t('account.join.title')} message={t('account.join.message')} />
      <AddressField control={form.control} onSubmit={submitAddress} />
    </Screen>
  );
}
