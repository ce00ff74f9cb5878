import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceLabel } from '@/components/ui/ChoiceLabel';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { RowGroup } from '@/components/ui/RowGroup';
import type { FieldHandle } from '@/components/ui/useFieldHandle';
import { SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useStore';
import { selectAccounts } from '@/lib/store/selectors';

const LABEL = 'Did you already have it?';

type OriginFieldProps = {
  isPreexisting: boolean | null;
  error?: string;
  onChange: (isPreexisting: boolean) => void;
  ref: Ref<FieldHandle>;
};

export function OriginField({ isPreexisting, error, onChange, ref }: OriginFieldProps): ReactElement {
  const hasTotal = useAppSelector(selectAccounts).some(({ kind }) => kind === 'total');
  return (
    <View style={styles.field}>
      <ChoiceLabel ref={ref} text={LABEL} />
      {error !== undefined && <InlineMessage phrase={error} />}
      <View role="radiogroup" aria-label={LABEL}>
        <RowGroup>
          <ChoiceRow
            title={hasTotal ? 'I already had it, outside my total' : 'I already had it'}
            subtitle="Its first balance does not count as saving"
            isChecked={isPreexisting === true}
            onPress={() => onChange(true)}
          />
          <ChoiceRow
            title={hasTotal ? 'It is new, or was in my total' : 'It is new'}
            subtitle="Opened with tracked money, or a new loan"
            isChecked={isPreexisting === false}
            onPress={() => onChange(false)}
          />
        </RowGroup>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, marginTop: SPACING.sm },
});
