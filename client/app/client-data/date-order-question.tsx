import { isolateLeftToRight } from '@kavua/common/language';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Chip, ChipGrid } from '@/components';
import type { DateOrder } from '@/services/api/generated/api';

const dateOrders: DateOrder[] = ['day_first', 'month_first'];

interface DateOrderQuestionProps {
  /** A date from the file that reads in both orders. */
  date: string;
  value: DateOrder | undefined;
  onChange: (order: DateOrder) => void;
}

export function DateOrderQuestion({ date, value, onChange }: DateOrderQuestionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone={value ? 'neutral' : 'warning'}
        icon="calendar"
        title={t('clientData.dateOrder.question', { date: isolateLeftToRight(date) })}
        message={t('clientData.dateOrder.hint')}
      />
      <ChipGrid columnCount={dateOrders.length}>
        {dateOrders.map((order) => (
          <Chip
            key={order}
            label={t(`clientData.dateOrder.${order}`)}
            isSelected={order === value}
            onPress={() => onChange(order)}
          />
        ))}
      </ChipGrid>
    </>
  );
}
