import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLanguage, saveLanguage } from '@/i18n';

import styles from './language-switch.module.css';

export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  const otherLanguage = getLanguage() === 'en' ? 'he' : 'en';
  return (
    <button
      type="button"
      className={styles.button}
      lang={otherLanguage}
      onClick={() => saveLanguage(otherLanguage)}
    >
      <span data-tone="success">{t('common.languageName', { lng: otherLanguage })}</span>
    </button>
  );
}
