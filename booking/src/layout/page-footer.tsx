import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatementButton } from '@/statements/statement-button';

import styles from './page-footer.module.css';

export function PageFooter(): ReactElement {
  const { t } = useTranslation();
  return (
    <footer className={styles.footer}>
      <StatementButton statement="privacy" className={styles.link}>
        {t('common.privacy')}
      </StatementButton>
      <StatementButton statement="accessibility" className={styles.link}>
        {t('common.accessibility')}
      </StatementButton>
      <span className="caption">{t('common.poweredBy')}</span>
    </footer>
  );
}
