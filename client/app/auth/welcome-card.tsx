import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { brandGradient } from '@kavua/common/design-tokens';
import { Badge, BrandMark, Row, Text, Touchable } from '@/components';
import { useLanguage } from '@/hooks';
import { spacing } from '@/theme';

import { useStyles } from './welcome-card-styles';

// In a shorter window the tagline would push the password field out of view.
const minHeightForTagline = 660;

export function WelcomeCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { language, setLanguage } = useLanguage();
  const hasRoomForTagline = useWindowDimensions().height >= minHeightForTagline;
  const otherLanguage = language === 'en' ? 'he' : 'en';

  return (
    <LinearGradient colors={[brandGradient.start, brandGradient.end]} style={styles.card}>
      <Row>
        <BrandMark size={48} />
        <Text role="heading" preset="title" style={[styles.text, styles.name]}>
          {t('common.appName')}
        </Text>
        <Touchable
          hitSlop={spacing.gap}
          style={styles.language}
          onPress={() => setLanguage(otherLanguage)}
        >
          <Badge tone="success" icon="globe" label={t(`common.languages.${otherLanguage}`)} />
        </Touchable>
      </Row>
      {hasRoomForTagline && (
        <>
          <Text preset="title" style={[styles.text, styles.tagline]}>
            {t('auth.tagline')}
          </Text>
          <Text style={styles.text}>{t('auth.description')}</Text>
        </>
      )}
    </LinearGradient>
  );
}
