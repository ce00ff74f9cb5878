import { createFakeBiometrics } from '@/dev/fakes/createFakeBiometrics';
import { createFakeNotifications } from '@/dev/fakes/createFakeNotifications';
import { createMemoryStore, type MemoryStore } from '@/dev/fakes/createMemoryStore';
import { createPinStore } from '@/dev/fakes/createPinStore';
import { createDemoLedger } from '@/dev/ledgers/createDemoLedger';
import { createLedger, createStoredState } from '@/dev/ledgers/createLedger';
import { createRandomLedger, LEDGER_SIZES } from '@/dev/ledgers/createRandomLedger';
import { createExtremeLedger, createNegativeLedger, createTotalLedger } from '@/dev/ledgers/edgeCaseLedgers';
import type { Adapters } from '@/lib/adapters';
import { addMonths, toLocalMonth } from '@/lib/domain/month';
import type { Ledger, Month, Settings } from '@/lib/domain/schema';
import { serializeState } from '@/lib/domain/storedState';
import { STATE_KEY } from '@/lib/store/stateStorage';

function createStorage(ledger: Ledger, settings?: Partial<Settings>): MemoryStore {
  return createMemoryStore({ [STATE_KEY]: serializeState(createStoredState(ledger, settings)) });
}

function createLockedStorage(month: Month, lockMode: Settings['lockMode']): MemoryStore {
  return createStorage(createDemoLedger(month), { lockMode, reminderOn: true });
}

const SCENARIOS: Record<string, (currentMonth: Month) => Partial<Adapters>> = {
  demo: (month) => ({ storage: createStorage(createDemoLedger(month)) }),
  empty: () => ({ storage: createStorage(createLedger({}, { accounts: { total: {} } })) }),
  collecting: (month) => ({ storage: createStorage(createLedger({ [month]: { total: 5000_00 } })) }),
  total: (month) => ({ storage: createStorage(createTotalLedger(month)) }),
  negative: (month) => ({ storage: createStorage(createNegativeLedger(month)) }),
  extreme: (month) => ({ storage: createStorage(createExtremeLedger(month)) }),
  large: (month) => ({
    storage: createStorage(createRandomLedger(LEDGER_SIZES.large, addMonths(month, -1), 1)),
  }),
  locked: (month) => ({ storage: createLockedStorage(month, 'pin'), secureStore: createPinStore() }),
  'locked-biometric': (month) => ({
    storage: createLockedStorage(month, 'biometric'),
    secureStore: createPinStore({ isPasscodeResetAllowed: true }),
    biometrics: Object.assign(createFakeBiometrics(), { promptResult: 'failure' }),
  }),
  'pin-missing': (month) => ({
    storage: createLockedStorage(month, 'pin'),
    biometrics: Object.assign(createFakeBiometrics(), { enrolledKind: null, isPasscodeSet: false }),
  }),
  'pin-unreadable': (month) => ({
    storage: createLockedStorage(month, 'pin'),
    secureStore: Object.assign(createMemoryStore(), { isReadFailing: true, isWriteFailing: true }),
  }),
  'notifications-denied': (month) => ({
    storage: createStorage(createDemoLedger(month)),
    notifications: Object.assign(createFakeNotifications(), { isPermitted: false }),
  }),
  damaged: () => ({ storage: createMemoryStore({ [STATE_KEY]: '{"version":1,"settings":{"curr' }) }),
  'read-error': () => ({ storage: Object.assign(createMemoryStore(), { isReadFailing: true }) }),
  'write-error': (month) => ({
    storage: Object.assign(createStorage(createDemoLedger(month)), { isWriteFailing: true }),
  }),
};

/** Returns `adapters` with the in-memory data of a scenario. The browser's stored data is not touched. */
export function createScenarioAdapters(scenarioName: string, adapters: Adapters): Adapters {
  const createOverrides = SCENARIOS[scenarioName];
  if (!createOverrides) {
    throw new Error(
      `Unknown scenario "${scenarioName}"; expected one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  return {
    ...adapters,
    secureStore: createMemoryStore(),
    ...createOverrides(toLocalMonth(adapters.clock.getNow())),
  };
}
