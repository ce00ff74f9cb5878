import type { ReactElement } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Footnote } from '@/components/ui/Footnote';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { Conversion } from '@/lib/csv/merge/outsideAccounts';
import { formatMonth } from '@/lib/format/formatMonth';

type ConversionQuestionProps = { conversion: Conversion; onChange: (outsideTotalNames: string[]) => void };

/** Asks which accounts the total before them included. */
export function ConversionQuestion({ conversion, onChange }: ConversionQuestionProps): ReactElement {
  const { accounts, entry, change } = conversion;
  const outsideNames = accounts.filter(({ isPreexisting }) => isPreexisting).map(({ name }) => name);

  function toggleAccount(name: string): void {
    onChange(
      outsideNames.includes(name) ? outsideNames.filter((item) => item !== name) : [...outsideNames, name],
    );
  }

  return (
    <>
      <SectionHeading title="What was in your total?" />
      <RowGroup>
        {accounts.map(({ name, isPreexisting }) => (
          <ChoiceRow
            key={name}
            role="checkbox"
            title={name}
            subtitle={isPreexisting ? 'Was not in my total' : 'Was in my total'}
            isChecked={!isPreexisting}
            onPress={() => toggleAccount(name)}
          />
        ))}
      </RowGroup>
      <Footnote
        phrase={[
          'Net worth changes by ',
          { amount: change, isSigned: true },
          ` in ${formatMonth(entry.month)}, when accounts take over from your total. What was not in the total does not count as saving.`,
        ]}
      />
    </>
  );
}
