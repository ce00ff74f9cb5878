import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { listAccountChoices, type ImportPlan } from '@/lib/csv/merge/importPlan';
import type { TotalMismatch } from '@/lib/csv/merge/keepTotal';
import { findTotalConflict, type TotalConflict } from '@/lib/csv/merge/ledgerOverlap';
import type { Ledger } from '@/lib/domain/schema';
import { formatCount } from '@/lib/format/formatCount';
import { formatList } from '@/lib/format/formatList';
import { formatMonth } from '@/lib/format/formatMonth';
import { joinPhrases, type Phrase } from '@/lib/format/phrase';

const TITLE = 'You recorded a single total';

type TotalQuestionProps = {
  ledger: Ledger;
  plan: ImportPlan;
  mismatch: TotalMismatch | null;
  onChange: (keepsTotal: boolean) => void;
};

export function TotalQuestion({ ledger, plan, mismatch, onChange }: TotalQuestionProps): ReactElement | null {
  const conflict = findTotalConflict(ledger, plan.choices);
  if (!conflict && !mismatch) return null;

  const hasAccounts = listAccountChoices(plan.choices).length > 0;
  const keepEffect =
    conflict && !mismatch
      ? `Adds up the file’s accounts for each missing month until ${formatMonth(conflict.lastMonth)}.`
      : 'Adds no months to your total.';
  return (
    <>
      <SectionHeading title={TITLE} />
      {mismatch && <InlineMessage tone="warning" phrase={describeMismatch(mismatch)} />}
      <View role="radiogroup" aria-label={TITLE}>
        <RowGroup>
          <ChoiceRow
            title="Keep my total"
            subtitle={keepEffect}
            isChecked={plan.keepsTotal}
            onPress={() => onChange(true)}
          />
          <ChoiceRow
            title={hasAccounts ? 'Use the file’s accounts' : 'Use the file’s total'}
            subtitle={conflict ? describeReplacement(conflict) : 'Counts the file as your whole net worth.'}
            isChecked={!plan.keepsTotal}
            onPress={() => onChange(false)}
          />
        </RowGroup>
      </View>
    </>
  );
}

function describeMismatch({ stored, imported }: TotalMismatch): Phrase {
  return [
    'Your total is ',
    { amount: stored.netWorth },
    ` in ${formatMonth(stored.month)}, but the file adds up to `,
    { amount: imported.netWorth },
    imported.month === stored.month ? '' : ` in ${formatMonth(imported.month)}`,
    '. They may not cover the same accounts.',
  ];
}

function describeReplacement({ replacedMonths, removedMonths }: TotalConflict): Phrase {
  const effects = [
    replacedMonths.length > 0 && `Replaces your total in ${formatCount(replacedMonths.length, 'month')}.`,
    removedMonths.length > 0 &&
      `Removes ${formatList(removedMonths.map(formatMonth))}, which the file does not have.`,
  ];
  return joinPhrases(effects, ' ');
}
