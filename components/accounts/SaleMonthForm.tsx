import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Footnote } from '@/components/ui/Footnote';
import { FormScreen } from '@/components/ui/FormScreen';
import { MonthField } from '@/components/ui/MonthField';
import { StepIntro } from '@/components/ui/StepIntro';
import { ACCOUNT_KINDS } from '@/constants/accountKinds';
import { useAppSelector } from '@/hooks/useStore';
import type { AccountStat } from '@/lib/domain/calculateAccountHistory';
import { addMonths, getLaterMonth } from '@/lib/domain/month';
import type { Account } from '@/lib/domain/schema';
import { formatMonth } from '@/lib/format/formatMonth';
import { selectCurrentMonth, selectSuggestedMonth } from '@/lib/store/selectors';

type SaleMonthFormProps = { account: Account; lastBalance: AccountStat };

/** Asks for the month of a sale. Monthly Entry then records the sale and archives the account. */
export function SaleMonthForm({ account, lastBalance }: SaleMonthFormProps): ReactElement {
  const currentMonth = useAppSelector(selectCurrentMonth);
  const suggestedMonth = useAppSelector(selectSuggestedMonth);
  const [month, setMonth] = useState(getLaterMonth(suggestedMonth, lastBalance.month));
  return (
    <FormScreen
      title="Archive account"
      footer={
        <ActionButton
          label="Record the sale"
          onPress={() => router.replace({ pathname: '/entry', params: { month, saleAccountId: account.id } })}
        />
      }
    >
      <StepIntro
        icon={ACCOUNT_KINDS[account.kind].icon}
        iconColor="marketEffect"
        title="When did you sell it?"
        message={[
          `${account.name} was last worth `,
          { amount: lastBalance.amount },
          '. Record the sale first, so that a gain or loss counts as price effect and not as saving.',
        ]}
      />
      <MonthField
        label="Month of the sale"
        caption="First month that shows it"
        month={month}
        minMonth={lastBalance.month}
        maxMonth={currentMonth}
        onChange={setMonth}
      />
      <Footnote
        phrase={`It is then archived from ${formatMonth(addMonths(month, 1))}. Earlier months stay as they are.`}
      />
    </FormScreen>
  );
}
