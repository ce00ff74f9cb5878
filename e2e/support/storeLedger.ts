import type { Page } from '@playwright/test';

import { createStoredState } from '@/dev/ledgers/createLedger';
import type { Ledger } from '@/lib/domain/schema';
import { serializeState } from '@/lib/domain/storedState';
import { STATE_KEY } from '@/lib/store/stateStorage';

/** Makes each launch in `page` find `ledger` in storage. */
export async function storeLedger(page: Page, ledger: Ledger) {
  const item = { key: STATE_KEY, value: serializeState(createStoredState(ledger)) };
  await page.addInitScript(({ key, value }) => localStorage.setItem(key, value), item);
}
