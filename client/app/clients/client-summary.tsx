import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinDetails } from '@kavua/common/join-details';
import { Avatar, Badge, Column, Row, StatCard, Text, Touchable } from '@/components';
import { useFormatters, useHasPermission, useLanguage } from '@/hooks';
import type { Client, ClientFile, HealthAlert } from '@/services/api/generated/api';
import { spacing } from '@/theme';

const avatarSize = 64;
const maxBadgeLength = 12;
const unknownValue = '–';

interface ClientIdentityProps {
  client: Client;
  alerts?: HealthAlert[];
  onPressAlert: () => void;
}

export function ClientIdentity({
  client,
  alerts = [],
  onPressAlert,
}: ClientIdentityProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { formatDate, formatPhone } = useFormatters();
  const details = [
    client.phone ? formatPhone(client.phone) : t('clients.noPhone'),
    client.birthday &&
      t('clients.file.birthday', { date: formatDate(client.birthday, 'monthDay') }),
  ];
  const alertNames = alerts.map((alert) => alert.label[language]).join(', ');
  const alertLabel =
    alertNames.length <= maxBadgeLength
      ? alertNames
      : t('clients.file.alertCount', { count: alerts.length });

  return (
    <Row>
      <Avatar name={client.name} size={avatarSize} />
      <Row isFlexible canWrap gap={spacing.tiny}>
        <Column gap={0} style={styles.texts}>
          <Text role="heading" preset="title" maxFontSizeMultiplier={1.5}>
            {client.name}
          </Text>
          <Text preset="caption" selectable>
            {joinDetails(...details)}
          </Text>
        </Column>
        {alerts.length > 0 && (
          <Touchable hitSlop={spacing.gap} onPress={onPressAlert}>
            <Badge tone="danger" label={alertLabel} />
          </Touchable>
        )}
        {client.isBlocked && <Badge icon="slash" label={t('clients.blocked')} />}
      </Row>
    </Row>
  );
}

/** Shows dashes until `file` has loaded. */
export function ClientTotals({ file }: { file?: ClientFile }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const canSeeSpending = useHasPermission('register');

  return (
    <Row gap={spacing.small}>
      <StatCard label={t('clients.file.visits')} value={file?.visitCount ?? unknownValue} />
      {canSeeSpending ? (
        <StatCard
          label={t('clients.file.spent')}
          value={file?.spentAgorot === undefined ? unknownValue : formatMoney(file.spentAgorot)}
        />
      ) : (
        <StatCard
          label={t('clients.file.lastVisit')}
          value={file?.lastVisitDate ? formatDate(file.lastVisitDate, 'monthDay') : unknownValue}
        />
      )}
      <StatCard label={t('clients.file.noShows')} value={file?.noShowCount ?? unknownValue} />
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flexGrow: 1, maxWidth: '100%' } });
