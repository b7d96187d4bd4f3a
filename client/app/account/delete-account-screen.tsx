import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { isolateLeftToRight } from '@kavua/common/language';
import { useSendCode } from '@/app/auth/use-auth-forms';
import { Button, FormPasswordField, QueryView, Screen, Text } from '@/components';
import { useSession, useSubmit, useZodForm } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import { usePreviewAccountDeletionQuery } from '@/services/api/generated/api';

import { ClosureSummary } from './closure-summary';
import { useDeleteAccount } from './use-delete-account';
import { useUserAddress } from './use-user-address';

/** A user with a password confirms with it, and any other with a one-time code. */
export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const { hasPassword } = useSession().user;
  const address = useUserAddress();
  const query = usePreviewAccountDeletionQuery(undefined, { refetchOnMountOrArgChange: true });
  const form = useZodForm(z.object({ password: z.string().min(hasPassword ? 1 : 0) }), {
    password: '',
  });
  const deleteAccount = useDeleteAccount();
  const sendCode = useSendCode('account_deletion');
  const closingBusinessIds = query.data?.map((business) => business.id) ?? [];

  async function startDeletion({ password }: { password: string }): Promise<void> {
    if (hasPassword) return deleteAccount({ password, closingBusinessIds });
    await sendCode(address);
    navigation.navigate('ConfirmAccountDeletion', { closingBusinessIds });
  }

  const { submit, isSubmitting } = useSubmit(startDeletion, {
    form,
    confirmation: {
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    successMessage: hasPassword ? t('account.deletion.done') : undefined,
    onError: (error) => {
      if (error.code === 'closure_not_confirmed') void query.refetch();
    },
  });

  return (
    <Screen
      isCard
      title={t('account.deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t('account.deletion.submit')}
          requiresConnection
          isDisabled={!query.data}
          isLoading={isSubmitting}
          onPress={form.handleSubmit(submit)}
        />
      }
    >
      <Text color="textSecondary">{t('account.deletion.message')}</Text>
      <QueryView query={query}>
        {(businesses) =>
          businesses.map((business) => <ClosureSummary key={business.id} business={business} />)
        }
      </QueryView>
      {hasPassword ? (
        <FormPasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          hint={t('account.deletion.passwordHint')}
          autoComplete="current-password"
        />
      ) : (
        <Text color="textSecondary">
          {t('account.deletion.codeHint', { address: isolateLeftToRight(address) })}
        </Text>
      )}
    </Screen>
  );
}
