import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cardShadow, createStyles, maxWidths, radii, spacing } from '@/theme';

/** Centers a form on a tablet as a card that shrinks above the keyboard. */
export function CardFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      <View
        style={[
          styles.card,
          { marginTop: insets.top + spacing.gap, marginBottom: insets.bottom + spacing.gap },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.border,
  },
  card: {
    flex: 1,
    width: maxWidths.card,
    maxHeight: 860,
    overflow: 'hidden',
    paddingTop: spacing.small,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: cardShadow,
  },
}));
