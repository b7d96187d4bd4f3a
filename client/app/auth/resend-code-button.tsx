import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components';
import { useNow, useSubmit } from '@/hooks';
import type { CodeRequestInput } from '@/services/api/generated/api';
import { spacing } from '@/theme';

import { useSendCode } from './use-auth-forms';

const resendDelaySeconds = 30;

interface ResendCodeButtonProps extends CodeRequestInput {
  onSent: () => void;
}

/** Sends another code, once the previous one has had time to arrive. */
export function ResendCodeButton({ address, purpose, onSent }: ResendCodeButtonProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const sendCode = useSendCode(purpose);
  const { submit, isSubmitting } = useSubmit(() => sendCode(address), {
    successMessage: t('auth.codeResent'),
    onSuccess: () => {
      setSentAt(now);
      onSent();
    },
  });
  const remainingSeconds = resendDelaySeconds - (now - sentAt) / 1000;

  if (remainingSeconds > 0) {
    return (
      <Text color="textSecondary" isCentered style={{ paddingVertical: spacing.small }}>
        {t('auth.resendCodeIn', { seconds: String(remainingSeconds) })}
      </Text>
    );
  }
  return (
    <Button
      variant="link"
      isSmall
      label={t('auth.resendCode')}
      requiresConnection
      isLoading={isSubmitting}
      onPress={submit}
    />
  );
}
