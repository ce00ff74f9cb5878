import {
  accountKindSchema,
  type Account,
  type Balance,
  type Cents,
  type Goal,
  type Ledger,
  type Month,
  type MonthEntry,
  type Settings,
} from '@/lib/domain/schema';
import { INITIAL_STATE, type StoredState } from '@/lib/domain/storedState';

const TIMESTAMP = '2026-01-01T09:00:00.000Z';

/** Balances by month, then by account id. A number is an amount without `paidIn`. */
export type BalanceTable = Record<Month, Record<string, Cents | Balance>>;

type LedgerOptions = {
  /** Overrides by account id. An id that has no balance adds an account. */
  accounts?: Record<string, Partial<Account>>;
  entries?: Record<Month, Partial<MonthEntry>>;
  goals?: Goal[];
};

function capitalizeId(id: string): string {
  return id.charAt(0).toUpperCase() + id.slice(1).replaceAll('_', ' ');
}

/** The name is the capitalized `id`. The kind is `id` if that is a kind, and otherwise `checking`. */
export function createAccount(id: string, overrides: Partial<Account> = {}): Account {
  return {
    id,
    name: capitalizeId(id),
    kind: accountKindSchema.catch('checking').parse(id),
    sortOrder: 0,
    createdAt: TIMESTAMP,
    includeFromMonth: null,
    archivedFromMonth: null,
    isPreexisting: true,
    ...overrides,
  };
}

export function createEntry(
  month: Month,
  amounts: BalanceTable[Month],
  overrides: Partial<MonthEntry> = {},
): MonthEntry {
  const balances = Object.fromEntries(
    Object.entries(amounts).map(([id, value]) => [
      id,
      typeof value === 'number' ? { amount: value, paidIn: null } : value,
    ]),
  );
  return { id: month, month, netIncome: null, note: '', enteredAt: TIMESTAMP, balances, ...overrides };
}

/** The name is the capitalized `id`. */
export function createGoal(id: string, fields: Pick<Goal, 'target' | 'startMonth'> & Partial<Goal>): Goal {
  return {
    id,
    name: capitalizeId(id),
    state: 'active',
    reachedMonth: null,
    redeemedAmount: null,
    redeemedMonth: null,
    isRedeemedAsTransfer: false,
    ...fields,
  };
}

/** Creates a ledger from a table such as `{ '2026-01': { checking: 2000_00, debt: 500_00 } }`. */
export function createLedger(
  table: BalanceTable,
  { accounts = {}, entries = {}, goals = [] }: LedgerOptions = {},
): Ledger {
  const accountIds = new Set([...Object.values(table).flatMap(Object.keys), ...Object.keys(accounts)]);
  return {
    accounts: [...accountIds].map((id, sortOrder) => createAccount(id, { sortOrder, ...accounts[id] })),
    entries: Object.entries(table)
      .map(([month, amounts]) => createEntry(month, amounts, entries[month]))
      .sort((first, second) => (first.month < second.month ? -1 : 1)),
    goals,
  };
}

/** Creates the state of a user who has completed onboarding. */
export function createStoredState(ledger: Ledger, settings: Partial<Settings> = {}): StoredState {
  return { ledger, settings: { ...INITIAL_STATE.settings, createdAt: TIMESTAMP, ...settings } };
}
