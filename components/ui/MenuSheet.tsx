import type { ReactElement } from 'react';

import type { Phrase } from '@/lib/format/phrase';

import { ChoiceRow } from './ChoiceRow';
import { GroupedRow } from './GroupedRow';
import type { IconName } from './Icon';
import { ModalSheet } from './ModalSheet';
import { RowGroup } from './RowGroup';

export type MenuItem<Value> = {
  value: Value;
  title: string;
  subtitle?: Phrase;
  icon?: IconName;
  isDestructive?: boolean;
};

export type Menu<Value> = {
  title: string;
  items: MenuItem<Value>[];
  /** Turns the list of actions into a picker with this value checked. */
  selectedValue?: Value;
};

type MenuSheetProps<Value> = Menu<Value> & { onClose: (value?: Value) => void };

export function MenuSheet<Value>({
  title,
  items,
  selectedValue,
  onClose,
}: MenuSheetProps<Value>): ReactElement {
  return (
    <ModalSheet title={title} onClose={onClose}>
      <RowGroup>
        {items.map(({ value, isDestructive, ...rowProps }, index) =>
          selectedValue === undefined ? (
            <GroupedRow
              key={index}
              {...rowProps}
              titleColor={isDestructive ? 'danger' : undefined}
              trailing={null}
              onPress={() => onClose(value)}
            />
          ) : (
            <ChoiceRow
              key={index}
              {...rowProps}
              isChecked={value === selectedValue}
              onPress={() => onClose(value)}
            />
          ),
        )}
      </RowGroup>
    </ModalSheet>
  );
}
