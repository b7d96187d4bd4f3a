import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { useNow, useSubmit } from '@/hooks';
import { useRequestCodeMutation, type CodeRequestInput } from '@/services/api/generated/api';

const resendDelaySeconds = 30;

/** Sends another code, once the previous one has had time to arrive. */
export function ResendCodeButton(codeRequestInput: CodeRequestInput): ReactNode {
  const { t } = useTranslation();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const [requestCode] = useRequestCodeMutation();
  const { submit, isSubmitting } = useSubmit(() => requestCode({ codeRequestInput }).unwrap(), {
    successMessage: t('auth.codeResent'),
    onSuccess: () => setSentAt(now),
  });
  const remainingSeconds = resendDelaySeconds - (now - sentAt) / 1000;
  const isWaiting = remainingSeconds > 0;

  return (
    <Button
      variant="link"
      isSmall
      label={
        isWaiting
          ? t('auth.resendCodeIn', { seconds: String(remainingSeconds) })
          : t('auth.resendCode')
      }
      requiresConnection
      isDisabled={isWaiting}
      isLoading={isSubmitting}
      onPress={submit}
    />
  );
}
