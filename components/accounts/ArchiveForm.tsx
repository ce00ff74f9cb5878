import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { closeScreen } from '@/components/ui/closeScreen';
import { Footnote } from '@/components/ui/Footnote';
import { FormScreen } from '@/components/ui/FormScreen';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { MonthField } from '@/components/ui/MonthField';
import { StepIntro } from '@/components/ui/StepIntro';
import { useSaveChange } from '@/hooks/useSaveChange';
import { useAppSelector } from '@/hooks/useStore';
import { toSignedAmount } from '@/lib/domain/account';
import { getMinArchiveMonth } from '@/lib/domain/accountBounds';
import { upsertAccount } from '@/lib/domain/accountUpdates';
import { addMonths, getLaterMonth } from '@/lib/domain/month';
import type { Account, Cents } from '@/lib/domain/schema';
import { formatList } from '@/lib/format/formatList';
import { formatMonth } from '@/lib/format/formatMonth';
import type { Phrase } from '@/lib/format/phrase';
import { saveLedger } from '@/lib/store/saveThunks';
import { selectCurrentMonth, selectLedger } from '@/lib/store/selectors';

export function ArchiveForm({ account, lastAmount }: { account: Account; lastAmount: Cents }): ReactElement {
  const { entries } = useAppSelector(selectLedger);
  const currentMonth = useAppSelector(selectCurrentMonth);
  const saveChange = useSaveChange();
  const minMonth = getMinArchiveMonth(account, entries);
  const latestEntry = entries.at(-1);
  const firstUnrecordedMonth = latestEntry ? addMonths(latestEntry.month, 1) : currentMonth;
  const [month, setMonth] = useState(getLaterMonth(firstUnrecordedMonth, minMonth));
  const affectedMonthNames = entries
    .filter((entry) => entry.month >= month)
    .map((entry) => formatMonth(entry.month));

  async function archiveAccount(): Promise<void> {
    const isApplied = await saveChange(
      saveLedger((ledger) => upsertAccount(ledger, { ...account, archivedFromMonth: month })),
      'Account archived',
    );
    if (isApplied) closeScreen();
  }

  return (
    <FormScreen
      title="Archive account"
      footer={<ActionButton label="Archive account" onPress={archiveAccount} />}
    >
      <StepIntro
        icon="archive-outline"
        title="From which month?"
        message={`${account.name} stops counting from the month you choose. Earlier months stay as they are, and you can reopen it at any time.`}
      />
      <MonthField
        label="Archive from"
        caption="First month without it"
        month={month}
        minMonth={minMonth}
        maxMonth={addMonths(currentMonth, 1)}
        onChange={setMonth}
      />
      {lastAmount !== 0 && affectedMonthNames.length > 0 && (
        <InlineMessage
          tone="warning"
          phrase={`Its balance is carried over in ${formatList(affectedMonthNames)}, so your net worth there will change.`}
        />
      )}
      {lastAmount !== 0 && <Footnote phrase={describeRemainder(toSignedAmount(account.kind, lastAmount))} />}
    </FormScreen>
  );
}

function describeRemainder(signedAmount: Cents): Phrase {
  const amount = { amount: Math.abs(signedAmount), isExact: true };
  return signedAmount > 0
    ? [
        'It last held ',
        amount,
        '. If that moved to another account here, your savings rate stays the same. Otherwise it counts as spent.',
      ]
    : [
        'You last owed ',
        amount,
        '. If you paid that from another account here, your savings rate stays the same. Otherwise it counts as saved.',
      ];
}
