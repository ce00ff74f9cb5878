import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';

import { closeScreen } from '@/components/ui/closeScreen';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useAdapters } from '@/hooks/useAdapters';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/hooks/useStore';
import { getEntryContext, type EntryContext } from '@/lib/domain/getEntryContext';
import { addMonths } from '@/lib/domain/month';
import type { Ledger, Month } from '@/lib/domain/schema';
import { selectLedger } from '@/lib/store/selectors';

import { createEntrySchema, createEntryValues, type EntryFormApi, type ParsedEntry } from './entrySchema';
import { useSaveEntry } from './useSaveEntry';

const FIRST_FIELD_NAME = 'accounts.0.balance';

type EntryFormState = {
  form: EntryFormApi;
  /** A snapshot from when the month was opened, so that saving does not change the closing form. */
  context: EntryContext;
  /** The number of months saved without leaving the form. */
  savedMonthCount: number;
  changeMonth(month: Month): Promise<void>;
  saveAndClose(): Promise<void>;
  saveAndOpenPreviousMonth(): Promise<void>;
};

export function useEntryForm(initialMonth: Month, saleAccountId?: string): EntryFormState {
  const ledger = useAppSelector(selectLedger);
  const formatter = useFormatter();
  const { clock, crypto, haptics } = useAdapters();
  const saveEntry = useSaveEntry();
  const [context, setContext] = useState(() => getEntryContext(ledger, initialMonth, saleAccountId));
  const [savedMonthCount, setSavedMonthCount] = useState(0);
  const resolver = useMemo(() => zodResolver(createEntrySchema(context, formatter)), [context, formatter]);
  const form = useForm({ resolver, mode: 'onTouched', defaultValues: createEntryValues(context, formatter) });
  const { confirmDiscard, leaveForm } = useDiscardGuard(form.formState.isDirty);

  useEffect(() => {
    if (savedMonthCount > 0) form.setFocus(FIRST_FIELD_NAME);
  }, [form, savedMonthCount]);

  function openMonth(currentLedger: Ledger, month: Month): void {
    const nextContext = getEntryContext(currentLedger, month, saleAccountId);
    setContext(nextContext);
    form.reset(createEntryValues(nextContext, formatter));
  }

  async function changeMonth(month: Month): Promise<void> {
    if (await confirmDiscard()) openMonth(ledger, month);
  }

  function submitForm(onSaved: (updatedLedger: Ledger) => void): Promise<void> {
    async function saveValues({ paidInUpdates, ...fields }: ParsedEntry): Promise<void> {
      if (Object.keys(fields.balances).length === 0) {
        haptics.playHaptic('error');
        form.setError('root', { message: 'Enter at least one balance.' });
        form.setFocus(FIRST_FIELD_NAME);
        return;
      }
      const id = context.storedEntry?.id ?? crypto.createId();
      const entry = { id, month: context.month, enteredAt: clock.getNow().toISOString(), ...fields };
      const updatedLedger = await saveEntry({ entry, paidInUpdates, saleAccountId });
      if (updatedLedger) onSaved(updatedLedger);
    }
    return form.handleSubmit(saveValues, () => haptics.playHaptic('error'))();
  }

  return {
    form,
    context,
    savedMonthCount,
    changeMonth,
    saveAndClose: () =>
      submitForm(() => leaveForm(saleAccountId ? closeScreen : () => router.dismissTo('/'))),
    saveAndOpenPreviousMonth: () =>
      submitForm((updatedLedger) => {
        openMonth(updatedLedger, addMonths(context.month, -1));
        setSavedMonthCount(savedMonthCount + 1);
      }),
  };
}
