import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetKeyboardView } from './SheetKeyboardView';
import { useTransitionValue } from './use-transition-value';

const SLIDE_DISTANCE = 48;

interface SheetBackdropProps {
  isCentered: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Dims the screen, keeps the panel above the keyboard and slides it in. */
export function SheetBackdrop({ isCentered, onClose, children }: SheetBackdropProps): ReactNode {
  const insets = useSafeAreaInsets();
  const progress = useTransitionValue(1, 0);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });
  return (
    <View className="flex-1" onAccessibilityEscape={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, { opacity: progress }]}>
        {/* A responder instead of a Pressable, which would take the dialog's first focus. */}
        <View
          className="flex-1 bg-scrim/60"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
      </Animated.View>
      <SheetKeyboardView behavior="padding" style={styles.container}>
        <Animated.View
          style={[
            styles.container,
            isCentered ? styles.centered : styles.bottom,
            { paddingTop: insets.top + 16, transform: [{ translateY }] },
          ]}>
          {children}
        </Animated.View>
      </SheetKeyboardView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  centered: { alignItems: 'center', justifyContent: 'center', paddingBottom: 16 },
  bottom: { justifyContent: 'flex-end' },
});
