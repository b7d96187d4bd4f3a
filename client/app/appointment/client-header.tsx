import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Column, IconButton, Row, Text, Touchable } from '@/components';
import { useAppNavigation, useFormatters, usePhoneLinks } from '@/hooks';
import { useGetClientFileQuery, type Appointment } from '@/services/api/generated/api';
import { spacing, useIsNarrow } from '@/theme';

/** The appointment's client, who opens their file, beside the call and WhatsApp buttons. */
export function ClientHeader({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const { formatDate, formatPhone } = useFormatters();
  const { callPhone, openWhatsApp } = usePhoneLinks();
  const { clientId, clientName, clientPhone, isFirstVisit } = appointment;
  const clientFile = useGetClientFileQuery({ id: clientId }).currentData;

  function describeClient(): string | undefined {
    if (clientFile?.lastVisitDate) {
      const date = formatDate(clientFile.lastVisitDate, 'monthDay');
      return t('appointment.sheet.visits', { count: clientFile.visitCount, date });
    }
    if (isFirstVisit) return t('appointment.sheet.firstVisit');
    return clientPhone && formatPhone(clientPhone);
  }

  return (
    <Row gap={spacing.tiny}>
      <Touchable
        accessibilityHint={t('appointment.sheet.openClientFile')}
        onPress={() => navigation.navigate('ClientFile', { clientId })}
        style={styles.client}
      >
        {!isNarrow && <Avatar name={clientName} size={48} />}
        <Column isFlexible gap={0}>
          <Text preset="heading" numberOfLines={3}>
            {clientName}
          </Text>
          <Text preset="caption">{describeClient()}</Text>
        </Column>
      </Touchable>
      {clientPhone && (
        <>
          <IconButton
            icon="phone"
            label={t('appointment.sheet.call')}
            onPress={() => callPhone(clientPhone)}
          />
          <IconButton
            icon="message-circle"
            tone="success"
            label={t('appointment.sheet.whatsApp')}
            onPress={() => openWhatsApp(clientPhone)}
          />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  client: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
});
