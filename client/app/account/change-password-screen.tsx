import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { newPasswordSchema } from '@/app/auth/auth-schemas';
import { SettingsFormScreen } from '@/app/business/settings-form-screen';
import { FormPasswordField, Text } from '@/components';
import { useSession, useZodForm } from '@/hooks';
import { useChangePasswordMutation } from '@/services/api/generated/api';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasPassword } = useSession().user;
  const schema = z.object({
    currentPassword: z.string().min(hasPassword ? 1 : 0),
    password: newPasswordSchema,
  });
  const form = useZodForm(schema, { currentPassword: '', password: '' });
  const [changePassword] = useChangePasswordMutation();

  return (
    <SettingsFormScreen
      title={t(hasPassword ? 'account.password.change' : 'account.password.create')}
      form={form}
      onSave={(passwordChangeInput) => changePassword({ passwordChangeInput }).unwrap()}
    >
      <Text color="textSecondary">{t('account.password.otherDevices')}</Text>
      {hasPassword && (
        <FormPasswordField
          control={form.control}
          name="currentPassword"
          label={t('account.password.current')}
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
      />
    </SettingsFormScreen>
  );
}
