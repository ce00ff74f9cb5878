import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useColors } from '@/hooks/useColors';

type ModalLayerProps = {
  title: string;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The backdrop of a sheet or dialog. A tap on it, Android's Back and the VoiceOver escape all close it. */
export function ModalLayer({ title, onClose, style, children }: ModalLayerProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useAndroidBack(onClose);
  return (
    <View
      role="dialog"
      // `View` does not translate `aria-modal`. This also keeps the view, and its escape handler, from being flattened.
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={() => onClose()}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        entering={FadeIn.duration(DURATION_MS.entrance)}
        exiting={FadeOut.duration(DURATION_MS.entrance)}
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <View style={[styles.content, { paddingTop: insets.top + SPACING.lg }, style]}>
          <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  content: { flex: 1 },
});
