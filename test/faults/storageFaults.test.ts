import fc from 'fast-check';

import { createMemoryStore } from '@/dev/fakes/createMemoryStore';
import { createLedger, createStoredState } from '@/dev/ledgers/createLedger';
import { INITIAL_STATE, parseVersionedState, serializeState } from '@/lib/domain/storedState';
import { flushChanges, saveLedger, saveSettings, saveStoredState } from '@/lib/store/saveThunks';
import { STATE_KEY } from '@/lib/store/stateStorage';
import { launchStore } from '@/test/support/launchStore';

import { LEDGER_ACTIONS, ledgerActionArbitrary } from './ledgerActions';

const SEQUENCE_COUNT = 1000;
const FIRST_STATE = createStoredState(createLedger({ '2026-06': { total: 1000_00 } }));

/** `isOverlapped` starts the next step while this one's write is still pending. */
const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 8, arbitrary: ledgerActionArbitrary },
    { weight: 2, arbitrary: fc.constant({ name: 'restart' }) },
    {
      weight: 1,
      arbitrary: fc.record({
        name: fc.constantFrom('changeSetting', 'retry', 'restore', 'erase'),
        index: fc.nat(28),
      }),
    },
  ),
  isFailing: fc.constantFrom(false, false, true),
  // redux-persist on its own abandons a read after five seconds.
  delayMs: fc.constantFrom(0, 30, 8000),
  isOverlapped: fc.boolean(),
});

function createThunk(action) {
  if (action.name === 'changeSetting') return saveSettings({ referenceDay: action.index });
  if (action.name === 'retry') return flushChanges();
  if (action.name === 'restore') return saveStoredState(FIRST_STATE);
  if (action.name === 'erase') return saveStoredState(INITIAL_STATE);
  return saveLedger((ledger) => LEDGER_ACTIONS[action.name](ledger, action));
}

/** Creates a storage whose calls take the delay and failure that `getFault` returns when they start. */
function createFaultyStorage(memoryStore, getFault) {
  async function applyFault() {
    const { delayMs, isFailing } = getFault();
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (isFailing) throw new Error('Simulated storage failure');
  }
  return {
    getItem: (key) => applyFault().then(() => memoryStore.getItem(key)),
    setItem: (key, value) => applyFault().then(() => memoryStore.setItem(key, value)),
  };
}

/**
 * Runs `steps` and returns a snapshot after each. Its `acceptableTexts` are the last state that was confirmed as
 * saved and every later one.
 */
async function runSequence(steps) {
  const memoryStore = createMemoryStore({ [STATE_KEY]: serializeState(FIRST_STATE) });
  let fault = { delayMs: 0, isFailing: false };
  const storage = createFaultyStorage(memoryStore, () => fault);
  const stateTexts = [serializeState(FIRST_STATE)];
  const outcomes = [];
  const snapshots = [];
  let confirmedIndex = 0;
  let store = null;

  for (const step of [{ ...fault, action: { name: 'restart' } }, ...steps]) {
    fault = step;
    if (store === null || step.action.name === 'restart') {
      // Ending the process drops every pending write.
      jest.clearAllTimers();
      [store] = await Promise.all([launchStore(storage), jest.runAllTimersAsync()]);
    } else {
      const save = store.dispatch(createThunk(step.action));
      const stateIndex = stateTexts.push(serializeState(store.getState())) - 1;
      void save.then((outcome) => {
        outcomes.push(outcome);
        if (outcome === 'saved') confirmedIndex = Math.max(confirmedIndex, stateIndex);
      });
      await (step.isOverlapped ? jest.advanceTimersByTimeAsync(10) : jest.runAllTimersAsync());
    }
    snapshots.push({
      storedText: memoryStore.values.get(STATE_KEY),
      acceptableTexts: stateTexts.slice(confirmedIndex),
    });
  }
  return { snapshots, outcomes };
}

async function checkSequences(checkResult) {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 8, maxLength: 24 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => checkResult(await runSequence(steps)));
  await fc.assert(property, { numRuns: SEQUENCE_COUNT });
}

beforeEach(() => jest.useFakeTimers());

test('no confirmed save is lost', () =>
  checkSequences(({ snapshots }) => {
    expect(
      snapshots.filter(({ storedText, acceptableTexts }) => !acceptableTexts.includes(storedText)),
    ).toEqual([]);
  }));

test('the stored state always passes the schema', () =>
  checkSequences(({ snapshots }) => {
    expect(snapshots.filter(({ storedText }) => !parseVersionedState(JSON.parse(storedText)).ok)).toEqual([]);
  }));

test('no action that the screens offer is refused as invalid', () =>
  checkSequences(({ outcomes }) => {
    expect(outcomes).not.toContain('invalid');
  }));
