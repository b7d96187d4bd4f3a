import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, IconCircle, ListRow, ProgressBar, Row, RowList, Text } from '@/components';
import { useOpenRoute } from '@/hooks';
import type { OnboardingChecklist } from '@/services/api/generated/api';
import { spacing } from '@/theme';

const steps = [
  { name: 'hasClient', icon: 'users', routeName: 'ImportClients' },
  { name: 'hasAppointment', icon: 'calendar', routeName: 'NewAppointment' },
  { name: 'hasOnlineBooking', icon: 'link', routeName: 'BookingLink' },
] as const;

export function ChecklistCard({ checklist }: { checklist: OnboardingChecklist }): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const doneCount = steps.filter((step) => checklist[step.name]).length;
  const progressText = t('today.checklist.progress', { done: doneCount, total: steps.length });

  return (
    <Card style={styles.card}>
      <Column gap={spacing.small}>
        <Row justify="space-between" canWrap>
          <Text role="heading" preset="subheading">
            {t('today.checklist.title')}
          </Text>
          <Text preset="caption">{progressText}</Text>
        </Row>
        <ProgressBar progress={doneCount / steps.length} label={progressText} />
      </Column>
      <RowList>
        {steps.map(({ name, icon, routeName }) => (
          <ListRow
            key={name}
            leading={
              checklist[name] ? (
                <IconCircle name="check" tone="primary" />
              ) : (
                <IconCircle name={icon} />
              )
            }
            title={t(`today.checklist.${name}.title`)}
            subtitle={t(checklist[name] ? 'today.checklist.done' : `today.checklist.${name}.hint`)}
            onPress={() => openRoute(routeName)}
          />
        ))}
      </RowList>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.tiny, paddingBottom: 0 } });
