import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAndroidBack } from '@/hooks/use-android-back';
import { createStyles, maxWidths, radii, spacing } from '@/theme';

import { Button } from '../button';
import { Row } from '../layout';
import { Text } from '../text';
import type { DialogRequest } from './overlay-context';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onResult,
}: DialogRequest): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  useAndroidBack(() => onResult(false));

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View
        testID="confirm-dialog"
        role="alertdialog"
        aria-modal
        onAccessibilityEscape={() => onResult(false)}
        style={styles.dialog}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
          <Text role="heading" preset="heading">
            {title}
          </Text>
          {message ? <Text color="textOnMuted">{message}</Text> : null}
        </ScrollView>
        <Row style={styles.buttons}>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onResult(false)}
            style={styles.button}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onResult(true)}
            style={styles.button}
          />
        </Row>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.screen,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: maxWidths.dialog,
    maxHeight: '85%',
    gap: spacing.screen,
    padding: spacing.screen,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  texts: { gap: spacing.small },
  buttons: { flexWrap: 'wrap-reverse' },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
