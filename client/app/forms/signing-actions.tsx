import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components';
import { useAppNavigation, useSubmit } from '@/hooks';
import { useSendFormRequestMutation } from '@/services/api/generated/api';
import { spacing } from '@/theme';

/** The two ways to have a client sign: on this device, or through a link sent to their phone. */
export function SigningActions({ clientId }: { clientId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [sendFormRequest] = useSendFormRequestMutation();
  const { submit, isSubmitting } = useSubmit(() => sendFormRequest({ id: clientId }).unwrap(), {
    successMessage: t('forms.linkSent'),
  });
  const buttonProps = {
    variant: 'secondary',
    isSmall: true,
    isFlexible: true,
    requiresConnection: true,
  } as const;

  return (
    <Row gap={spacing.small}>
      <Button
        {...buttonProps}
        icon="edit-2"
        label={t('forms.signHere')}
        onPress={() => navigation.navigate('SignForm', { clientId })}
      />
      <Button
        {...buttonProps}
        icon="send"
        label={t('forms.sendLink')}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </Row>
  );
}
