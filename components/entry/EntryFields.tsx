import { groups } from 'd3-array';
import { Fragment, memo, type ReactElement } from 'react';
import { Controller, type FieldPath } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextField } from '@/components/ui/TextField';
import { ACCOUNT_KINDS } from '@/constants/accountKinds';
import { useDeferredRows } from '@/hooks/useDeferredRows';
import { hasMarketValue, isLiability } from '@/lib/domain/account';
import type { AccountContext, EntryContext } from '@/lib/domain/getEntryContext';

import { BalanceFields } from './BalanceFields';
import { getActiveCorrection } from './balanceFieldsSchema';
import { isBlank } from './amountInput';
import { AmountRow } from './AmountRow';
import type { EntryFormApi, EntryValues } from './entrySchema';

type FieldName = FieldPath<EntryValues>;
type EntryFieldsProps = Pick<EntryFormApi, 'control' | 'getValues' | 'setFocus'> & {
  entryContext: EntryContext;
};

/** Memoized, because the form around it renders again when it becomes dirty. */
export const EntryFields = memo(function EntryFields({
  control,
  getValues,
  setFocus,
  entryContext,
}: EntryFieldsProps): ReactElement {
  const { month, accounts, nearestIncome } = entryContext;
  const sections = groups(useDeferredRows(accounts), getSectionTitle);

  function listFieldNames(context: AccountContext, index: number): FieldName[] {
    const path = `accounts.${index}` as const;
    const names: FieldName[] = [context.isSold ? `${path}.proceeds` : `${path}.balance`];
    if (hasMarketValue(context.account.kind)) names.push(`${path}.paidIn`);
    if (getActiveCorrection(context, !isBlank(getValues(`${path}.balance`))))
      names.push(`${path}.nextPaidIn`);
    return names;
  }

  function focusNextField(name: FieldName): void {
    const names = accounts.flatMap(listFieldNames);
    setFocus(names[names.indexOf(name) + 1] ?? 'netIncome');
  }

  return (
    <>
      {sections.map(([title, contexts]) => (
        <Fragment key={title}>
          <SectionHeading title={title} />
          <RowGroup>
            {contexts.map((context) => (
              <BalanceFields
                key={context.account.id}
                control={control}
                entryContext={entryContext}
                context={context}
                index={accounts.indexOf(context)}
                onSubmitField={focusNextField}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <SectionHeading title="Optional" />
      <RowGroup>
        <Controller
          control={control}
          name="netIncome"
          render={({ field, fieldState }) => (
            <AmountRow
              {...field}
              title="Take-home pay"
              kind="income"
              month={month}
              reference={nearestIncome}
              error={fieldState.error?.message}
              onSubmit={() => setFocus('note')}
            />
          )}
        />
        <View style={styles.note}>
          <Controller
            control={control}
            name="note"
            render={({ field, fieldState }) => (
              <TextField
                ref={field.ref}
                label="Note"
                placeholder="A bonus, a move, a big bill"
                multiline
                submitBehavior="blurAndSubmit"
                value={field.value}
                error={fieldState.error?.message}
                onChangeText={field.onChange}
                onBlur={field.onBlur}
              />
            )}
          />
        </View>
      </RowGroup>
    </>
  );
});

function getSectionTitle({ account, isSold }: AccountContext): string {
  if (isSold) return 'What you sold';
  if (account.kind === 'total') return ACCOUNT_KINDS.total.description;
  return isLiability(account.kind) ? 'What you owe' : 'What you have';
}

const styles = StyleSheet.create({
  note: { padding: 14 },
});
