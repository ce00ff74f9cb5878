import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import { useColors } from '@/hooks/useColors';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useInitialFocus } from '@/hooks/useInitialFocus';
import type { Phrase } from '@/lib/format/phrase';

import { ActionButton, type ButtonVariant } from './ActionButton';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { ModalLayer } from './ModalLayer';
import { PhraseText } from './PhraseText';
import { Divider } from './Surface';

export type Question<Value> = {
  icon: IconName;
  title: string;
  message: Phrase;
  answers: { value: Value; label: string; variant?: ButtonVariant }[];
  cancelLabel?: string;
};

type QuestionDialogProps<Value> = Question<Value> & { onClose: (value?: Value) => void };

export function QuestionDialog<Value>({
  icon,
  title,
  message,
  answers,
  cancelLabel = 'Cancel',
  onClose,
}: QuestionDialogProps<Value>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const titleRef = useInitialFocus();
  const hasLargeText = useHasLargeText();
  return (
    <ModalLayer
      title={title}
      onClose={onClose}
      style={[styles.layer, { paddingBottom: insets.bottom + SPACING.lg }]}
    >
      <Animated.View
        entering={FadeInDown.duration(DURATION_MS.entrance)}
        style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {!hasLargeText && (
            <View style={styles.icon}>
              <IconBadge icon={icon} isLarge />
            </View>
          )}
          <AppText ref={titleRef} role="heading" variant="heading" style={styles.text}>
            {title}
          </AppText>
          <PhraseText phrase={message} color="textSecondary" style={styles.text} />
        </ScrollView>
        {hasLargeText && <Divider />}
        <View style={styles.actions}>
          {answers.map(({ value, label, variant = 'secondary' }) => (
            <ActionButton key={label} label={label} variant={variant} onPress={() => onClose(value)} />
          ))}
          <ActionButton
            label={cancelLabel}
            variant={answers.length > 1 ? 'plain' : 'secondary'}
            onPress={onClose}
          />
        </View>
      </Animated.View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xl },
  dialog: { width: '100%', maxWidth: 380, flexShrink: 1, borderWidth: 1, borderRadius: RADIUS.sheet },
  content: { gap: SPACING.sm, padding: 20, paddingBottom: SPACING.xs },
  actions: { gap: SPACING.sm, padding: 20, paddingTop: SPACING.md },
  icon: { alignItems: 'center', paddingVertical: SPACING.xs },
  text: { textAlign: 'center' },
});
