import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { MonthField } from '@/components/ui/MonthField';
import { RowGroup } from '@/components/ui/RowGroup';
import { FieldLabel } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useStore';
import { findTotalEndMonth, getMaxIncludeMonth } from '@/lib/domain/accountBounds';
import type { Account, Month } from '@/lib/domain/schema';
import { selectCurrentMonth, selectLedger } from '@/lib/store/selectors';

const LABEL = 'Include from';

type IncludeFromFieldProps = {
  account: Account;
  month: Month | null;
  onChange: (month: Month | null) => void;
};

export function IncludeFromField({ account, month, onChange }: IncludeFromFieldProps): ReactElement {
  const { accounts, entries } = useAppSelector(selectLedger);
  const currentMonth = useAppSelector(selectCurrentMonth);
  const totalEndMonth = findTotalEndMonth(accounts);
  const maxMonth = getMaxIncludeMonth(account, entries, currentMonth);
  const initialMonth = account.includeFromMonth ?? (maxMonth < currentMonth ? maxMonth : currentMonth);
  return (
    <View style={styles.field}>
      <FieldLabel text={LABEL} />
      {month !== null && (
        <MonthField
          label={LABEL}
          caption={month === totalEndMonth ? 'Your total covers earlier months' : 'First month it appears in'}
          month={month}
          minMonth={totalEndMonth}
          maxMonth={maxMonth}
          onChange={onChange}
        />
      )}
      {totalEndMonth === undefined && (
        <RowGroup>
          <ChoiceRow
            role="checkbox"
            title="Every month"
            subtitle="Also earlier months that you add later"
            isChecked={month === null}
            onPress={() => onChange(month === null ? initialMonth : null)}
          />
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, marginTop: SPACING.sm },
});
