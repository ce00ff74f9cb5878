import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { PhraseText } from '@/components/ui/PhraseText';
import { ScaledAmount } from '@/components/ui/ScaledAmount';
import type { PressHandler } from '@/components/ui/TouchTarget';
import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/hooks/useFormatter';
import type { Cents } from '@/lib/domain/schema';
import { speakPhrase, type Phrase } from '@/lib/format/phrase';

type TotalBarProps = { label: Phrase; amount: Cents; onSave: PressHandler };

/** The running total of a form beside its Save button. */
export function TotalBar({ label, amount, onSave }: TotalBarProps): ReactElement {
  const formatter = useFormatter();
  const total = { amount, isExact: true };
  return (
    <View style={styles.bar}>
      <View accessible aria-label={speakPhrase([label, ': ', total], formatter)} style={styles.total}>
        <PhraseText phrase={label} variant="secondary" color="textMuted" maxFontSizeMultiplier={1.5} />
        <ScaledAmount phrase={total} variant="figure" />
      </View>
      <View style={styles.button}>
        <ActionButton label="Save" onPress={onSave} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  total: { flex: 1 },
  button: { minWidth: '36%' },
});
