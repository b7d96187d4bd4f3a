import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { shiftDate, type LocalDate } from '@kavua/common/local-date';
import { EmptyState, ListCard, QueryView, SectionHeader } from '@/components';
import type { ButtonProps } from '@/components/button';
import { LoadMoreButton } from '@/components/load-more-button';
import { useToday } from '@/hooks';
import { useListDepositTasksQuery, type Payment } from '@/services/api/generated/api';

import { DayTotalsCard } from './day-totals-card';
import { DepositTaskRow } from './deposit-task-row';
import { useListPaymentPagesInfiniteQuery } from './payment-history-api';
import { PaymentRow } from './payment-row';

const searchDayCount = 5 * 365;

interface PaymentHistoryProps {
  search: string;
  selectedId?: string;
  emptyAction: ButtonProps;
  onSelect: (paymentId: string) => void;
}

/** One day's totals and payments with the open deposit tasks, or the results of `search`. */
export function PaymentHistory({
  search,
  selectedId,
  emptyAction,
  onSelect,
}: PaymentHistoryProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  // Undefined follows today, for a tablet that stays open overnight.
  const [pastDate, setPastDate] = useState<LocalDate>();
  const date = pastDate ?? today;
  const isSearching = search !== '';
  const query = useListPaymentPagesInfiniteQuery(
    isSearching
      ? { from: shiftDate(today, -searchDayCount), to: today, search }
      : { from: date, to: date },
  );

  function renderPayments(payments: Payment[]): ReactNode {
    if (payments.length === 0) {
      return isSearching ? (
        <EmptyState icon="search" tone="neutral" title={t('register.history.noResults')} />
      ) : (
        <EmptyState
          isCompact
          icon="shopping-bag"
          title={t('register.history.empty')}
          message={t('register.history.emptyHint')}
          action={emptyAction}
        />
      );
    }
    return (
      <>
        <SectionHeader isLarge title={t('register.history.payments')} />
        <ListCard>
          {payments.map((payment) => (
            <PaymentRow
              key={payment.id}
              payment={payment}
              showDate={isSearching}
              isSelected={payment.id === selectedId}
              onPress={() => onSelect(payment.id)}
            />
          ))}
        </ListCard>
        <LoadMoreButton query={query} />
      </>
    );
  }

  return (
    <>
      {!isSearching && (
        <DayTotalsCard
          date={date}
          page={query.currentData?.pages[0]}
          hasError={query.error !== undefined}
          onChangeDate={(newDate) => setPastDate(newDate === today ? undefined : newDate)}
        />
      )}
      {!isSearching && !pastDate && <DepositTasks />}
      <QueryView query={query} isCompact>
        {({ pages }) => renderPayments(pages.flatMap((page) => page.payments))}
      </QueryView>
    </>
  );
}

function DepositTasks(): ReactNode {
  const { t } = useTranslation();
  const { data: tasks = [] } = useListDepositTasksQuery();
  if (tasks.length === 0) return null;

  return (
    <>
      <SectionHeader isLarge title={t('register.history.tasks')} />
      <ListCard>
        {tasks.map((task) => (
          <DepositTaskRow key={task.appointmentId} task={task} />
        ))}
      </ListCard>
    </>
  );
}
