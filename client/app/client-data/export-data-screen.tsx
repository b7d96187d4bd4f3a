import { shiftMonth } from '@kavua/common/local-date';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, DateField, ListRow, Row, Screen } from '@/components';
import { useToday } from '@/hooks';
import { useShareSpreadsheet } from '@/hooks/use-share-spreadsheet';

import { useStyles } from './export-data-screen-styles';

export function ExportDataScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const [from, setFrom] = useState(shiftMonth(today, -12));
  const [to, setTo] = useState(shiftMonth(today, 6));

  return (
    <Screen title={t('clientData.export.title')}>
      <Card style={styles.card}>
        <ListRow
          icon="users"
          tone="violet"
          title={t('clientData.export.clients')}
          subtitle={t('clientData.export.clientsHint')}
        />
        <ExportButton
          label={t('clientData.export.exportClients')}
          path="/exports/clients"
          fileName={`clients_${today}.xlsx`}
        />
      </Card>
      <Card style={styles.card}>
        <ListRow
          icon="calendar"
          tone="blue"
          title={t('clientData.export.appointments')}
          subtitle={t('clientData.export.appointmentsHint')}
        />
        <Row canWrap align="flex-start">
          <DateField
            isFlexible
            label={t('clientData.export.from')}
            value={from}
            maxDate={to}
            onChange={setFrom}
          />
          <DateField
            isFlexible
            label={t('clientData.export.to')}
            value={to}
            minDate={from}
            onChange={setTo}
          />
        </Row>
        <ExportButton
          label={t('clientData.export.exportAppointments')}
          path={`/exports/appointments?from=${from}&to=${to}`}
          fileName={`appointments_${from}_${to}.xlsx`}
        />
      </Card>
    </Screen>
  );
}

function ExportButton({
  label,
  path,
  fileName,
}: {
  label: string;
  path: string;
  fileName: string;
}): ReactNode {
  const { shareSpreadsheet, isSharing } = useShareSpreadsheet();
  return (
    <Button
      variant="tinted"
      icon="share"
      label={label}
      requiresConnection
      isLoading={isSharing}
      onPress={() => shareSpreadsheet(path, fileName)}
    />
  );
}
