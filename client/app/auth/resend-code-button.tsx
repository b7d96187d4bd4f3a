import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components';
import { useNow, useSubmit } from '@/hooks';
import { spacing } from '@/theme';

const resendDelaySeconds = 30;

/** Sends another code, once the previous one has had time to arrive. */
export function ResendCodeButton({ onResend }: { onResend: () => Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const { submit, isSubmitting } = useSubmit(onResend, {
    successMessage: t('auth.codeResent'),
    onSuccess: () => setSentAt(now),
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
