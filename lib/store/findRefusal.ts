import {
  APPROXIMATE_BALANCE_LIMIT,
  MAX_ACCOUNT_COUNT,
  MAX_GOAL_COUNT,
  MAX_STORED_STATE_BYTES,
} from '@/constants/limits';
import { findLedgerViolation } from '@/lib/domain/findLedgerViolation';
import { ledgerSchema, type Ledger } from '@/lib/domain/schema';
import { serializeState, type StoredState } from '@/lib/domain/storedState';

export type Refusal = 'tooManyAccounts' | 'tooManyGoals' | 'tooLarge' | 'invalid';

export const REFUSAL_MESSAGES: Record<Refusal, string> = {
  tooManyAccounts: `Tallymoon holds up to ${MAX_ACCOUNT_COUNT} accounts. Delete one to make room. Nothing was changed.`,
  tooManyGoals: `Tallymoon holds up to ${MAX_GOAL_COUNT} goals. Delete one to make room. Nothing was changed.`,
  tooLarge: `Tallymoon holds ${APPROXIMATE_BALANCE_LIMIT}. Remove some months or accounts to make room. Nothing was changed.`,
  invalid: 'This change does not fit your other records, so nothing was changed.',
};

/** Returns the reason why the next launch could not read `state`, or null if it is safe to store. */
export function findRefusal(state: StoredState, currentLedger: Ledger): Refusal | null {
  const { ledger } = state;
  if (ledger.accounts.length > MAX_ACCOUNT_COUNT) return 'tooManyAccounts';
  if (ledger.goals.length > MAX_GOAL_COUNT) return 'tooManyGoals';
  if (new TextEncoder().encode(serializeState(state)).length > MAX_STORED_STATE_BYTES) return 'tooLarge';

  // The entries of `currentLedger` are frozen and have already passed the schema.
  const currentEntries = new Set(currentLedger.entries);
  const changedEntries = ledger.entries.filter((entry) => !currentEntries.has(entry));
  const hasValidRecords = ledgerSchema.safeParse({ ...ledger, entries: changedEntries }).success;
  return hasValidRecords && findLedgerViolation(ledger) === null ? null : 'invalid';
}
