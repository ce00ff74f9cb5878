import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AccountKindGrid } from '@/components/ui/AccountKindGrid';
import { ActionButton } from '@/components/ui/ActionButton';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { FieldLabel } from '@/components/ui/TextField';
import { ACCOUNT_KINDS } from '@/constants/accountKinds';
import { chooseKind, type ImportPlan, type SeriesChoice } from '@/lib/csv/merge/importPlan';
import { findTotal } from '@/lib/csv/merge/ledgerOverlap';
import { isLiability, sortAccounts } from '@/lib/domain/account';
import type { AccountKind, Ledger } from '@/lib/domain/schema';

const SIGN_LABEL = 'In this file, what you owe is';
const SIGN_SEGMENTS = [
  { value: true, text: 'Negative' },
  { value: false, text: 'Positive' },
];

type Target = Pick<SeriesChoice, 'accountId' | 'kind'>;

type SeriesSheetProps = {
  ledger: Ledger;
  plan: ImportPlan;
  initialChoice: SeriesChoice;
  onClose: (choice?: SeriesChoice) => void;
};

/** Edits where a series goes, its kind and its sign. Closing it in any way keeps the edits. */
export function SeriesSheet({ ledger, plan, initialChoice, onClose }: SeriesSheetProps): ReactElement {
  const [choice, setChoice] = useState(initialChoice);
  const [isPickingTarget, setIsPickingTarget] = useState(false);
  const { series, accountId, kind, isNegated } = choice;
  const targets = listTargets(ledger, plan, choice);
  const selectedTarget = targets.find(({ value }) => value.accountId === accountId && value.kind === kind);

  function setTarget(target: Target): void {
    setChoice({ ...choice, accountId: target.accountId, ...chooseKind(plan.file, series, target.kind) });
  }

  function closeTargetMenu(target?: Target): void {
    if (target) setTarget(target);
    setIsPickingTarget(false);
  }

  if (isPickingTarget) {
    return (
      <MenuSheet
        title="Import into"
        items={targets}
        selectedValue={selectedTarget?.value}
        onClose={closeTargetMenu}
      />
    );
  }
  return (
    <ModalSheet title={series.name} onClose={() => onClose(choice)}>
      <RowGroup>
        <GroupedRow
          icon={selectedTarget?.icon}
          title="Import into"
          subtitle={selectedTarget?.title}
          onPress={() => setIsPickingTarget(true)}
        />
      </RowGroup>
      {accountId === null && kind !== 'total' && (
        <AccountKindGrid
          selectedKind={kind}
          onSelect={(newKind) => setTarget({ accountId, kind: newKind })}
        />
      )}
      {isLiability(kind) && (
        <View>
          <FieldLabel text={SIGN_LABEL} />
          <SegmentedControl
            label={SIGN_LABEL}
            segments={SIGN_SEGMENTS}
            value={isNegated}
            onChange={(value) => setChoice({ ...choice, isNegated: value })}
          />
        </View>
      )}
      <ActionButton label="Done" onPress={() => onClose(choice)} />
    </ModalSheet>
  );
}

/** Returns a new account, each existing account that no other series takes, and the single total. */
function listTargets(
  { accounts }: Ledger,
  { choices }: ImportPlan,
  choice: SeriesChoice,
): MenuItem<Target>[] {
  const otherChoices = choices.filter((other) => other.isIncluded && other.series !== choice.series);
  const takenIds = otherChoices.map(({ accountId }) => accountId);
  const totalId = findTotal(accounts)?.id ?? null;
  const newKind: AccountKind = choice.kind === 'total' ? 'checking' : choice.kind;
  return [
    { value: { accountId: null, kind: newKind }, icon: 'add', title: 'A new account' },
    ...sortAccounts(accounts)
      .filter(({ id, kind }) => kind !== 'total' && !takenIds.includes(id))
      .map(({ id, kind, name }) => ({
        value: { accountId: id, kind },
        icon: ACCOUNT_KINDS[kind].icon,
        title: name,
        subtitle: ACCOUNT_KINDS[kind].label,
      })),
    {
      value: { accountId: totalId, kind: 'total' },
      icon: ACCOUNT_KINDS.total.icon,
      title: ACCOUNT_KINDS.total.label,
      subtitle: ACCOUNT_KINDS.total.description,
    },
  ];
}
