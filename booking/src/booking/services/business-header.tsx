import { getMonogram } from '@kavua/common/format-contact';
import { formatTime } from '@kavua/common/format-time';
import type { ReactElement } from 'react';
import { Clock, MapPin } from 'react-feather';
import { useTranslation } from 'react-i18next';

import { LanguageSwitch } from '@/layout/language-switch';
import { PageTitle } from '@/layout/page-title';

import { useBooking } from '../use-booking';
import styles from './business-header.module.css';

export function BusinessHeader(): ReactElement {
  const { t } = useTranslation();
  const { profile, openUntilMinute } = useBooking().business;
  return (
    <header className={styles.header}>
      <div className={styles.logo} data-tone="success" aria-hidden>
        {profile.logoPath ? <img src={profile.logoPath} alt="" /> : getMonogram(profile.name)}
      </div>
      <div className={styles.text}>
        <PageTitle>{profile.name}</PageTitle>
        {profile.address && (
          <p>
            <MapPin size={16} aria-hidden />
            <bdi>{profile.address}</bdi>
          </p>
        )}
        <p>
          <Clock size={16} aria-hidden />
          {openUntilMinute === undefined
            ? t('services.closedNow')
            : t('services.openUntil', { time: formatTime(openUntilMinute) })}
        </p>
      </div>
      <div className={styles.language}>
        <LanguageSwitch />
      </div>
    </header>
  );
}
