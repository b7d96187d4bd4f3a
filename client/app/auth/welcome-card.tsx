import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { brandGradient } from '@kavua/common/design-tokens';
import { Badge, BrandMark, Row, Text, Touchable } from '@/components';
import { useLanguage } from '@/hooks';
import { spacing } from '@/theme';

import { useStyles } from './welcome-card-styles';

export function WelcomeCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { language, setLanguage } = useLanguage();
  const otherLanguage = language === 'en' ? 'he' : 'en';

  return (
    <LinearGradient colors={[brandGradient.start, brandGradient.end]} style={styles.card}>
      <Row>
        <BrandMark size={48} />
        <Text role="heading" preset="title" style={[styles.text, styles.name]}>
          {t('common.appName')}
        </Text>
        <Touchable hitSlop={spacing.gap} onPress={() => setLanguage(otherLanguage)}>
          <Badge tone="success" icon="globe" label={t(`common.languages.${otherLanguage}`)} />
        </Touchable>
      </Row>
      <Text preset="title" style={[styles.text, styles.tagline]}>
        {t('auth.tagline')}
      </Text>
      <Text style={styles.text}>{t('auth.description')}</Text>
    </LinearGradient>
  );
}
