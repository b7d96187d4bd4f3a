import { formatTimeRange } from '@kavua/common/format-time';
import type { ReactElement } from 'react';
import { ChevronDown, Clock } from 'react-feather';
import { useTranslation } from 'react-i18next';

import { Card, CardRow } from '@/components/card';
import { ContactRows } from '@/components/contact-rows';

import { useBooking } from '../use-booking';
import styles from './business-info.module.css';

export function BusinessInfo(): ReactElement {
  const { t } = useTranslation();
  const { profile, weeklyHours } = useBooking().business;
  // A date without a time parses as midnight UTC.
  const currentWeekday = new Date(profile.today).getUTCDay();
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
            {t('services.weekdays', { returnObjects: true }).map((weekdayName, weekday) => {
              const day = weeklyHours.days.find((candidate) => candidate.weekday === weekday);
              return (
                <div key={weekday} aria-current={weekday === currentWeekday ? 'date' : undefined}>
                  <dt>{weekdayName}</dt>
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
