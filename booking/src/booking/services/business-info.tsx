import { formatTimeRange } from '@kavua/common/format-date';
import { listWeekDates } from '@kavua/common/local-date';
import type { ReactElement } from 'react';
import { ChevronDown, Clock } from 'react-feather';
import { useTranslation } from 'react-i18next';

import { Card, CardRow } from '@/components/card';
import { ContactRows } from '@/components/contact-rows';
import { useFormatters } from '@/hooks/use-formatters';

import { useBooking } from '../use-booking';
import styles from './business-info.module.css';

export function BusinessInfo(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { profile, weeklyHours } = useBooking().business;
  return (
    <>
      <h2 className={styles.heading}>{t('services.visitUs')}</h2>
      <Card>
        <ContactRows />
        <details className={styles.hours}>
          <summary>
            <CardRow icon={Clock} title={t('services.openingHours')}>
              <ChevronDown size={20} className={styles.chevron} aria-hidden />
            </CardRow>
          </summary>
          <dl>
            {listWeekDates(profile.today).map((date, weekday) => {
              const day = weeklyHours.days.find((candidate) => candidate.weekday === weekday);
              return (
                <div key={date} aria-current={date === profile.today ? 'date' : undefined}>
                  <dt>{formatDate(date, 'longWeekday')}</dt>
                  <dd>
                    {day ? formatTimeRange(day.startMinute, day.endMinute) : t('services.closed')}
                  </dd>
                </div>
              );
            })}
          </dl>
        </details>
      </Card>
    </>
  );
}
