import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useIsTablet } from '@/theme';

import { InputScrollView } from '../form/input-scroll-view';
import { Text } from '../text';
import { useStyles } from './sheet-frame-styles';
import { useSheetMotion } from './use-sheet-motion';

export interface SheetFrameProps {
  onClose: () => void;
  title?: string;
  /** Pinned under the title, such as a search field. */
  toolbar?: ReactNode;
  /** Pinned at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** Pass false if `children` is a list that scrolls itself. It then gets no padding. */
  isScrollable?: boolean;
  /** Takes all the height instead of fitting its content. A virtualized list needs this. */
  isFullHeight?: boolean;
  /** Leaves the screen undimmed, and stays at the bottom on a tablet. */
  isContentVisible?: boolean;
  children?: ReactNode;
}

export function SheetFrame({
  onClose,
  title,
  toolbar,
  footer,
  isScrollable = true,
  isFullHeight,
  isContentVisible,
  children,
}: SheetFrameProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCentered = useIsTablet() && !isContentVisible;
  const { dragGesture, backdropStyle, panelStyle } = useSheetMotion(onClose);
  const bottomInset = isCentered ? spacing.small : insets.bottom;

  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <View onAccessibilityEscape={onClose} style={styles.fill}>
      {!isContentVisible && (
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        <View
          style={[
            styles.container,
            isCentered && styles.centeredContainer,
            { paddingTop: insets.top + spacing.gap },
          ]}
        >
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={() => onClose()}
            // Without it VoiceOver taps the backdrop's center, which the panel can cover.
            onAccessibilityTap={() => onClose()}
            style={[StyleSheet.absoluteFill, styles.closeTarget]}
          />
          <Animated.View
            style={[
              styles.panel,
              isCentered && styles.centeredPanel,
              isFullHeight && styles.fill,
              isContentVisible && styles.raisedPanel,
              { paddingBottom: bottomInset },
              panelStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                {title ? (
                  <Text role="heading" preset="heading">
                    {title}
                  </Text>
                ) : null}
              </View>
            </GestureDetector>
            {toolbar ? <View style={styles.section}>{toolbar}</View> : null}
            {isScrollable ? (
              <InputScrollView contentContainerStyle={styles.section}>{children}</InputScrollView>
            ) : (
              <View style={isFullHeight ? styles.fill : styles.shrinkable}>{children}</View>
            )}
            {footer ? <View style={[styles.section, styles.footer]}>{footer}</View> : null}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
