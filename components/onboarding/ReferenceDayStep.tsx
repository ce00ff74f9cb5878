import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Footnote } from '@/components/ui/Footnote';
import { ReferenceDayGrid } from '@/components/ui/ReferenceDayGrid';
import { StepIntro } from '@/components/ui/StepIntro';

import { StepScreen } from './StepScreen';
import { useOnboarding } from './useOnboarding';

export function ReferenceDayStep(): ReactElement {
  const { draft, updateDraft } = useOnboarding();
  return (
    <StepScreen stepNumber={2} onContinue={() => router.navigate('/onboarding/accounts')}>
      <StepIntro
        title="Pick your reference day"
        message="Months compare best when you read your balances on the same day each time."
      />
      <ReferenceDayGrid
        selectedDay={draft.referenceDay}
        onSelect={(referenceDay) => updateDraft({ referenceDay })}
      />
      <Footnote phrase="You can record on any day, and change this later in Settings." />
    </StepScreen>
  );
}
