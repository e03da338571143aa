import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinClassNames } from '@/components/ui/class-names';

const SCREEN_PADDING = 20;
const CARD_GAP = 12;
/** Keeps the counter and the error below the caret visible too. */
const CARET_CLEARANCE = 64;

export interface ScreenBodyProps {
  /** False when the content scrolls by itself, such as a FlatList or a chat. */
  isScrollable?: boolean;
  /** False removes the padding and the gap between children. */
  isPadded?: boolean;
  /** False when content that does not scroll handles the keyboard by itself. */
  avoidsKeyboard?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Draws the footer on a surface with a top border. */
  isFooterRaised?: boolean;
  /** A change scrolls back to the top by remounting the content. */
  contentKey?: string | number;
  children?: ReactNode;
}

export function ScreenBody({
  isScrollable = true,
  isPadded = true,
  avoidsKeyboard = true,
  footer,
  isFooterRaised = false,
  contentKey,
  children,
}: ScreenBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const footerView = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      className={joinClassNames(
        'gap-2 px-5 pt-3',
        isFooterRaised ? 'border-t border-border bg-surface' : isScrollable && 'bg-background'
      )}
      style={{ paddingBottom: insets.bottom + CARD_GAP }}>
      {footer}
    </View>
  ) : null;

  if (!isScrollable) {
    return (
      // The offset cancels the footer's safe-area padding, which the keyboard covers.
      <KeyboardAvoidingView
        behavior="padding"
        enabled={avoidsKeyboard}
        keyboardVerticalOffset={footer ? -insets.bottom : 0}
        style={styles.fill}>
        <View style={[styles.fill, isPadded && styles.padded]}>{children}</View>
        {footerView}
      </KeyboardAvoidingView>
    );
  }

  const paddingBottom = footer ? CARD_GAP : insets.bottom + SCREEN_PADDING;
  return (
    <>
      <KeyboardAwareScrollView
        key={contentKey}
        bottomOffset={(footer ? footerHeight : 0) + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={[styles.content, isPadded && [styles.padded, { paddingBottom }]]}>
        {children}
      </KeyboardAwareScrollView>
      {footerView && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>{footerView}</KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  padded: { paddingHorizontal: SCREEN_PADDING, paddingTop: 4, gap: CARD_GAP },
});
