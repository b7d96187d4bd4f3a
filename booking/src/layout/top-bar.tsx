import type { ReactElement } from 'react';
import { ArrowLeft } from 'react-feather';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'wouter';

import { ArrowButton } from '@/components/button';
import { useOptionalProfile } from '@/hooks/use-profile';

import { LanguageSwitch } from './language-switch';
import styles from './top-bar.module.css';

interface TopBarProps {
  backPath?: string;
  /** From 0 to 1. */
  progress?: number;
}

export function TopBar({ backPath, progress }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const profile = useOptionalProfile();
  const [, navigate] = useLocation();
  return (
    <header className={styles.bar}>
      <div className={styles.back}>
        {backPath && (
          <ArrowButton
            icon={ArrowLeft}
            label={t('common.back')}
            onClick={() => navigate(backPath, { replace: true })}
          />
        )}
      </div>
      <span className={styles.name} dir="auto">
        {profile?.name}
      </span>
      <div className={styles.language}>
        <LanguageSwitch />
      </div>
      {progress && (
        <progress className={styles.progress} value={progress} aria-label={t('common.progress')} />
      )}
    </header>
  );
}
