import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from '@kavua/common/join-details';
import { Badge, Card, IconCircle, Row, Text } from '@/components';
import { useFormatters } from '@/hooks';
import type { PunchCard } from '@/services/api/generated/api';
import { createStyles, radii, spacing } from '@/theme';

const circleSize = 32;

/** A card with one circle per visit. */
export function PunchCardView({
  card,
  children,
}: PropsWithChildren<{ card: PunchCard }>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { name, status, usedVisits, totalVisits, expiresOn } = card;
  const validity =
    status === 'active' &&
    expiresOn &&
    t('register.cards.validUntil', { date: formatDate(expiresOn, 'monthDayYear') });

  return (
    <Card>
      <Row canWrap justify="space-between" gap={spacing.tiny}>
        <Text preset="label" style={styles.name}>
          {name}
        </Text>
        <Row gap={spacing.small}>
          <Text preset="caption">{joinDetails(`${usedVisits}/${totalVisits}`, validity)}</Text>
          {status !== 'active' && <Badge label={t(`register.cards.statuses.${status}`)} />}
        </Row>
      </Row>
      <Row
        canWrap
        gap={6}
        accessible
        role="img"
        aria-label={t('register.cards.progress', { used: usedVisits, total: totalVisits })}
      >
        {Array.from({ length: totalVisits }, (_, index) =>
          index < usedVisits ? (
            <IconCircle
              key={index}
              name="check"
              tone={status === 'active' ? 'primary' : 'neutral'}
              size={circleSize}
            />
          ) : (
            <View key={index} style={styles.unusedVisit}>
              <Text preset="caption" weight="semibold" color="textOnMuted" allowFontScaling={false}>
                {index + 1}
              </Text>
            </View>
          ),
        )}
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  name: { flexShrink: 1 },
  unusedVisit: {
    width: circleSize,
    height: circleSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
