import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, IconButton, IconCircle, Row, Text } from '@/components';
import { useAppNavigation } from '@/hooks';
import { createStyles, maxWidths } from '@/theme';

/** Floats above a grid without appointments and names the two ways to fill it. */
export function EmptyWeekCard({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();

  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <IconCircle name="calendar" tone="success" />
        <Column isFlexible gap={2}>
          <Text preset="subheading">{t('calendar.emptyWeek.title')}</Text>
          <Text color="textSecondary">{t('calendar.emptyWeek.message')}</Text>
        </Column>
        <Column style={styles.closeButton}>
          <IconButton isPlain icon="x" label={t('calendar.emptyWeek.dismiss')} onPress={onClose} />
        </Column>
      </Row>
      <Button
        isSmall
        variant="tinted"
        icon="share-2"
        label={t('calendar.emptyWeek.action')}
        onPress={() => navigation.navigate('BookingLink')}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { width: '100%', maxWidth: maxWidths.dialog, borderWidth: 1, borderColor: colors.border },
  closeButton: { margin: -11 },
}));
