import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { shiftDate, type LocalDate } from '@kavua/common/local-date';
import {
  Badge,
  Button,
  Card,
  Column,
  IconButton,
  MonthPicker,
  Row,
  Sheet,
  Skeleton,
  Text,
} from '@/components';
import { useDisclosure, useFormatters, useToday } from '@/hooks';
import type { PaymentPage } from '@/services/api/generated/api';
import { spacing } from '@/theme';

import { methodIcons } from './payment-methods';

interface DayTotalsCardProps {
  date: LocalDate;
  /** Undefined until the day has loaded. */
  page?: PaymentPage;
  hasError: boolean;
  onChangeDate: (date: LocalDate) => void;
}

/** A day's money by method, with the controls that choose the day. */
export function DayTotalsCard({
  date,
  page,
  hasError,
  onChangeDate,
}: DayTotalsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeDate } = useFormatters();
  const today = useToday();
  const picker = useDisclosure();

  function pickDate(pickedDate: LocalDate): void {
    picker.close();
    onChangeDate(pickedDate);
  }

  return (
    <Card>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('register.history.previousDay')}
          onPress={() => onChangeDate(shiftDate(date, -1))}
        />
        <Column isFlexible align="center" gap={0}>
          <Button
            variant="link"
            isSmall
            icon="calendar"
            label={formatRelativeDate(date)}
            onPress={picker.open}
          />
          {page || hasError ? (
            <Text preset="display" numberOfLines={1} adjustsFontSizeToFit>
              {page ? formatMoney(page.receivedAgorot) : '–'}
            </Text>
          ) : (
            <Skeleton width={112} height={40} />
          )}
        </Column>
        <IconButton
          icon="chevron-right"
          label={t('register.history.nextDay')}
          isDisabled={date >= today}
          onPress={() => onChangeDate(shiftDate(date, 1))}
        />
      </Row>
      {page && page.methodTotals.length > 0 && (
        <Row canWrap justify="center" gap={spacing.small}>
          {page.methodTotals.map(({ method, receivedAgorot }) => (
            <Badge
              key={method}
              {...methodIcons[method]}
              label={`${t(`register.methods.${method}`)} ${formatMoney(receivedAgorot)}`}
            />
          ))}
        </Row>
      )}
      <Sheet isOpen={picker.isOpen} title={t('register.history.chooseDay')} onClose={picker.close}>
        <MonthPicker value={date} maxDate={today} onChange={pickDate} />
      </Sheet>
    </Card>
  );
}
