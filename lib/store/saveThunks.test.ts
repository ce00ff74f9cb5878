import { createMemoryStore } from '@/dev/fakes/createMemoryStore';
import { createLedger, createStoredState } from '@/dev/ledgers/createLedger';
import { createRandomLedger } from '@/dev/ledgers/createRandomLedger';
import { INITIAL_STATE, serializeState } from '@/lib/domain/storedState';
import { launchStore } from '@/test/support/launchStore';

import { saveLedger, saveSettings, saveStoredState } from './saveThunks';
import { STATE_KEY } from './stateStorage';

const OLD_LEDGER = createLedger({ '2026-11': { total: 4700_00 } });
const NEW_LEDGER = createLedger({ '2026-11': { total: 4700_00 }, '2026-12': { total: 5000_00 } });

let storage;
let store;

function readStoredLedger() {
  return JSON.parse(storage.values.get(STATE_KEY)).ledger;
}

beforeEach(async () => {
  jest.useFakeTimers();
  storage = createMemoryStore({ [STATE_KEY]: serializeState(createStoredState(OLD_LEDGER)) });
  jest.spyOn(storage, 'setItem');
  store = await launchStore(storage);
});

test('a launch writes nothing', async () => {
  await jest.runAllTimersAsync();

  expect(storage.setItem).not.toHaveBeenCalled();
});

test('a save is stored without waiting for a timer', async () => {
  const outcome = await store.dispatch(saveLedger(() => NEW_LEDGER));

  expect([outcome, readStoredLedger()]).toEqual(['saved', NEW_LEDGER]);
});

test('a save is one write to one key', async () => {
  await store.dispatch(saveLedger(() => NEW_LEDGER));
  await jest.runAllTimersAsync();

  expect(storage.setItem.mock.calls).toEqual([[STATE_KEY, expect.any(String)]]);
});

describe('after a failed write', () => {
  let outcome;

  beforeEach(async () => {
    storage.isWriteFailing = true;
    outcome = await store.dispatch(saveLedger(() => NEW_LEDGER));
  });

  test('the outcome is a failure', () => {
    expect(outcome).toBe('writeFailed');
  });

  test('the change stays in memory', () => {
    expect(store.getState().ledger).toEqual(NEW_LEDGER);
  });

  test('the failure starts no further write', async () => {
    await jest.runAllTimersAsync();

    expect(storage.setItem).toHaveBeenCalledTimes(1);
  });

  test('the next change stores both', async () => {
    storage.isWriteFailing = false;

    await store.dispatch(saveSettings({ referenceDay: 5 }));

    expect(readStoredLedger()).toEqual(NEW_LEDGER);
  });
});

test('the next change does not write deleted data', async () => {
  await store.dispatch(saveStoredState(INITIAL_STATE));

  await store.dispatch(saveSettings({ referenceDay: 5 }));

  expect(readStoredLedger()).toEqual(INITIAL_STATE.ledger);
});

test.each([
  ['tooManyAccounts', createRandomLedger({ accountCount: 101, monthCount: 1, goalCount: 0 }, '2026-12', 1)],
  ['tooManyGoals', createRandomLedger({ accountCount: 1, monthCount: 1, goalCount: 101 }, '2026-12', 1)],
  ['tooLarge', createRandomLedger({ accountCount: 100, monthCount: 260, goalCount: 0 }, '2026-12', 1)],
  ['invalid', createLedger({ '2026-13': { total: 1 } })],
])('a ledger that is refused as %s changes nothing', async (expectedOutcome, ledger) => {
  const outcome = await store.dispatch(saveLedger(() => ledger));

  expect([outcome, store.getState().ledger]).toEqual([expectedOutcome, OLD_LEDGER]);
});

test('stores 20,000 balances', async () => {
  const ledger = createRandomLedger({ accountCount: 50, monthCount: 400, goalCount: 100 }, '2026-12', 1);

  expect(await store.dispatch(saveLedger(() => ledger))).toBe('saved');
});
