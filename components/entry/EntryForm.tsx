import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Footnote } from '@/components/ui/Footnote';
import { FormScreen } from '@/components/ui/FormScreen';
import { MonthField } from '@/components/ui/MonthField';
import { StackScreen } from '@/components/ui/StackScreen';
import { MIN_MONTH } from '@/constants/limits';
import { useAppSelector } from '@/hooks/useStore';
import { isAccountActive } from '@/lib/domain/account';
import { addMonths } from '@/lib/domain/month';
import type { Account, Ledger, Month } from '@/lib/domain/schema';
import { formatMonth } from '@/lib/format/formatMonth';
import { selectCurrentMonth, selectLedger, selectSettings } from '@/lib/store/selectors';

import { EntryFields } from './EntryFields';
import { EntryFooter } from './EntryFooter';
import { describeReferenceDay } from './entryText';
import { NoAccountsCard } from './NoAccountsCard';
import { useEntryForm } from './useEntryForm';

/** In a shorter window, a second footer button would leave no room for a field above the keyboard. */
const MIN_TWO_BUTTON_HEIGHT = 660;

type EntryFormProps = { initialMonth: Month; minMonth: Month; saleAccount?: Account };

export function EntryForm({ initialMonth, minMonth, saleAccount }: EntryFormProps): ReactElement {
  const ledger = useAppSelector(selectLedger);
  const currentMonth = useAppSelector(selectCurrentMonth);
  const { referenceDay } = useAppSelector(selectSettings);
  const { height, fontScale } = useWindowDimensions();
  const { form, context, savedMonthCount, changeMonth, saveAndClose, saveAndOpenPreviousMonth } =
    useEntryForm(initialMonth, saleAccount?.id);
  const { month, accounts } = context;
  const title = saleAccount ? 'Record the sale' : 'Record balances';

  const monthField = (
    <MonthField
      label="Month"
      month={month}
      caption={describeReferenceDay(month, referenceDay)}
      minMonth={minMonth}
      maxMonth={currentMonth}
      onChange={changeMonth}
    />
  );
  if (accounts.length === 0) {
    return (
      <StackScreen title={title} dismissal="close">
        {ledger.accounts.length > 0 && monthField}
        <NoAccountsCard month={month} />
      </StackScreen>
    );
  }

  const hasTallWindow = height / fontScale >= MIN_TWO_BUTTON_HEIGHT;
  const backfillButton = !saleAccount && canAddEntry(ledger, addMonths(month, -1)) && (
    <ActionButton
      label="Save and add the month before"
      variant="secondary"
      onPress={saveAndOpenPreviousMonth}
    />
  );
  const footer = (
    <EntryFooter key={month} control={form.control} accounts={accounts} onSave={saveAndClose}>
      {hasTallWindow && backfillButton}
    </EntryFooter>
  );
  return (
    // The key scrolls back to the top for each further month of a backfill.
    <FormScreen key={savedMonthCount} title={title} footer={footer}>
      {monthField}
      {saleAccount && (
        <Footnote
          phrase={`Saving sets ${saleAccount.name} to zero and archives it from ${formatMonth(addMonths(month, 1))}. Also update the account that received the money, and any loan it paid off.`}
        />
      )}
      <EntryFields
        key={month}
        control={form.control}
        getValues={form.getValues}
        setFocus={form.setFocus}
        entryContext={context}
      />
      {!hasTallWindow && backfillButton}
    </FormScreen>
  );
}

function canAddEntry({ accounts, entries }: Ledger, month: Month): boolean {
  return (
    month >= MIN_MONTH &&
    accounts.some((account) => isAccountActive(account, month)) &&
    !entries.some((entry) => entry.month === month)
  );
}
