import { joinDetails } from '@kavua/common/join-details';
import type { ReactElement } from 'react';
import { Scissors, type Icon } from 'react-feather';
import { useTranslation } from 'react-i18next';

import { Card, CardRow } from '@/components/card';
import { useFormatDuration } from '@/hooks/use-format-duration';

import { formatQuotePrice } from './format-quote-price';
import { getQuote, getServiceQuote, getStaffName, type SelectedService } from './selection';
import { useBooking } from './use-booking';

interface SelectionCardProps {
  selection: SelectedService[];
  icon?: Icon;
  title?: string;
  subtitle?: string;
}

/** The selected services, before they have a time. */
export function SelectionCard({
  selection,
  icon = Scissors,
  title,
  subtitle,
}: SelectionCardProps): ReactElement {
  const { t } = useTranslation();
  const formatDuration = useFormatDuration();
  const { business } = useBooking();
  return (
    <Card>
      <CardRow
        icon={icon}
        tone="success"
        title={title ?? t('services.yourVisit')}
        subtitle={selection.length === 0 ? t('services.chooseHint') : subtitle}
      />
      {selection.map((selected) => {
        const quote = getServiceQuote(selected);
        const staffText =
          selected.staffId &&
          t('common.withStaff', { name: getStaffName(business, selected.staffId) });
        return (
          <CardRow
            key={selected.service.id}
            title={selected.service.name}
            subtitle={joinDetails(formatDuration(quote.durationMinutes), staffText)}
          >
            {formatQuotePrice(quote)}
          </CardRow>
        );
      })}
      {selection.length > 1 && (
        <CardRow title={<strong>{t('common.total')}</strong>}>
          {formatQuotePrice(getQuote(selection))}
        </CardRow>
      )}
    </Card>
  );
}
