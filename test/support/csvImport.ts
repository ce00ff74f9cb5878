import { randomUUID } from 'node:crypto';

import { createLedger } from '@/dev/ledgers/createLedger';
import { createImportPlan } from '@/lib/csv/merge/createImportPlan';
import { createImportPreview } from '@/lib/csv/merge/createImportPreview';
import { parseBalanceCsv } from '@/lib/csv/parseBalanceCsv';
import { calculateMonthStats } from '@/lib/domain/calculateMonthStats';
import { findLedgerViolation } from '@/lib/domain/findLedgerViolation';
import { addMonths } from '@/lib/domain/month';

/** Prefixes `header` and `rows` with a column of consecutive months. */
export function createLines(header, rows, firstMonth = '2026-01') {
  return [`Month,${header}`, ...rows.map((row, index) => `${addMonths(firstMonth, index)},${row}`)];
}

/** Parses a text or a list of lines in January 2027, with the last day of the month as the reference day. */
export function parseCsv(lines, options = {}) {
  return parseBalanceCsv([lines].flat().join('\n'), { currentMonth: '2027-01', referenceDay: 0, ...options });
}

export function parseFile(lines, options = {}) {
  const result = parseCsv(lines, options);
  if (!result.ok) throw new Error(`Expected a valid file; got "${result.error}"`);
  return result;
}

/** Returns `field` of each included series, by name. */
export function parseIncluded(lines, field = 'amounts', options = {}) {
  const includedSeries = parseFile(lines, options).series.filter(({ isIncluded }) => isIncluded);
  return Object.fromEntries(includedSeries.map((series) => [series.name, series[field]]));
}

/** Previews an import. `answers` overrides the default choices by series name. */
export function previewImport(ledger, lines, { answers = {}, ...planOverrides } = {}) {
  const plan = createImportPlan(parseFile(lines), ledger);
  const choices = plan.choices.map((choice) => ({ ...choice, ...answers[choice.series.name] }));
  const source = { createId: randomUUID, timestamp: '2027-01-08T10:00:00.000Z' };
  return createImportPreview(ledger, { ...plan, choices, ...planOverrides }, source);
}

/** Returns the merged ledger, and fails the test if it is invalid. */
export function importLines(ledger, lines, options = {}) {
  const { mergedLedger } = previewImport(ledger, lines, options);
  expect(findLedgerViolation(mergedLedger)).toBeNull();
  return mergedLedger;
}

export function listNetWorths(ledger) {
  return calculateMonthStats(ledger).map(({ netWorth }) => netWorth);
}

export function listSavings(ledger) {
  return calculateMonthStats(ledger)
    .slice(1)
    .map(({ adjustedSaving }) => adjustedSaving);
}

/** The ledger after onboarding with a single total. */
export const NEW_LEDGER = createLedger({}, { accounts: { total: {} } });
export const ACCOUNT_LINES = [
  'Month,Cash,Loan',
  '2026-01,1500,-500',
  '2026-02,1700,-400',
  '2026-03,1900,-300',
];

export const listNames = (ledger) => ledger.accounts.map(({ name }) => name);
