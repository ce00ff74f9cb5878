import type { ReactElement } from 'react';

import { useAdapters } from '@/hooks/useAdapters';

import { GroupedRow, type GroupedRowProps } from './GroupedRow';
import { Icon } from './Icon';
import type { PressHandler } from './TouchTarget';

const INDICATOR_ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

type ChoiceRowProps = Omit<GroupedRowProps, 'role' | 'trailing'> & {
  role?: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: PressHandler;
};

/** A radio button or checkbox in a `RowGroup`. */
export function ChoiceRow({ role = 'radio', isChecked, onPress, ...rowProps }: ChoiceRowProps): ReactElement {
  const { haptics } = useAdapters();
  const icons = INDICATOR_ICONS[role];
  return (
    <GroupedRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      onPress={() => {
        haptics.playHaptic('selection');
        return onPress();
      }}
      trailing={
        <Icon
          name={isChecked ? icons.checked : icons.unchecked}
          size={24}
          color={isChecked ? 'accent' : 'textMuted'}
        />
      }
    />
  );
}
