import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Footnote } from '@/components/ui/Footnote';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Logo } from '@/components/ui/Logo';
import { screenStyles } from '@/components/ui/ScreenFrame';
import { SPACING } from '@/constants/layout';
import { useInitialFocus } from '@/hooks/useInitialFocus';
import { formatCount } from '@/lib/format/formatCount';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '@/lib/lock/pinSecrets';

import { PinDots } from './PinDots';
import { PinKeypad, type IconKeyProps } from './PinKeypad';

const MIN_WINDOW_HEIGHT_FOR_LOGO = 640;

export type PinFormProps = {
  title: string;
  hint?: string;
  /** Replaces `hint` until the user types again. */
  error?: string;
  /** The form is disabled while this is above zero. */
  remainingSeconds?: number;
  submitLabel: string;
  extraKey?: IconKeyProps;
  footer?: ReactNode;
  onSubmit: (pin: string) => unknown;
};

export function PinForm({
  title,
  hint,
  error,
  remainingSeconds = 0,
  submitLabel,
  extraKey,
  footer,
  onSubmit,
}: PinFormProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const titleRef = useInitialFocus();
  const [pin, setPin] = useState('');
  const [isBusy, setIsBusy] = useState(false);
  const isDelayed = remainingSeconds > 0;

  async function submitPin(): Promise<void> {
    setIsBusy(true);
    await onSubmit(pin);
    setIsBusy(false);
    setPin('');
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[
        screenStyles.column,
        styles.content,
        { paddingBottom: insets.bottom + SPACING.md },
      ]}
    >
      <View style={styles.prompt}>
        {height >= MIN_WINDOW_HEIGHT_FOR_LOGO && <Logo size={60} />}
        <AppText
          ref={titleRef}
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </AppText>
        <PinDots digitCount={pin.length} />
      </View>
      <View style={styles.message}>
        {error && pin === '' ? <InlineMessage phrase={error} /> : hint && <Footnote phrase={hint} />}
      </View>
      <PinKeypad
        isDisabled={isDelayed}
        extraKey={extraKey}
        onDigit={(digit) => setPin((digits) => (digits + digit).slice(0, MAX_PIN_LENGTH))}
        onDelete={() => setPin((digits) => digits.slice(0, -1))}
      />
      <View style={styles.actions}>
        <ActionButton
          label={isDelayed ? `Wait ${formatCount(remainingSeconds, 'second')}` : submitLabel}
          variant={isDelayed ? 'secondary' : 'primary'}
          isDisabled={!isDelayed && pin.length < MIN_PIN_LENGTH}
          isBusy={isBusy || isDelayed}
          onPress={submitPin}
        />
        {footer}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, maxWidth: 430, paddingHorizontal: SPACING.xxl, paddingTop: SPACING.md },
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.md },
  title: { fontSize: 22, lineHeight: 28, textAlign: 'center' },
  message: { minHeight: 56, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.sm },
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.xs, paddingTop: SPACING.lg },
});
