import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Row } from '@/components';
import { useAppNavigation, useHasPermission, usePhoneLinks } from '@/hooks';
import type { Client } from '@/services/api/generated/api';
import { spacing } from '@/theme';

interface ClientActionsProps {
  client: Client;
  onAddPhoto: () => void;
}

export function ClientActions({ client, onAddPhoto }: ClientActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { callPhone, openWhatsApp } = usePhoneLinks();
  const canSell = useHasPermission('register');
  const { id: clientId, phone } = client;

  return (
    <Row gap={spacing.small}>
      <ActionButton
        icon="calendar"
        tone="primary"
        label={t('clients.file.book')}
        requiresConnection
        onPress={() => navigation.navigate('NewAppointment', { clientId })}
      />
      {phone !== undefined && (
        <>
          <ActionButton
            icon="message-circle"
            label={t('clients.file.whatsApp')}
            onPress={() => openWhatsApp(phone)}
          />
          <ActionButton
            icon="phone"
            label={t('clients.file.call')}
            onPress={() => callPhone(phone)}
          />
        </>
      )}
      <ActionButton icon="camera" label={t('clients.file.photo')} onPress={onAddPhoto} />
      {canSell && (
        <ActionButton
          icon="credit-card"
          label={t('clients.file.sellCard')}
          requiresConnection
          onPress={() => navigation.navigate('Charge', { clientId, sellPunchCard: true })}
        />
      )}
    </Row>
  );
}
