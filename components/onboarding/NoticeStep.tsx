import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { GroupedRow } from '@/components/ui/GroupedRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StepIntro } from '@/components/ui/StepIntro';
import { TOTAL_ACCOUNT_NAME } from '@/constants/accountKinds';
import { useAdapters } from '@/hooks/useAdapters';
import { useSaveChange } from '@/hooks/useSaveChange';
import type { Account } from '@/lib/domain/schema';
import { INITIAL_STATE, type StoredState } from '@/lib/domain/storedState';
import { saveStoredState } from '@/lib/store/saveThunks';

import type { AccountDraft } from './AccountDraftSheet';
import { StepScreen } from './StepScreen';
import { useOnboarding, type OnboardingDraft } from './useOnboarding';

const TOTAL_DRAFT: AccountDraft = { name: TOTAL_ACCOUNT_NAME, kind: 'total' };

export function NoticeStep(): ReactElement {
  const { draft } = useOnboarding();
  const { clock, crypto } = useAdapters();
  const saveChange = useSaveChange();

  async function completeOnboarding(): Promise<void> {
    const state = createFirstState(draft, clock.getNow().toISOString(), crypto.createId);
    const isApplied = await saveChange(saveStoredState(state));
    if (isApplied && draft.startMode === 'import') router.navigate('/import');
  }

  return (
    <StepScreen stepNumber={4} continueLabel="I understand" onContinue={completeOnboarding}>
      <StepIntro
        icon="compass-outline"
        title="Your numbers, no advice"
        message="Tallymoon shows what your own balances say. What you do with that is up to you."
      />
      <RowGroup>
        <GroupedRow
          icon="chatbubble-outline"
          title="No advice"
          subtitle="This is not financial or debt counseling, and it never suggests an investment."
        />
        <GroupedRow
          icon="people-outline"
          title="No judgment"
          subtitle="There are no scores and no comparisons with other people."
        />
        <GroupedRow
          icon="time-outline"
          title="No forecast of returns"
          subtitle="Goal estimates only extend what you have saved so far."
        />
      </RowGroup>
    </StepScreen>
  );
}

/** An import also starts from a total, so that the app is usable if the user cancels it. */
function createFirstState(
  { currency, referenceDay, startMode, accounts: drafts }: OnboardingDraft,
  createdAt: string,
  createId: () => string,
): StoredState {
  const accounts = (startMode === 'accounts' ? drafts : [TOTAL_DRAFT]).map(
    ({ name, kind }, sortOrder): Account => ({
      id: createId(),
      name,
      kind,
      sortOrder,
      createdAt,
      includeFromMonth: null,
      archivedFromMonth: null,
      isPreexisting: true,
    }),
  );
  return {
    settings: { ...INITIAL_STATE.settings, currency, referenceDay, createdAt },
    ledger: { ...INITIAL_STATE.ledger, accounts },
  };
}
