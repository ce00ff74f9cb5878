import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useAdapters } from '@/hooks/useAdapters';
import { useFormatter } from '@/hooks/useFormatter';
import { useSaveChange } from '@/hooks/useSaveChange';
import { useAppSelector } from '@/hooks/useStore';
import { convertTotal } from '@/lib/domain/convertTotal';
import { getLaterMonth } from '@/lib/domain/month';
import type { Ledger } from '@/lib/domain/schema';
import { saveLedger } from '@/lib/store/saveThunks';
import { selectCurrentMonth } from '@/lib/store/selectors';

import { BalancesStep } from './BalancesStep';
import { ChooseAccountsStep } from './ChooseAccountsStep';
import { createConvertSchema, type ParsedConversion } from './convertSchema';

export function ConvertFlow({ ledger, totalId }: { ledger: Ledger; totalId: string }): ReactElement {
  const { clock, crypto, haptics } = useAdapters();
  const { decimalSeparator } = useFormatter();
  const currentMonth = useAppSelector(selectCurrentMonth);
  const saveChange = useSaveChange();
  const form = useForm({
    resolver: zodResolver(createConvertSchema(decimalSeparator)),
    defaultValues: { accounts: [] },
  });
  const { leaveForm } = useDiscardGuard(form.formState.isDirty);

  const latestEntry = ledger.entries.at(-1);
  const [step, setStep] = useState<'accounts' | 'balances'>('accounts');
  const [month, setMonth] = useState(getLaterMonth(currentMonth, latestEntry?.month ?? currentMonth));

  async function saveConversion({ accounts }: ParsedConversion): Promise<void> {
    const conversion = { month, accounts, timestamp: clock.getNow().toISOString() };
    const saveThunk = saveLedger((currentLedger) => convertTotal(currentLedger, conversion, crypto.createId));
    if (await saveChange(saveThunk, 'Total split into accounts')) leaveForm();
  }

  if (step === 'accounts') {
    return <ChooseAccountsStep form={form} ledger={ledger} onContinue={() => setStep('balances')} />;
  }
  return (
    <BalancesStep
      form={form}
      ledger={ledger}
      totalId={totalId}
      month={month}
      onMonthChange={setMonth}
      onBack={() => setStep('accounts')}
      onSave={() => form.handleSubmit(saveConversion, () => haptics.playHaptic('error'))()}
    />
  );
}
