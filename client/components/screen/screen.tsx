import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode, type RefCallback } from 'react';
import { View, type ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTablet } from '@/theme';

import { fieldClearance, InputScrollView } from '../form/input-scroll-view';
import { OfflineBanner } from '../state/offline-banner';
import { CardFrame } from './card-frame';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useStyles } from './screen-styles';

interface ScreenProps extends Omit<ScreenHeaderProps, 'kind'> {
  /** `tab` is a large title. `back` and `close` center the title beside that button. */
  header?: ScreenHeaderProps['kind'] | 'none';
  /** Pinned under the header, such as a search field. */
  toolbar?: ReactNode;
  /** Pinned at the bottom and above the keyboard, for the primary action. */
  footer?: ReactNode;
  /** Pass false if `children` is a list that scrolls itself. It then gets no padding. */
  isScrollable?: boolean;
  /** Uses a tablet's whole width instead of a centered column. */
  isFullWidth?: boolean;
  /** On a tablet, shows the screen as a centered card. The default for a scrollable `close` screen. */
  isCard?: boolean;
  hasOfflineBanner?: boolean;
  /** Pass false for a non-scrollable screen that has no input and is costly to resize. */
  avoidsKeyboard?: boolean;
  scrollViewRef?: RefCallback<ScrollView>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header = 'back',
  toolbar,
  footer,
  isScrollable = true,
  isFullWidth,
  isCard = header === 'close' && isScrollable && !isFullWidth,
  hasOfflineBanner = true,
  avoidsKeyboard = true,
  scrollViewRef,
  style,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const isInCardFrame = useIsTablet() && isCard;
  const windowInsets = useSafeAreaInsets();
  // The card frame keeps itself clear of the system bars and the keyboard.
  const insets = isInCardFrame ? { top: 0, bottom: 0, left: 0, right: 0 } : windowInsets;
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);

  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  // The keyboard covers this much before it reaches the footer or the content.
  const keyboardOffset = tabBarHeight ?? insets.bottom;
  const footerHeight = footer ? measuredFooterHeight : 0;
  const columnStyle = !isFullWidth && styles.column;
  const contentStyle = [columnStyle, !footer && { marginBottom: bottomInset }];

  function renderContent(): ReactNode {
    if (!isScrollable) {
      return (
        <KeyboardAvoidingView
          enabled={avoidsKeyboard && !isInCardFrame}
          behavior="padding"
          keyboardVerticalOffset={footerHeight}
          style={[styles.fixedContent, contentStyle]}
        >
          {children}
        </KeyboardAvoidingView>
      );
    }
    const content = <View style={[styles.content, contentStyle]}>{children}</View>;
    return isInCardFrame ? (
      <InputScrollView ref={scrollViewRef} contentContainerStyle={styles.scrollContent}>
        {content}
      </InputScrollView>
    ) : (
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + fieldClearance}
        extraKeyboardSpace={-keyboardOffset}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        {content}
      </KeyboardAwareScrollView>
    );
  }

  const screen = (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) },
        style,
      ]}
    >
      <View style={[styles.top, columnStyle]}>
        {header !== 'none' && <ScreenHeader kind={header} {...headerProps} />}
        {hasOfflineBanner && <OfflineBanner style={styles.toolbar} />}
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      </View>

      {renderContent()}

      {footer ? (
        <KeyboardStickyView
          enabled={!isInCardFrame}
          offset={{ opened: keyboardOffset }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <View
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footerContent, columnStyle]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );

  return isInCardFrame ? <CardFrame>{screen}</CardFrame> : screen;
}
