import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components';
import { usePhoneLinks, useSubmit } from '@/hooks';
import {
  useCreateMessageDraftMutation,
  useDismissMessageMutation,
  useRetryMessageMutation,
  type Message,
} from '@/services/api/generated/api';

interface FailedMessageActionsProps {
  message: Message;
  onResolved: () => void;
}

export function FailedMessageActions({
  message: { id, resolution },
  onResolved,
}: FailedMessageActionsProps): ReactNode {
  const { t } = useTranslation();
  const { openWhatsApp } = usePhoneLinks();
  const [createDraft] = useCreateMessageDraftMutation();
  const [retryMessage] = useRetryMessageMutation();
  const [dismissMessage] = useDismissMessageMutation();
  const draft = useSubmit(() => createDraft({ id }).unwrap(), {
    onSuccess: ({ phone, text }) => {
      onResolved();
      openWhatsApp(phone, text);
    },
  });
  const retry = useSubmit(() => retryMessage({ id }).unwrap(), {
    successMessage: t('messages.retrying'),
    onSuccess: onResolved,
  });
  const dismissal = useSubmit(() => dismissMessage({ id }).unwrap(), {
    successMessage: t('messages.dismissed'),
    onSuccess: onResolved,
  });

  return (
    <>
      <Button
        icon="message-circle"
        label={t('messages.sendFromWhatsApp')}
        requiresConnection
        isLoading={draft.isSubmitting}
        onPress={draft.submit}
      />
      <Row>
        <Button
          isFlexible
          variant="secondary"
          label={t('common.retry')}
          requiresConnection
          isLoading={retry.isSubmitting}
          onPress={retry.submit}
        />
        {!resolution && (
          <Button
            isFlexible
            variant="secondary"
            label={t('messages.dismiss')}
            requiresConnection
            isLoading={dismissal.isSubmitting}
            onPress={dismissal.submit}
          />
        )}
      </Row>
    </>
  );
}
