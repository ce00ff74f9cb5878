import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { CurrencyList } from '@/components/ui/CurrencyList';
import { StepIntro } from '@/components/ui/StepIntro';

import { StepScreen } from './StepScreen';
import { useOnboarding } from './useOnboarding';

export function CurrencyStep(): ReactElement {
  const { draft, updateDraft } = useOnboarding();

  function selectCurrency(currency: string): void {
    Keyboard.dismiss();
    updateDraft({ currency });
  }

  return (
    <StepScreen stepNumber={1} hasList onContinue={() => router.navigate('/onboarding/reference-day')}>
      <CurrencyList
        selectedCode={draft.currency}
        onSelect={selectCurrency}
        header={<StepIntro title="Choose your currency" message="All your balances are recorded in it." />}
      />
    </StepScreen>
  );
}
