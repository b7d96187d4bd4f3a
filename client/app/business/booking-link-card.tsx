import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { colors } from '@kavua/common/design-tokens';
import { Button, Card, Column, Row, Text } from '@/components';
import { useBusiness, useDevice, useSubmit } from '@/hooks';
import { spacing } from '@/theme';

import { useStyles } from './booking-link-card-styles';

export function BookingLinkCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { system } = useDevice();
  const { bookingUrl, profile } = useBusiness();
  const { submit: copyLink } = useSubmit(() => system.copyText(bookingUrl), {
    successMessage: t('business.link.copied'),
  });
  const { submit: openLink } = useSubmit(() => system.openUrl(bookingUrl));

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t('business.link.qrCode')} style={styles.qrCode}>
        <QRCode
          value={bookingUrl}
          size={184}
          color={colors.light.text}
          backgroundColor={colors.light.surface}
        />
      </View>
      <Column gap={spacing.tiny}>
        <Text preset="heading" isCentered>
          {profile.name}
        </Text>
        <Text selectable weight="medium" color="primary" isCentered style={styles.url}>
          {bookingUrl.replace(/^https?:\/\//, '')}
        </Text>
      </Column>
      <Row gap={spacing.small}>
        <Button
          isFlexible
          variant="tinted"
          icon="copy"
          label={t('common.copy')}
          onPress={copyLink}
        />
        <Button
          isFlexible
          variant="tinted"
          icon="external-link"
          label={t('business.link.open')}
          onPress={openLink}
        />
      </Row>
    </Card>
  );
}
