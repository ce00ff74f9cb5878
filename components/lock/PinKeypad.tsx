import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TouchTarget, type PressHandler } from '@/components/ui/TouchTarget';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useAdapters } from '@/hooks/useAdapters';
import { useColors } from '@/hooks/useColors';

const DIGIT_ROWS = ['123', '456', '789'];
const MAX_KEY_HEIGHT = 68;

export type IconKeyProps = { icon: IconName; label: string; onPress: PressHandler };

type PinKeypadProps = {
  isDisabled: boolean;
  /** The key to the left of 0. It stays enabled. */
  extraKey?: IconKeyProps;
  onDigit: (digit: string) => void;
  onDelete: () => void;
};

/** A numeric keypad whose keys shrink to the height that the screen leaves. */
export function PinKeypad({ isDisabled, extraKey, onDigit, onDelete }: PinKeypadProps): ReactElement {
  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map((digit) => (
            <DigitKey key={digit} digit={digit} isDisabled={isDisabled} onDigit={onDigit} />
          ))}
        </View>
      ))}
      <View style={styles.row}>
        {extraKey ? <IconKey {...extraKey} /> : <View style={styles.key} />}
        <DigitKey digit="0" isDisabled={isDisabled} onDigit={onDigit} />
        <IconKey icon="backspace-outline" label="Delete last digit" onPress={onDelete} />
      </View>
    </View>
  );
}

type DigitKeyProps = Pick<PinKeypadProps, 'isDisabled' | 'onDigit'> & { digit: string };

function DigitKey({ digit, isDisabled, onDigit }: DigitKeyProps): ReactElement {
  const colors = useColors();
  const { haptics } = useAdapters();
  return (
    <TouchTarget
      label={digit}
      disabled={isDisabled}
      onPress={() => {
        haptics.playHaptic('selection');
        onDigit(digit);
      }}
      style={[styles.key, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <AppText variant="inputAmount" maxFontSizeMultiplier={1.3} style={styles.digit}>
        {digit}
      </AppText>
    </TouchTarget>
  );
}

function IconKey({ icon, label, onPress }: IconKeyProps): ReactElement {
  return (
    <TouchTarget label={label} onPress={onPress} style={styles.key}>
      <Icon name={icon} size={28} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  // The large factor gives the keypad the free height before the space around it gets any.
  keypad: { flexGrow: 100, maxHeight: 4 * MAX_KEY_HEIGHT + 3 * SPACING.md, gap: SPACING.md },
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.md },
  key: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
  },
  digit: { fontSize: 26, lineHeight: 32 },
});
