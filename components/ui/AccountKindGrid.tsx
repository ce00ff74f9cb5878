import type { ReactElement, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ACCOUNT_KINDS, SELECTABLE_ACCOUNT_KINDS } from '@/constants/accountKinds';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAdapters } from '@/hooks/useAdapters';
import { useColors } from '@/hooks/useColors';
import type { AccountKind } from '@/lib/domain/schema';

import { AppText } from './AppText';
import { ChoiceLabel } from './ChoiceLabel';
import { Icon } from './Icon';
import { TouchTarget } from './TouchTarget';
import type { FieldHandle } from './useFieldHandle';

const MIN_CELL_WIDTH = 78;

type AccountKindGridProps = {
  selectedKind: AccountKind;
  onSelect: (kind: AccountKind) => void;
  ref?: Ref<FieldHandle>;
};

export function AccountKindGrid({ selectedKind, onSelect, ref }: AccountKindGridProps): ReactElement {
  const colors = useColors();
  const { haptics } = useAdapters();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.field}>
      <ChoiceLabel ref={ref} text="Kind" />
      <View role="radiogroup" aria-label="Kind" style={styles.grid}>
        {SELECTABLE_ACCOUNT_KINDS.map((kind) => {
          const { label, icon, description } = ACCOUNT_KINDS[kind];
          const isSelected = kind === selectedKind;
          return (
            <TouchTarget
              key={kind}
              role="radio"
              aria-checked={isSelected}
              label={label}
              accessibilityHint={description}
              onPress={() => {
                haptics.playHaptic('selection');
                onSelect(kind);
              }}
              style={[
                styles.cell,
                { minWidth: MIN_CELL_WIDTH * fontScale, backgroundColor: colors.surfaceRaised },
                isSelected && { borderColor: colors.accent },
              ]}
            >
              <Icon name={icon} color={isSelected ? 'accent' : 'textSecondary'} />
              <AppText variant="label" color={isSelected ? 'text' : 'textSecondary'}>
                {label}
              </AppText>
            </TouchTarget>
          );
        })}
      </View>
      <AppText aria-hidden variant="secondary" color="textMuted">
        {ACCOUNT_KINDS[selectedKind].description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, marginTop: SPACING.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.input,
  },
});
