import { negateAmount } from './cents';
import type { Account, AccountKind, Cents, Month } from './schema';

export function isLiability(kind: AccountKind): boolean {
  return kind === 'credit_card' || kind === 'debt';
}

/** Returns true for the kinds whose value moves with prices and which therefore take `paidIn`. */
export function hasMarketValue(kind: AccountKind): boolean {
  return kind === 'investment' || kind === 'property';
}

/** Returns true for the kinds that can be overdrawn, in credit or below zero. */
export function allowsNegativeAmount(kind: AccountKind): boolean {
  return kind === 'checking' || kind === 'credit_card' || kind === 'total';
}

/** Returns what a stored `amount` adds to net worth. */
export function toSignedAmount(kind: AccountKind, amount: Cents): Cents {
  return isLiability(kind) ? negateAmount(amount) : amount;
}

export function isAccountActive({ includeFromMonth, archivedFromMonth }: Account, month: Month): boolean {
  return (
    (includeFromMonth === null || includeFromMonth <= month) &&
    (archivedFromMonth === null || month < archivedFromMonth)
  );
}

export function sortAccounts(accounts: Account[]): Account[] {
  return [...accounts].sort((first, second) => first.sortOrder - second.sortOrder);
}

/** Returns the key under which two account names count as duplicates. */
export function toNameKey(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Returns the single total that has not been converted into accounts, if there is one. */
export function findActiveTotal(accounts: Account[]): Account | undefined {
  return accounts.find((account) => account.kind === 'total' && account.archivedFromMonth === null);
}

/** Returns the `sortOrder` that puts a new account after all of `accounts`. */
export function getNextSortOrder(accounts: Account[]): number {
  return Math.max(-1, ...accounts.map((account) => account.sortOrder)) + 1;
}
