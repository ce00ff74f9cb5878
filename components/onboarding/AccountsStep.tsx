import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { screenStyles } from '@/components/ui/ScreenFrame';
import { StepIntro } from '@/components/ui/StepIntro';
import { ACCOUNT_KINDS } from '@/constants/accountKinds';

import { AccountDraftList } from './AccountDraftList';
import { StepScreen } from './StepScreen';
import { useOnboarding } from './useOnboarding';

const START_CHOICES = [
  {
    startMode: 'total',
    icon: ACCOUNT_KINDS.total.icon,
    title: 'A single total',
    subtitle: ACCOUNT_KINDS.total.description,
  },
  {
    startMode: 'accounts',
    icon: 'wallet-outline',
    title: 'A list of accounts',
    subtitle: 'One balance for each',
  },
  {
    startMode: 'import',
    icon: 'grid-outline',
    title: 'Import a spreadsheet',
    subtitle: 'The history you already keep',
  },
] as const;

export function AccountsStep(): ReactElement {
  const { draft, updateDraft } = useOnboarding();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isMotionReduced = useReducedMotion();
  const isListEmpty = draft.startMode === 'accounts' && draft.accounts.length === 0;

  function scrollToSuggestions(): void {
    if (isListEmpty) scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }

  function submitStep(): void {
    setHasSubmitted(isListEmpty);
    if (!isListEmpty) router.navigate('/onboarding/notice');
  }

  return (
    <StepScreen
      stepNumber={3}
      scrollRef={scrollRef}
      onContinue={submitStep}
      error={
        hasSubmitted && isListEmpty ? 'Add at least one account, or start with a single total.' : undefined
      }
    >
      <StepIntro title="Choose how to start" message="You can split a total into accounts later." />
      <RowGroup>
        {START_CHOICES.map(({ startMode, ...rowProps }) => (
          <ChoiceRow
            key={startMode}
            {...rowProps}
            isChecked={draft.startMode === startMode}
            onPress={() => updateDraft({ startMode })}
          />
        ))}
      </RowGroup>
      {draft.startMode === 'accounts' && (
        <View style={screenStyles.blocks} onLayout={scrollToSuggestions}>
          <AccountDraftList drafts={draft.accounts} onChange={(accounts) => updateDraft({ accounts })} />
        </View>
      )}
    </StepScreen>
  );
}
