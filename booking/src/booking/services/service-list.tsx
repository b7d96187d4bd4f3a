import { formatMoney } from '@kavua/common/format-money';
import { joinDetails } from '@kavua/common/join-details';
import { useState, type ReactElement } from 'react';
import { Check, Plus } from 'react-feather';
import { useTranslation } from 'react-i18next';

import type { PublicService } from '@/api/generated/schema';
import { Choice } from '@/components/choice';
import { Notice } from '@/components/notice';
import { SegmentedControl } from '@/components/segmented-control';
import { useFormatDuration } from '@/hooks/use-format-duration';

import { formatQuotePrice } from '../format-quote-price';
import { getServiceQuote, maxServiceCount } from '../selection';
import { useBooking } from '../use-booking';
import styles from './service-list.module.css';

export function ServiceList(): ReactElement {
  const { t } = useTranslation();
  const { business, selection } = useBooking();
  const categories = [...new Set(business.services.map((service) => service.category))];
  const [chosenCategory, setChosenCategory] = useState(selection[0]?.service.category);
  const activeCategory =
    categories.find((category) => category === chosenCategory) ?? categories[0] ?? '';

  return (
    <>
      {categories.length > 1 && (
        <SegmentedControl
          label={t('services.category')}
          options={categories.map((category) => ({
            value: category,
            label: category || t('services.otherCategory'),
            badgeCount: selection.filter(({ service }) => service.category === category).length,
          }))}
          value={activeCategory}
          onChange={setChosenCategory}
        />
      )}
      <div className="stack" role="group" aria-label={t('services.services')}>
        {business.services
          .filter((service) => service.category === activeCategory)
          .map((service) => (
            <ServiceOption key={service.id} service={service} />
          ))}
      </div>
      {selection.length >= maxServiceCount && (
        <Notice tone="neutral" role="status">
          {t('services.limit', { limit: maxServiceCount })}
        </Notice>
      )}
    </>
  );
}

function ServiceOption({ service }: { service: PublicService }): ReactElement {
  const { t } = useTranslation();
  const formatDuration = useFormatDuration();
  const { draft, updateDraft } = useBooking();
  const otherItems = draft.items.filter((item) => item.serviceId !== service.id);
  const isSelected = otherItems.length < draft.items.length;
  const quote = getServiceQuote({ service });
  const MarkIcon = isSelected ? Check : Plus;

  function toggleService(): void {
    const items = isSelected ? otherItems : [...otherItems, { serviceId: service.id }];
    updateDraft({
      items,
      date: undefined,
      slot: undefined,
      waitlistRequest: undefined,
      redirectReason: undefined,
    });
  }

  return (
    <Choice
      type="checkbox"
      className={styles.service}
      checked={isSelected}
      disabled={otherItems.length >= maxServiceCount}
      onChange={toggleService}
    >
      <span className={styles.text}>
        <strong>{service.name}</strong>
        <span className={styles.terms}>
          {joinDetails(
            formatDuration(quote.durationMinutes),
            quote.depositAgorot > 0 &&
              t('services.deposit', { amount: formatMoney(quote.depositAgorot) }),
          )}
        </span>
      </span>
      <strong className={styles.price}>{formatQuotePrice(quote)}</strong>
      <span className={styles.mark} aria-hidden>
        <MarkIcon size={18} />
      </span>
    </Choice>
  );
}
