import { createMemoryStore } from '@/dev/fakes/createMemoryStore';
import { createLedger, createStoredState } from '@/dev/ledgers/createLedger';
import { INITIAL_STATE, serializeState } from '@/lib/domain/storedState';

import { createStateStorage, STATE_KEY } from './stateStorage';

const STATE = createStoredState(createLedger({ '2026-12': { total: 5000_00 } }));

test('loads the initial state on a fresh install', async () => {
  expect(await createStateStorage(createMemoryStore()).loadState()).toEqual({
    ok: true,
    value: INITIAL_STATE,
  });
});

test('loads what it wrote', async () => {
  const storage = createMemoryStore();
  await createStateStorage(storage).writeState(STATE);

  expect(await createStateStorage(storage).loadState()).toEqual({ ok: true, value: STATE });
});

test.each([
  ['truncated JSON', serializeState(STATE).slice(0, 80), 'invalid'],
  ['an empty value', '', 'invalid'],
  ['a fractional amount', serializeState(STATE).replace('500000', '0.5'), 'invalid'],
  [
    'a balance without an account',
    serializeState({ ...STATE, ledger: { ...STATE.ledger, accounts: [] } }),
    'invalid',
  ],
  ['a newer version', JSON.stringify({ ...STATE, version: 2 }), 'newerVersion'],
])('reports %s as unreadable', async (_name, storedText, cause) => {
  const stateStorage = createStateStorage(createMemoryStore({ [STATE_KEY]: storedText }));

  expect(await stateStorage.loadState()).toEqual({ ok: false, error: { cause, storedText } });
});

test('does not treat null after a failed read as a fresh install', async () => {
  const getItem = jest.fn().mockRejectedValueOnce(new Error('Read failed')).mockResolvedValue(null);
  const stateStorage = createStateStorage({ ...createMemoryStore(), getItem });
  await stateStorage.loadState();

  expect(await stateStorage.loadState()).toEqual({ ok: false, error: { cause: 'readFailed' } });
});

test('stores the later state when the earlier write is slower', async () => {
  const storage = createMemoryStore();
  const delaysMs = [20, 0];
  const stateStorage = createStateStorage({
    ...storage,
    async setItem(key, value) {
      await new Promise((resolve) => setTimeout(resolve, delaysMs.shift()));
      await storage.setItem(key, value);
    },
  });

  await Promise.all([stateStorage.writeState(INITIAL_STATE), stateStorage.writeState(STATE)]);

  expect(storage.values.get(STATE_KEY)).toBe(serializeState(STATE));
});
