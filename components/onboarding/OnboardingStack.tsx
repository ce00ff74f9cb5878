import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { INITIAL_STATE } from '@/lib/domain/storedState';
import { getDefaultCurrencyCode } from '@/lib/format/currencies';

import { OnboardingContext, type OnboardingDraft } from './useOnboarding';

/** Holds the answers above the steps, so that going back and forth keeps them. */
export function OnboardingStack(): ReactElement {
  const { device } = useAdapters();
  const [draft, setDraft] = useState<OnboardingDraft>(() => ({
    currency: getDefaultCurrencyCode(device.getRegion().currencyCode),
    referenceDay: INITIAL_STATE.settings.referenceDay,
    startMode: 'total',
    accounts: [],
  }));
  const updateDraft = (changes: Partial<OnboardingDraft>): void =>
    setDraft((current) => ({ ...current, ...changes }));
  return (
    <OnboardingContext value={{ draft, updateDraft }}>
      <Stack screenOptions={{ headerShown: false }} />
    </OnboardingContext>
  );
}
