import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createStyles, maxWidths, radii, spacing } from '@/theme';

import { Button } from '../button';
import { IconCircle } from '../icon';
import { Text } from '../text';
import type { ToastRequest } from './overlay-context';

const shortDurationMs = 3000;
const longDurationMs = 6000;

// Keeps the toast above a tab bar or a footer.
const footerClearance = 88;

function ToastCard({ kind, message, onUndo, onHide }: ToastRequest): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isError = kind === 'error';

  function undoAction(): void {
    onHide();
    onUndo?.();
  }

  return (
    <View style={styles.card}>
      <IconCircle
        name={isError ? 'alert-circle' : 'check'}
        tone={isError ? 'danger' : 'primary'}
        size={32}
      />
      <Text weight="medium" style={styles.message}>
        {message}
      </Text>
      {onUndo && <Button variant="link" isSmall label={t('common.undo')} onPress={undoAction} />}
    </View>
  );
}

// The library renders the `success` type, without props, until the first toast is shown.
const toastConfig: ToastConfig = {
  success: () => null,
  card: ({ props }) => <ToastCard {...props} />,
};

export function ToastView({ toast }: { toast: ToastRequest }): ReactNode {
  const insets = useSafeAreaInsets();
  // The library's own keyboard avoidance covers iOS only.
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  useEffect(() => {
    const visibilityTime =
      toast.onUndo || toast.kind === 'error' ? longDurationMs : shortDurationMs;
    Toast.show({ type: 'card', props: toast, visibilityTime, onHide: toast.onHide });
  }, [toast]);

  return (
    <Toast
      config={toastConfig}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + footerClearance}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    width: '92%',
    maxWidth: maxWidths.dialog,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px -8px ${colors.backdrop}`,
  },
  message: { flex: 1 },
}));
