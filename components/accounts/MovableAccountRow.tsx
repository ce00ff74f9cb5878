import type { ReactElement } from 'react';

import { GroupedRow } from '@/components/ui/GroupedRow';
import { IconButton } from '@/components/ui/IconButton';
import { ACCOUNT_KINDS } from '@/constants/accountKinds';
import type { AccountSummary } from '@/lib/domain/summarizeAccounts';

import { AccountRow } from './AccountRow';

const MOVES = [
  { direction: 'up', offset: -1 },
  { direction: 'down', offset: 1 },
] as const;

type MovableAccountRowProps = {
  summary: AccountSummary;
  index: number;
  rowCount: number;
  /** Replaces the balance with a button for each direction. */
  isReordering: boolean;
  onMove: (targetIndex: number) => Promise<void>;
};

/** An account's row with the alternatives to dragging: screen-reader actions and buttons. */
export function MovableAccountRow({
  summary,
  index,
  rowCount,
  isReordering,
  onMove,
}: MovableAccountRowProps): ReactElement {
  const { name, kind } = summary.account;
  const availableMoves = MOVES.filter(({ offset }) => index + offset >= 0 && index + offset < rowCount);

  if (isReordering) {
    return (
      <GroupedRow
        icon="reorder-two-outline"
        title={name}
        subtitle={ACCOUNT_KINDS[kind].label}
        control={MOVES.map((move) => (
          <IconButton
            key={move.direction}
            icon={`arrow-${move.direction}`}
            label={`Move ${name} ${move.direction}`}
            isDisabled={!availableMoves.includes(move)}
            onPress={() => onMove(index + move.offset)}
          />
        ))}
      />
    );
  }
  return (
    <AccountRow
      summary={summary}
      accessibilityActions={availableMoves.map(({ direction }) => ({
        name: direction,
        label: `Move ${direction}`,
      }))}
      onAccessibilityAction={({ nativeEvent }) => {
        const move = availableMoves.find(({ direction }) => direction === nativeEvent.actionName);
        if (move) void onMove(index + move.offset);
      }}
    />
  );
}
