import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import type { AccountDraft } from './AccountDraftSheet';

export type OnboardingDraft = {
  currency: string;
  referenceDay: number;
  startMode: 'total' | 'accounts' | 'import';
  /** Used only if `startMode` is `accounts`. */
  accounts: AccountDraft[];
};

type Onboarding = { draft: OnboardingDraft; updateDraft(changes: Partial<OnboardingDraft>): void };

export const OnboardingContext = createContext<Onboarding | null>(null);

export function useOnboarding(): Onboarding {
  return useRequiredContext(OnboardingContext, 'OnboardingContext');
}
