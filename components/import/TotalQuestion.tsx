import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { ImportPlan } from '@/lib/csv/merge/importPlan';
import { findTotalConflict } from '@/lib/csv/merge/ledgerOverlap';
import type { Ledger } from '@/lib/domain/schema';
import { formatCount } from '@/lib/format/formatCount';
import { formatList } from '@/lib/format/formatList';
import { formatMonth } from '@/lib/format/formatMonth';
import { joinPhrases } from '@/lib/format/phrase';

const TITLE = 'You recorded a single total';

type TotalQuestionProps = { ledger: Ledger; plan: ImportPlan; onChange: (keepsTotal: boolean) => void };

export function TotalQuestion({ ledger, plan, onChange }: TotalQuestionProps): ReactElement | null {
  const conflict = findTotalConflict(ledger, plan.choices);
  if (!conflict) return null;

  const { replacedMonths, removedMonths, lastMonth } = conflict;
  const consequences = [
    replacedMonths.length > 0 && `Replaces your total in ${formatCount(replacedMonths.length, 'month')}.`,
    removedMonths.length > 0 &&
      `Removes ${formatList(removedMonths.map(formatMonth))}, which the file doesn’t have.`,
  ];
  return (
    <>
      <SectionHeading title={TITLE} />
      <View role="radiogroup" aria-label={TITLE}>
        <RowGroup>
          <ChoiceRow
            title="Keep my total"
            subtitle={`Adds up the file’s accounts for each missing month until ${formatMonth(lastMonth)}.`}
            isChecked={plan.keepsTotal}
            onPress={() => onChange(true)}
          />
          <ChoiceRow
            title="Use the file’s accounts"
            subtitle={joinPhrases(consequences, ' ')}
            isChecked={!plan.keepsTotal}
            onPress={() => onChange(false)}
          />
        </RowGroup>
      </View>
    </>
  );
}
