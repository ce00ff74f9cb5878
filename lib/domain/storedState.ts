import * as z from 'zod';

import type { Result } from '@/lib/result';

import { findLedgerViolation } from './findLedgerViolation';
import { ledgerSchema, settingsSchema, type Ledger, type Settings } from './schema';

/** The format version of stored state and of a backup's plaintext. See docs/formats.md before changing it. */
export const STATE_VERSION = 1;

export type StoredState = { settings: Settings; ledger: Ledger };
export type StateError = 'invalid' | 'newerVersion';

export const INITIAL_STATE: StoredState = {
  settings: {
    currency: 'USD',
    referenceDay: 1,
    reminderOn: false,
    lockMode: 'off',
    appearance: 'system',
    areAmountsHidden: false,
    createdAt: null,
  },
  ledger: { accounts: [], entries: [], goals: [] },
};

const newerVersionSchema = z.object({ version: z.int().gt(STATE_VERSION) });
const versionedStateSchema = z.object({
  version: z.literal(STATE_VERSION),
  settings: settingsSchema,
  ledger: ledgerSchema,
});

/** Validates `{ version, settings, ledger }` from storage or from a backup. */
export function parseVersionedState(value: unknown): Result<StoredState, StateError> {
  const { data } = versionedStateSchema.safeParse(value);
  if (data && findLedgerViolation(data.ledger) === null) {
    return { ok: true, value: { settings: data.settings, ledger: data.ledger } };
  }
  return { ok: false, error: newerVersionSchema.safeParse(value).success ? 'newerVersion' : 'invalid' };
}

export function serializeState({ settings, ledger }: StoredState): string {
  return JSON.stringify({ version: STATE_VERSION, settings, ledger });
}
