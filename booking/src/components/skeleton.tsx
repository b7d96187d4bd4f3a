import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './skeleton.module.css';

const blockCounts = { cards: 3, chips: 12 };

export function Skeleton({ shape = 'cards' }: { shape?: keyof typeof blockCounts }): ReactElement {
  const { t } = useTranslation();
  return (
    <div className={styles[shape]} role="status" aria-label={t('common.loading')} aria-busy>
      {Array.from({ length: blockCounts[shape] }, (_, index) => (
        <span key={index} className={styles.block} />
      ))}
    </div>
  );
}
